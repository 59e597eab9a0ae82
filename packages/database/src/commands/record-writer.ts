import {
  RECORD_FORMAT_VERSION,
  type ImmutableRecordBase,
  type ImmutableRecordType,
  type MutableRecordType,
  type RecordByType,
} from '@pos/domain';
import type { Transaction } from '../database.ts';
import { findRecords } from '../records/read-records.ts';

type GeneratedField = Exclude<keyof ImmutableRecordBase, 'id'> | 'updatedAt';
export type RecordFields<Type extends keyof RecordByType> = Omit<RecordByType[Type], GeneratedField> & { id: string };

/** Writes records in a transaction, and fills in their version, timestamps and author. */
export interface RecordWriter {
  appendRecords<Type extends ImmutableRecordType>(
    recordType: Type,
    fields: RecordFields<Type>[],
  ): Promise<RecordByType[Type][]>;
  appendRecord<Type extends ImmutableRecordType>(
    recordType: Type,
    fields: RecordFields<Type>,
  ): Promise<RecordByType[Type]>;
  saveRecords<Type extends MutableRecordType>(
    recordType: Type,
    fields: RecordFields<Type>[],
  ): Promise<RecordByType[Type][]>;
  saveRecord<Type extends MutableRecordType>(recordType: Type, fields: RecordFields<Type>): Promise<RecordByType[Type]>;
}

function getOnlyItem<Item>([item]: Item[]): Item {
  if (item === undefined) throw new Error('Expected one written record, received none');
  return item;
}

export function createRecordWriter(
  transaction: Transaction,
  timestamp: number,
  author: Pick<ImmutableRecordBase, 'deviceId' | 'staffId' | 'approvals'>,
): RecordWriter {
  const appendRecords: RecordWriter['appendRecords'] = (recordType, fieldsList) =>
    transaction.insertRecords(
      recordType,
      fieldsList.map((fields) => ({
        ...fields,
        ...author,
        formatVersion: RECORD_FORMAT_VERSION,
        createdAt: timestamp,
      })),
    );

  const saveRecords: RecordWriter['saveRecords'] = async (recordType, fieldsList) => {
    const previousRecords = await findRecords(
      transaction.executor,
      recordType,
      fieldsList.map((fields) => fields.id),
    );
    const previousById = new Map(previousRecords.map((record) => [record.id, record]));
    const records = fieldsList.map((fields) => {
      const previous = previousById.get(fields.id);
      return {
        ...fields,
        formatVersion: RECORD_FORMAT_VERSION,
        createdAt: previous?.createdAt ?? timestamp,
        updatedAt: Math.max(timestamp, (previous?.updatedAt ?? 0) + 1),
      };
    });
    return transaction.upsertRecords(recordType, records);
  };

  return {
    appendRecords,
    appendRecord: async (recordType, fields) => getOnlyItem(await appendRecords(recordType, [fields])),
    saveRecords,
    saveRecord: async (recordType, fields) => getOnlyItem(await saveRecords(recordType, [fields])),
  };
}
