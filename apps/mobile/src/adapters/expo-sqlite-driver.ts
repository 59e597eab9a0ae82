import { createCachingDriver, type SqlDriver } from '@pos/database';
import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_FILE_NAME = 'shop.db';

export async function openExpoSqlDriver(fileName: string, directory?: string): Promise<SqlDriver> {
  // The driver finalizes its own statements. expo-sqlite would also finalize those that FTS5 owns, and crash.
  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  const connection = await openDatabaseAsync(fileName, options, directory);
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
