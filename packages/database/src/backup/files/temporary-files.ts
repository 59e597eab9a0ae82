import type { FilePath, FileStore } from '@pos/domain';
import { formatHex } from '../../cryptography.ts';
import { deleteReplacedDatabases } from './database-files.ts';
import type { StorageContext } from './storage-context.ts';

// Not in `cache`, which the system may clear in the middle of a restore.
const TEMPORARY_DIRECTORY = 'documents/temporary';

export async function createTemporaryDirectory({ fileStore, cryptography }: StorageContext): Promise<FilePath> {
  const directory: FilePath = `${TEMPORARY_DIRECTORY}/${formatHex(cryptography.getRandomBytes(8))}`;
  await fileStore.createDirectory(directory);
  return directory;
}

/** Deletes what an interrupted backup or restore left behind. Call it only while neither is running. */
export async function deleteLeftoverFiles(fileStore: FileStore): Promise<void> {
  await fileStore.deletePath(TEMPORARY_DIRECTORY);
  await deleteReplacedDatabases(fileStore);
}
