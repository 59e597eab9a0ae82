import { z } from 'zod';
import { DomainError } from '../domain-error.ts';
import { timestampSchema } from '../validation/index.ts';

export const BACKUP_FORMAT = 'offline-shop-billing-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATABASE_ENTRY_NAME = 'shop.db';
export const IMAGE_ENTRY_PREFIX = 'images/';

/** Returns false for a name that could be extracted outside the output directory. */
export function isSafeEntryName(name: string): boolean {
  return !/^\/|[\\:\0]/.test(name) && !name.split('/').includes('..');
}

/** The fields that every format version has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().positive() });

const manifestSchema = headerSchema.extend({
  createdAt: timestampSchema,
  files: z
    .array(z.object({ name: z.string().refine(isSafeEntryName), sha256: z.hex() }))
    .refine((files) => files.some((file) => file.name === DATABASE_ENTRY_NAME)),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

/** Throws `notABackup`, `backupTooNew` or `backupDamaged`. */
export function parseManifest(json: unknown): BackupManifest {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new DomainError({ code: 'notABackup' });
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) throw new DomainError({ code: 'backupTooNew' });

  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw new DomainError({ code: 'backupDamaged' }, { cause: manifest.error });
  return manifest.data;
}

export function listImageFileNames({ files }: BackupManifest): string[] {
  return files.flatMap(({ name }) =>
    name.startsWith(IMAGE_ENTRY_PREFIX) ? name.slice(IMAGE_ENTRY_PREFIX.length) : [],
  );
}
