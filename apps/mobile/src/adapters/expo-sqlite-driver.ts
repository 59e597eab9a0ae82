import { createCachingDriver, type SqlDriver } from '@pos/database';
import type { FilePath } from '@pos/domain';
import { openDatabaseAsync } from 'expo-sqlite';
import { getSystemPath, prepareFile } from './files/native-file-store';

export async function openExpoSqlDriver(path: FilePath): Promise<SqlDriver> {
  const file = prepareFile(path);
  // The driver finalizes its own statements. expo-sqlite would also finalize those that FTS5 owns, and crash.
  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  const connection = await openDatabaseAsync(file.name, options, getSystemPath(file.parentDirectory));
  return createCachingDriver({
    async prepare(sql) {
      const statement = await connection.prepareAsync(sql);
      return {
        async execute(parameters) {
          const result = await statement.executeAsync([...parameters]);
          return result.getAllAsync();
        },
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => connection.closeAsync(),
  });
}
