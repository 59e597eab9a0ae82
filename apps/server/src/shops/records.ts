import { REPLICATION_BATCH_SIZE, type RecordType } from '@pos/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';

interface PushedRecord {
  id: string;
  formatVersion: number;
  updatedAt?: number;
}

/**
 * Writes the records that are new or newer, and returns the stored JSON of those that differ and lost.
 * It is one statement: the update of the shop's counter holds its row lock until the records are committed, so a
 * pull can never pass a sequence that is still to appear.
 */
export async function pushRecords(
  database: Database,
  shopId: string,
  recordType: RecordType,
  records: PushedRecord[],
): Promise<string[]> {
  const jsonById = new Map(records.map((record) => [record.id, JSON.stringify(record)]));
  const values = records.map(
    ({ id, updatedAt = 0 }, index) => sql`(${id}, ${sql.lit(index + 1)}, ${sql.lit(updatedAt)}, ${jsonById.get(id)})`,
  );
  const { rows: writtenRows } = await sql<{ id: string }>`
    WITH counter AS (
      UPDATE shops SET
        last_sequence = last_sequence + ${records.length},
        type_sequences = type_sequences || jsonb_build_object(${recordType}::text, last_sequence + ${records.length}),
        format_version = greatest(format_version, ${Math.max(...records.map((record) => record.formatVersion))})
      WHERE id = ${shopId}
      RETURNING id AS shop_id, last_sequence - ${records.length} AS previous_sequence
    )
    INSERT INTO records (shop_id, type, id, sequence, updated_at, data)
    SELECT shop_id, ${recordType}, id, previous_sequence + position, updated_at, data
    FROM counter, (VALUES ${sql.join(values)}) AS pushed (id, position, updated_at, data)
    ON CONFLICT (shop_id, type, id) DO UPDATE
    SET sequence = excluded.sequence, updated_at = excluded.updated_at, data = excluded.data
    WHERE excluded.updated_at > records.updated_at
    RETURNING id`.execute(database);

  for (const { id } of writtenRows) jsonById.delete(id);
  if (jsonById.size === 0) return [];
  const storedRows = await selectRecords(database, shopId, recordType)
    .where('id', 'in', [...jsonById.keys()])
    .execute();
  return storedRows.filter((row) => row.data !== jsonById.get(row.id)).map((row) => row.data);
}

export function pullRecords(database: Database, shopId: string, recordType: RecordType, afterSequence: number) {
  return selectRecords(database, shopId, recordType)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(REPLICATION_BATCH_SIZE)
    .execute();
}

function selectRecords(database: Database, shopId: string, recordType: RecordType) {
  return database
    .selectFrom('records')
    .select(['id', 'sequence', 'data'])
    .where('shop_id', '=', shopId)
    .where('type', '=', recordType);
}
