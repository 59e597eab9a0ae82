import { DomainError, getErrorDetails, type FilePath } from '@pos/domain';
import { getRecordTableName } from '../../records/tables.ts';
import { getSupportedSchemaVersion, NewerDatabaseError } from '../../schema/migrate-database.ts';
import { getShop } from '../../shop/queries.ts';
import type { Executor } from '../../sql/index.ts';
import { getDatabasePath } from '../files/database-files.ts';
import { assertIntegrity, ignoreCorruption, withPlainConnection } from '../files/plain-connection.ts';
import type { StorageContext } from '../files/storage-context.ts';

export const COUNTED_RECORD_TYPES = ['document', 'product', 'party', 'payment', 'expense', 'stockAdjustment'] as const;
export type RecordCounts = Record<(typeof COUNTED_RECORD_TYPES)[number], number>;

/** `getSource` returns the FROM clause for a record table. */
async function countRecords(executor: Executor, getSource: (table: string) => string): Promise<RecordCounts> {
  const columns = COUNTED_RECORD_TYPES.map(
    (type) => `(SELECT count(*) FROM ${getSource(getRecordTableName(type))}) AS ${type}`,
  );
  const [counts] = await executor.executeSql<RecordCounts>(`SELECT ${columns.join(', ')}`);
  if (!counts) throw new Error('Expected one row of counts, received none');
  return counts;
}

/** Checks an extracted database and returns what it holds. Throws `backupTooNew` or `backupDamaged`. */
export async function readContents(context: StorageContext, databasePath: FilePath) {
  try {
    return await withPlainConnection(context, databasePath, async (executor) => {
      await getSupportedSchemaVersion(executor);
      await assertIntegrity(executor);
      const shop = await getShop(executor);
      return { shopId: shop.id, shopName: shop.name, counts: await countRecords(executor, (table) => table) };
    });
  } catch (cause) {
    if (getErrorDetails(cause, 'storageFull')) throw cause;
    throw new DomainError({ code: cause instanceof NewerDatabaseError ? 'backupTooNew' : 'backupDamaged' }, { cause });
  }
}

export interface RestoreComparison {
  currentCounts: RecordCounts;
  /** The records on this phone that the backup lacks. */
  lostCounts: RecordCounts;
}

/** Compares the shop's database with an extracted one by record id. Returns null when the shop's is corrupt. */
export async function compareWithShop(
  context: StorageContext,
  databasePath: FilePath,
): Promise<RestoreComparison | null> {
  const { fileStore } = context;
  return withPlainConnection(context, await getDatabasePath(fileStore), async (executor) => {
    await executor.executeSql('ATTACH DATABASE ? AS backup', [fileStore.getSystemPath(databasePath)]);
    return {
      currentCounts: await countRecords(executor, (table) => `main.${table}`),
      lostCounts: await countRecords(
        executor,
        (table) => `main.${table} WHERE id NOT IN (SELECT id FROM backup.${table})`,
      ),
    };
  }).catch(ignoreCorruption);
}
