import {
  assertNotStopped,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  DATABASE_ENTRY_NAME,
  formatBackupFileName,
  getBackupPath,
  IMAGE_DIRECTORY,
  IMAGE_ENTRY_PREFIX,
  MANIFEST_ENTRY_NAME,
  type BackupFile,
  type BackupKind,
  type BackupManifest,
  type FilePath,
  type FileStore,
} from '@pos/domain';
import { getDatabasePath } from '../files/database-files.ts';
import { assertFreeSpace, classifyFileError } from '../files/free-space.ts';
import { assertIntegrity, withPlainConnection } from '../files/plain-connection.ts';
import type { StorageContext } from '../files/storage-context.ts';
import { createTemporaryDirectory } from '../files/temporary-files.ts';
import { extractArchive } from './extract-archive.ts';

/** An upper estimate of the compressed size of a database over its size. Images do not compress. */
const DATABASE_COMPRESSION_RATIO = 0.3;

export type ArchiveStep = 'copying' | 'compressing' | 'verifying';

interface ArchiveOptions {
  signal?: AbortSignal;
  onStep?: (step: ArchiveStep) => void;
}

/** Returns the size of the copied files together with their zip. */
async function estimateRequiredByteCount(fileStore: FileStore): Promise<number> {
  const databaseByteCount = (await fileStore.getFileSize(await getDatabasePath(fileStore))) ?? 0;
  let imageByteCount = 0;
  for (const name of await fileStore.listFileNames(IMAGE_DIRECTORY))
    imageByteCount += (await fileStore.getFileSize(`${IMAGE_DIRECTORY}/${name}`)) ?? 0;
  return databaseByteCount * (1 + DATABASE_COMPRESSION_RATIO) + imageByteCount * 2;
}

/** `VACUUM INTO` reads in one transaction, so the copy is consistent while the main connection keeps writing. */
async function copyDatabase(context: StorageContext, destination: FilePath): Promise<void> {
  const { fileStore } = context;
  await withPlainConnection(context, await getDatabasePath(fileStore), (executor) =>
    executor.executeSql('VACUUM INTO ?', [fileStore.getSystemPath(destination)]),
  );
  await withPlainConnection(context, destination, assertIntegrity);
}

/** Copies every image, because old documents cite old logos. Returns the entry names. */
async function copyImages(fileStore: FileStore, directory: FilePath, signal?: AbortSignal): Promise<string[]> {
  const entryNames = [];
  for (const fileName of await fileStore.listFileNames(IMAGE_DIRECTORY)) {
    assertNotStopped(signal);
    const source: FilePath = `${IMAGE_DIRECTORY}/${fileName}`;
    // The product editor may have deleted it since the listing.
    if ((await fileStore.getFileSize(source)) === null) continue;
    await fileStore.copyFile(source, `${directory}/${IMAGE_ENTRY_PREFIX}${fileName}`);
    entryNames.push(IMAGE_ENTRY_PREFIX + fileName);
  }
  return entryNames;
}

async function writeManifest(fileStore: FileStore, directory: FilePath, entryNames: string[], createdAt: number) {
  const files = [];
  for (const name of entryNames)
    files.push({ name, sha256: await fileStore.getDigest(`${directory}/${name}`, 'SHA-256') });
  const manifest: BackupManifest = { format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, createdAt, files };
  await fileStore.writeText(`${directory}/${MANIFEST_ENTRY_NAME}`, JSON.stringify(manifest));
}

/** Writes an archive of the shop. It reaches the backup directory only after it has been extracted and verified. */
export async function createArchive(
  context: StorageContext,
  kind: BackupKind,
  { signal, onStep }: ArchiveOptions = {},
): Promise<BackupFile> {
  const { fileStore, archiver, clock } = context;
  const createdAt = clock.getTimestamp();
  const fileName = formatBackupFileName(kind, createdAt);

  function startStep(step: ArchiveStep) {
    assertNotStopped(signal);
    onStep?.(step);
  }

  startStep('copying');
  await assertFreeSpace(fileStore, await estimateRequiredByteCount(fileStore));
  const temporaryDirectory = await createTemporaryDirectory(context);
  const contentDirectory: FilePath = `${temporaryDirectory}/content`;
  const zipPath: FilePath = `${temporaryDirectory}/${fileName}`;
  try {
    await fileStore.createDirectory(contentDirectory);
    await copyDatabase(context, `${contentDirectory}/${DATABASE_ENTRY_NAME}`);
    const imageEntryNames = await copyImages(fileStore, contentDirectory, signal);
    await writeManifest(fileStore, contentDirectory, [DATABASE_ENTRY_NAME, ...imageEntryNames], createdAt);

    startStep('compressing');
    await archiver.createZip(contentDirectory, zipPath);
    await fileStore.deletePath(contentDirectory);

    startStep('verifying');
    await extractArchive(context, zipPath, contentDirectory);
    const byteCount = (await fileStore.getFileSize(zipPath)) ?? 0;
    await fileStore.moveFile(zipPath, getBackupPath(fileName));
    return { fileName, createdAt, byteCount };
  } catch (error) {
    throw classifyFileError(error);
  } finally {
    await fileStore.deletePath(temporaryDirectory);
  }
}
