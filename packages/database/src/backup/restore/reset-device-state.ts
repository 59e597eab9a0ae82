import { RECORD_TYPES } from '@pos/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../database.ts';
import { MIN_SEQUENCE_NUMBERS_SETTING } from '../../documents/next-number.ts';
import { getRecordTableName } from '../../records/tables.ts';
import { DEVICE_SETTING, readSetting, readStoredSettings, writeSetting, type Device } from '../../settings/index.ts';
import { insertRows, type Executor } from '../../sql/index.ts';
import { NUMBERING_UNCONFIRMED_SETTING } from '../settings.ts';
import { mergeSettings } from './merge-settings.ts';
import { keepsDeviceIdentity, type PhoneState, type ReplacedShop } from './phone-state.ts';

/** Drops RxDB's own collections, which hold its storage token and replication checkpoints. RxDB must not be open. */
export async function dropReplicationTables(executor: Executor): Promise<void> {
  const { rows } = await sql<{ name: string }>`SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name GLOB ${getRecordTableName('*')}
      AND name NOT IN (${sql.join(RECORD_TYPES.map(getRecordTableName))})`.execute(executor);
  for (const { name } of rows) await sql`DROP TABLE ${sql.id(name)}`.execute(executor);
}

/** A cart or draft gives its id to its document, and the phone that made the backup may have saved that document. */
async function renewIds(executor: Executor, table: 'carts' | 'drafts', generateId: () => string): Promise<void> {
  for (const { id } of await executor.selectFrom(table).select('id').orderBy('id').execute()) {
    const newId = generateId();
    await executor
      .updateTable(table)
      .set({ id: newId, data: sql<string>`json_set(data, '$.id', ${newId})` })
      .where('id', '=', id)
      .execute();
  }
}

/** Customers hold the bills that the restore removes, so their numbers are not issued again. */
async function skipIssuedNumbers(transaction: Transaction, { nextSequenceNumbers }: ReplacedShop): Promise<void> {
  const minimums = { ...(await readSetting(transaction.executor, MIN_SEQUENCE_NUMBERS_SETTING)) };
  for (const [seriesKey, sequenceNumber] of Object.entries(nextSequenceNumbers))
    minimums[seriesKey] = Math.max(sequenceNumber, minimums[seriesKey] ?? 1);
  await writeSetting(transaction, MIN_SEQUENCE_NUMBERS_SETTING, minimums);
}

interface ResetOptions {
  phone: PhoneState;
  shopId: string;
  generateId: () => string;
}

/** Replaces the state of the phone that made the backup with this phone's, and returns this phone's device. */
export async function resetDeviceState(
  transaction: Transaction,
  { phone, shopId, generateId }: ResetOptions,
): Promise<Device> {
  const { executor } = transaction;
  const sameShop = phone.shop?.id === shopId ? phone.shop : null;
  const backupDevice = await readSetting(executor, DEVICE_SETTING);
  const device = {
    id: sameShop && keepsDeviceIdentity(phone, shopId) ? sameShop.device.id : generateId(),
    seriesLetter: (sameShop?.device ?? backupDevice)?.seriesLetter ?? '',
  };

  const settingRows = mergeSettings(await readStoredSettings(executor), phone, shopId);
  await executor.deleteFrom('settings').execute();
  await insertRows(executor, 'settings', settingRows);
  await writeSetting(transaction, DEVICE_SETTING, device);
  await writeSetting(transaction, NUMBERING_UNCONFIRMED_SETTING, true);
  await executor.deleteFrom('webApiOutbox').execute();
  await renewIds(executor, 'carts', generateId);
  await renewIds(executor, 'drafts', generateId);

  if (sameShop) {
    await transaction.upsertRecords('credential', sameShop.ownerCredentials);
    await skipIssuedNumbers(transaction, sameShop);
  }
  return device;
}
