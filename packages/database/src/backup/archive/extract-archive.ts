import {
  DomainError,
  isSafeEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  type BackupManifest,
  type FilePath,
} from '@pos/domain';
import { assertFreeSpace, classifyFileError } from '../files/free-space.ts';
import type { StorageContext } from '../files/storage-context.ts';

const ZIP_SIGNATURE = 'PK';
const MAX_MANIFEST_BYTE_COUNT = 32_000_000;

const decodeText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

async function assertExtractable({ fileStore, archiver }: StorageContext, zipPath: FilePath): Promise<void> {
  if (decodeText(await fileStore.readRange(zipPath, 0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE)
    throw new DomainError({ code: 'notABackup' });

  const entries = await archiver.listZipEntries(zipPath);
  if (!entries.every((entry) => isSafeEntryName(entry.name))) throw new DomainError({ code: 'backupUnsafe' });
  const manifestEntry = entries.find((entry) => entry.name === MANIFEST_ENTRY_NAME);
  if (!manifestEntry || manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT)
    throw new DomainError({ code: 'notABackup' });

  const extractedByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  await assertFreeSpace(fileStore, extractedByteCount);
}

/** Extracts the archive and compares every file with its checksum. A failure is always a `DomainError`. */
export async function extractArchive(
  context: StorageContext,
  zipPath: FilePath,
  outputDirectory: FilePath,
): Promise<BackupManifest> {
  const { fileStore, archiver } = context;
  try {
    await assertExtractable(context, zipPath);
    await archiver.extractZip(zipPath, outputDirectory);
    const manifestText = decodeText(await fileStore.readBytes(`${outputDirectory}/${MANIFEST_ENTRY_NAME}`));
    const manifest = parseManifest(JSON.parse(manifestText));
    for (const { name, sha256 } of manifest.files) {
      const actualSha256 = await fileStore.getDigest(`${outputDirectory}/${name}`, 'SHA-256');
      if (actualSha256 !== sha256) throw new Error(`${name} has SHA-256 ${actualSha256}, expected ${sha256}`);
    }
    return manifest;
  } catch (cause) {
    const error = classifyFileError(cause);
    throw error instanceof DomainError ? error : new DomainError({ code: 'backupDamaged' }, { cause });
  }
}
