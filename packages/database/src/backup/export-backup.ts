import { getBackupPath, type FilePath } from '@pos/domain';
import type { CommandContext } from '../commands/index.ts';
import { updateLogEntry } from './backup-log.ts';
import { assertOwner } from './drive-account.ts';
import { classifyFileError } from './files/free-space.ts';

interface ExportBackupInput {
  fileName: string;
  /** Hands the file to the rest of the phone, and returns true when a copy is known to exist there. */
  exportFile: (path: FilePath) => Promise<boolean>;
}

/** Returns the result of `exportFile`. */
export async function exportBackup(
  context: CommandContext,
  { fileName, exportFile }: ExportBackupInput,
): Promise<boolean> {
  await assertOwner(context);
  try {
    const isExported = await exportFile(getBackupPath(fileName));
    if (isExported) await updateLogEntry(context.database, fileName, { isExported });
    return isExported;
  } catch (error) {
    throw classifyFileError(error);
  }
}
