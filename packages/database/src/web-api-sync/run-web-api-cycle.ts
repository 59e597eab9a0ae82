import {
  DomainError,
  WEB_API_BATCH_SIZE,
  type SecureStore,
  type WebApiBatch,
  type WebApiReply,
  type WebApiService,
} from '@pos/domain';
import type { DeviceContext } from '../commands/index.ts';
import { readSetting } from '../settings/index.ts';
import { getShop } from '../shop/queries.ts';
import { ROW_LOADERS, WEB_API_RECORD_TYPES } from './load-rows.ts';
import { listPendingEntries, queueNewRecords, saveOutboxResults, type OutboxResults } from './outbox.ts';
import { formatTimestamp, WEB_API_TABLE_NAMES, type TableRow } from './rows/row-values.ts';
import { API_KEY_SECRET_KEY, WEB_API_SETTING } from './settings.ts';
import type { WebApiRecordType } from './tables.ts';

const MAX_REASON_LENGTH = 500;

export type WebApiContext = DeviceContext & { webApiService: WebApiService; secureStore: SecureStore };
type SendBatch = (batch: Omit<WebApiBatch, 'shopId'>) => Promise<WebApiReply>;

// SQL Server returns a uniqueidentifier in upper case.
const getRowKey = (table: string, id: string) => `${table}/${id.toLowerCase()}`;

/** Returns null for each accepted row and the reason for each rejected one. An unanswered row is absent. */
async function sendTableRows(sendBatch: SendBatch, tableRows: TableRow[], updatedAt: string) {
  const reasonsByKey = new Map<string, string | null>();
  for (const table of WEB_API_TABLE_NAMES) {
    const rows = tableRows.filter((tableRow) => tableRow.table === table).map(({ row }) => ({ ...row, updatedAt }));
    for (let offset = 0; offset < rows.length; offset += WEB_API_BATCH_SIZE) {
      const { accepted, rejected } = await sendBatch({ table, rows: rows.slice(offset, offset + WEB_API_BATCH_SIZE) });
      for (const id of accepted) reasonsByKey.set(getRowKey(table, id), null);
      for (const { id, reason } of rejected)
        reasonsByKey.set(getRowKey(table, id), `${table}: ${reason.slice(0, MAX_REASON_LENGTH)}`);
    }
  }
  return reasonsByKey;
}

/** Sends each queued record once. A record leaves the outbox when all its rows are accepted. */
async function sendRecords({ database, clock }: WebApiContext, sendBatch: SendBatch, recordType: WebApiRecordType) {
  let lastSequence = 0;
  for (;;) {
    await queueNewRecords(database, recordType);
    const entries = await listPendingEntries(database.executor, recordType, lastSequence);
    if (entries.length === 0) return;

    const rowsById = await ROW_LOADERS[recordType](
      database.executor,
      entries.map((entry) => entry.id),
    );
    const reasonsByKey = await sendTableRows(
      sendBatch,
      [...rowsById.values()].flat(),
      formatTimestamp(clock.getTimestamp()),
    );
    const results: OutboxResults = { acceptedSequences: [], rejections: [] };
    for (const { id, sequence } of entries) {
      const reasons = (rowsById.get(id) ?? []).map(({ table, row }) => reasonsByKey.get(getRowKey(table, row.id)));
      const error = reasons.find((reason) => typeof reason === 'string');
      if (error !== undefined) results.rejections.push({ sequence, error });
      else if (!reasons.includes(undefined)) results.acceptedSequences.push(sequence);
      lastSequence = sequence;
    }
    await saveOutboxResults(database, results);
  }
}

/** Sends everything that is pending. The first failed request ends the cycle, and its rows stay pending. */
export async function runWebApiCycle(context: WebApiContext, signal?: AbortSignal): Promise<void> {
  const { database, webApiService, secureStore } = context;
  const configuration = await readSetting(database.executor, WEB_API_SETTING);
  if (!configuration) return;
  const apiKey = await secureStore.getSecret(API_KEY_SECRET_KEY);
  if (apiKey === null) throw new DomainError({ code: 'apiKeyRefused' });

  const { id: shopId } = await getShop(database.executor);
  const sendBatch: SendBatch = (batch) => {
    if (signal?.aborted) throw new Error('The Web API cycle was aborted');
    return webApiService.sendRows({ url: configuration.url, apiKey }, { shopId, ...batch });
  };
  for (const recordType of WEB_API_RECORD_TYPES) await sendRecords(context, sendBatch, recordType);
}
