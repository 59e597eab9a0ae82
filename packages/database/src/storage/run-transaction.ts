import { parseInput, RECORD_SCHEMAS, type RecordType } from '@pos/domain';
import { createRevision, now, type RxDatabase, type RxDocumentData } from 'rxdb/plugins/core';
import type { ChangeTopic } from '../changes.ts';
import type { Database, Transaction } from '../database.ts';
import type { Connection } from '../sql/index.ts';
import type { RecordCollections, RecordEnvelope } from './record-collections.ts';
import type { SqliteStorageInstance } from './sqlite-storage-instance.ts';

/** RxDB has no transaction across collections, so this writes to their storage inside one SQLite transaction. */
export function createTransactionRunner(
  connection: Connection,
  rxDatabase: RxDatabase<RecordCollections>,
  publishTopics: (topics: ChangeTopic[]) => void,
): Database['runTransaction'] {
  return async (callback) => {
    const commitListeners: (() => void)[] = [];

    const result = await connection.runTransaction((executor) => {
      async function writeRecords<Type extends RecordType>(recordType: Type, inputs: unknown[], mayExist: boolean) {
        const records = inputs.map((input) => parseInput(RECORD_SCHEMAS[recordType], input));
        const { originalStorageInstance } = rxDatabase.collections[recordType].storageInstance;
        const instance = originalStorageInstance as SqliteStorageInstance<RecordEnvelope>;
        const storedById = mayExist
          ? await instance.readDocuments(
              executor,
              records.map((record) => record.id),
            )
          : new Map<string, RxDocumentData<RecordEnvelope>>();

        const rows = records.map((record: RecordEnvelope) => {
          const previous = storedById.get(record.id);
          const _rev = createRevision(rxDatabase.token, previous);
          const _meta = { ...previous?._meta, lwt: now() };
          return { previous, document: { ...record, _rev, _meta, _deleted: false, _attachments: {} } };
        });
        const { errors, emitEvents } = await instance.writeRows(executor, rows, storedById, 'transaction');
        const [error] = errors;
        if (error) throw new Error(`Write of ${recordType} ${error.documentId} failed with status ${error.status}`);
        commitListeners.push(emitEvents);
        return records;
      }

      const transaction: Transaction = {
        executor,
        insertRecords: (recordType, records) => writeRecords(recordType, records, false),
        upsertRecords: (recordType, records) => writeRecords(recordType, records, true),
        publishChange: (topic) => commitListeners.push(() => publishTopics([topic])),
      };
      return callback(transaction);
    });

    for (const notify of commitListeners) notify();
    return result;
  };
}
