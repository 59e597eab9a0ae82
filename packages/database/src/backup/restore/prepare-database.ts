import { createIdGenerator, formatNumericDate, formatTime, getBusinessDate, type BackupLogEntry } from '@pos/domain';
import { runCommand, type DeviceContext } from '../../commands/index.ts';
import { appendAuditEntry } from '../../events/append-audit-entry.ts';
import { rebuildProjections } from '../../schema/rebuild-projections.ts';
import { PROJECTION_TABLES } from '../../schema/tables.ts';
import type { Executor } from '../../sql/index.ts';
import { findOwner } from '../../staff/find-owner.ts';
import { openDatabase } from '../../storage/open-database.ts';
import { appendLogEntry } from '../backup-log.ts';
import { withPlainConnection } from '../files/plain-connection.ts';
import type { StorageContext } from '../files/storage-context.ts';
import type { PhoneState } from './phone-state.ts';
import { dropReplicationTables, resetDeviceState } from './reset-device-state.ts';
import type { StagedBackup } from './stage-backup.ts';

/** Returns false when the release that made the backup defined a projection differently. */
async function hasCurrentProjections(executor: Executor): Promise<boolean> {
  const rows = await executor.executeSql<{ sql: string | null }>('SELECT sql FROM sqlite_schema');
  const storedStatements = new Set(rows.map((row) => row.sql));
  return PROJECTION_TABLES.flatMap((table) => table.statements)
    .filter((statement) => statement.startsWith('CREATE'))
    .every((statement) => storedStatements.has(statement.trim()));
}

/** The author is the restored shop's owner, because whoever is signed in need not exist in that shop. */
async function recordRestore(context: DeviceContext, { createdAt }: StagedBackup): Promise<void> {
  const owner = await findOwner(context.database.executor);
  if (!owner) throw new Error('The restored database has no owner');
  const subject = `${formatNumericDate(getBusinessDate(createdAt))} ${formatTime(createdAt)}`;
  await runCommand({ ...context, staffId: owner.id }, 'administerShop', (command) =>
    appendAuditEntry(command, { action: 'backupRestored', subject }),
  );
}

/** Migrates the staged database and makes it this phone's, as a single closed file. */
export async function prepareDatabase(
  context: StorageContext,
  backup: StagedBackup,
  phone: PhoneState,
  safetyCopy: BackupLogEntry | null,
): Promise<void> {
  const { openSqlDriver, clock, cryptography } = context;
  const generateId = createIdGenerator(clock, cryptography.getRandomBytes);
  await withPlainConnection(context, backup.databasePath, dropReplicationTables);

  const database = await openDatabase(await openSqlDriver(backup.databasePath), cryptography);
  try {
    if (!(await hasCurrentProjections(database.executor))) await rebuildProjections(database);
    await database.runTransaction(async (transaction) => {
      await resetDeviceState(transaction, { phone, shopId: backup.shopId, generateId });
      if (safetyCopy) await appendLogEntry(transaction, safetyCopy);
    });
    await recordRestore({ database, clock, cryptography, generateId }, backup);
    // Closing also merges the write-ahead log into the file, but would not report a failure.
    await database.executor.executeSql('PRAGMA journal_mode = DELETE');
  } finally {
    await database.close();
  }
}
