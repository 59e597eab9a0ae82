import { parseInput } from '@pos/domain';
import type { z } from 'zod';
import type { Database, Transaction } from '../database.ts';
import type { Executor } from '../sql/index.ts';

/** A device-local JSON value. Each feature declares its own. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineSetting<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { key, schema, defaultValue };
}

/** `json` is the stored text, which is absent until the setting is first written. */
export function parseSetting<Value>(setting: Setting<Value>, json: string | null | undefined): Value {
  return json ? setting.schema.parse(JSON.parse(json)) : setting.defaultValue;
}

export async function readSetting<Value>(executor: Executor, setting: Setting<Value>): Promise<Value> {
  const row = await executor.selectFrom('settings').select('value').where('key', '=', setting.key).executeTakeFirst();
  return parseSetting(setting, row?.value);
}

/** Returns the stored text of every setting by key, for `parseSetting`. */
export async function readStoredSettings(executor: Executor): Promise<Record<string, string>> {
  const rows = await executor.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.key, row.value]));
}

export async function writeSetting<Value>(
  transaction: Pick<Transaction, 'executor' | 'publishChange'>,
  setting: Setting<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  const json = JSON.stringify(parseInput(setting.schema, value));
  await transaction.executor.replaceInto('settings').values({ key: setting.key, value: json }).execute();
  transaction.publishChange('settings');
}

/** Writes a setting that needs no permission, in its own transaction. */
export function saveSetting<Value>(database: Database, setting: Setting<Value>, value: NoInfer<Value>): Promise<void> {
  return database.runTransaction((transaction) => writeSetting(transaction, setting, value));
}
