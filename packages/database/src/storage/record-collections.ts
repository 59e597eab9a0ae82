import {
  MAX_ID_LENGTH,
  RECORD_TYPES,
  shouldReplaceServerRecord,
  type RecordByType,
  type RecordType,
} from '@pos/domain';
import {
  createRxDatabase,
  deepEqual,
  RXDB_VERSION,
  type RxCollection,
  type RxCollectionCreator,
  type RxDatabase,
  type RxStorage,
} from 'rxdb/plugins/core';
import type { Cryptography } from '../cryptography.ts';
import { projectRecords } from '../schema/projections.ts';
import type { Connection } from '../sql/index.ts';
import { SqliteStorageInstance, type WriteListener } from './sqlite-storage-instance.ts';

/** All that RxDB knows about a record. zod validates the rest, because editing an RxDB schema throws DB6. */
export interface RecordEnvelope {
  id: string;
  updatedAt?: number;
}

export type RecordCollections = Record<RecordType, RxCollection<RecordEnvelope>>;

const COLLECTION_DEFINITION: RxCollectionCreator<Pick<RecordEnvelope, 'id'>> = {
  schema: {
    version: 0,
    primaryKey: 'id',
    type: 'object',
    required: ['id'],
    properties: { id: { type: 'string', maxLength: MAX_ID_LENGTH } },
  },
  conflictHandler: {
    isEqual: deepEqual,
    resolve: ({ newDocumentState, realMasterState }) =>
      shouldReplaceServerRecord(newDocumentState, realMasterState) ? newDocumentState : realMasterState,
  },
};

/** Ignores RxDB's internal and replication collections. */
const projectWrittenRecords: WriteListener = async (executor, collectionName, documents) => {
  const recordType = RECORD_TYPES.find((type) => type === collectionName);
  if (recordType) await projectRecords(executor, recordType, documents as RecordByType[RecordType][]);
};

export async function openRecordCollections(
  connection: Connection,
  cryptography: Cryptography,
): Promise<RxDatabase<RecordCollections>> {
  const storage: RxStorage<object, object> = {
    name: 'sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      const instance = new SqliteStorageInstance(connection, parameters, projectWrittenRecords);
      await instance.createTable();
      return instance;
    },
  };
  const rxDatabase = await createRxDatabase<RecordCollections>({
    name: 'shop',
    storage,
    multiInstance: false,
    // RxDB hashes a Blob or an ArrayBuffer only for attachments.
    hashFunction: (input) => cryptography.hashText(input as string),
  });
  try {
    await rxDatabase.addCollections(Object.fromEntries(RECORD_TYPES.map((type) => [type, COLLECTION_DEFINITION])));
  } catch (error) {
    await rxDatabase.close();
    throw error;
  }
  return rxDatabase;
}
