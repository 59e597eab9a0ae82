import { z } from 'zod';
import { DomainError } from '../domain-error.ts';
import { idSchema, timestampSchema } from '../validation/index.ts';

const failureReasonSchema = z.enum([
  'storageFull',
  'databaseCorrupt',
  'backupStopped',
  'driveSignInRequired',
  'driveUnreachable',
  'driveFull',
  'driveFailure',
  'unexpected',
]);

export const backupLogEntrySchema = z.object({
  fileName: z.string(),
  shopId: idSchema,
  createdAt: timestampSchema,
  byteCount: z.int().nonnegative(),
  /** The last destination that was tried. An entry whose target is `drive` has a good local copy. */
  target: z.enum(['local', 'drive']),
  /** Null when the backup reached `target`. */
  failureReason: failureReasonSchema.nullable(),
  /** Whether the user has saved a copy outside the app. */
  isExported: z.boolean(),
});
export type BackupLogEntry = z.infer<typeof backupLogEntrySchema>;

export function getFailureReason(error: unknown): z.infer<typeof failureReasonSchema> {
  return failureReasonSchema.catch('unexpected').parse(error instanceof DomainError ? error.code : null);
}

export function isBackupWritten({ target, failureReason }: BackupLogEntry): boolean {
  return target === 'drive' || failureReason === null;
}

export function isBackupUploaded({ target, failureReason }: BackupLogEntry): boolean {
  return target === 'drive' && failureReason === null;
}
