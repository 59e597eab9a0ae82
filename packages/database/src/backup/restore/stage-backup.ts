import { DATABASE_ENTRY_NAME, listImageFileNames, type FilePath } from '@pos/domain';
import { extractArchive } from '../archive/extract-archive.ts';
import { assertFreeSpace, classifyFileError } from '../files/free-space.ts';
import type { StorageContext } from '../files/storage-context.ts';
import { createTemporaryDirectory } from '../files/temporary-files.ts';
import { readContents, type RecordCounts } from './read-contents.ts';

/** A verified archive that is extracted and ready for `restoreBackup`. */
export interface StagedBackup {
  /** Delete it when the backup is not restored. */
  directory: FilePath;
  databasePath: FilePath;
  imageFileNames: string[];
  createdAt: number;
  shopId: string;
  shopName: string;
  counts: RecordCounts;
}

/** Verifies the archive at `zipPath` without touching the shop's data. */
export async function stageBackup(context: StorageContext, zipPath: FilePath): Promise<StagedBackup> {
  await assertFreeSpace(context.fileStore, 0);
  const directory = await createTemporaryDirectory(context);
  try {
    const manifest = await extractArchive(context, zipPath, directory);
    const databasePath: FilePath = `${directory}/${DATABASE_ENTRY_NAME}`;
    return {
      ...(await readContents(context, databasePath)),
      directory,
      databasePath,
      imageFileNames: listImageFileNames(manifest),
      createdAt: manifest.createdAt,
    };
  } catch (error) {
    await context.fileStore.deletePath(directory);
    throw error;
  }
}

/** A picked file, or a file in Drive. */
interface ExternalFile {
  byteCount: number;
  saveTo(path: FilePath): Promise<void>;
}

export async function stageExternalBackup(context: StorageContext, file: ExternalFile): Promise<StagedBackup> {
  await assertFreeSpace(context.fileStore, file.byteCount);
  const directory = await createTemporaryDirectory(context);
  const zipPath: FilePath = `${directory}/backup.zip`;
  try {
    await file.saveTo(zipPath);
    return await stageBackup(context, zipPath);
  } catch (error) {
    throw classifyFileError(error);
  } finally {
    await context.fileStore.deletePath(directory);
  }
}
