import { REPLICATION_BATCH_SIZE, type RecordType } from '@pos/domain';
import type { Database } from '../database/tables.ts';
import type { RouteContext } from '../route-context.ts';

interface PushedRecord {
  id: string;
  formatVersion: number;
  updatedAt?: number;
}

// The update of the shop's counter holds its row lock until the records are committed, so a pull can never pass a
// sequence that is still to appear. $7 has one JSON text a line, because an array would need each quote escaped.
const PUSH_RECORDS = {
  name: 'push_records',
  text: `
    WITH counter AS (
      UPDATE shops SET
        last_sequence = last_sequence + $3,
        type_sequences = type_sequences || jsonb_build_object($2::text, last_sequence + $3),
        format_version = greatest(format_version, $4)
      WHERE id = $1
      RETURNING id AS shop_id, last_sequence - $3 AS previous_sequence
    )
    INSERT INTO records (shop_id, type, id, sequence, updated_at, data)
    SELECT shop_id, $2, id, previous_sequence + position, updated_at, data
    FROM counter, unnest($5::text[], $6::bigint[], string_to_array($7, chr(10)))
      WITH ORDINALITY AS pushed (id, updated_at, data, position)
    ON CONFLICT (shop_id, type, id) DO UPDATE
    SET sequence = excluded.sequence, updated_at = excluded.updated_at, data = excluded.data
    WHERE excluded.updated_at > records.updated_at`,
};

/** Writes the records that are new or newer, and returns the stored JSON of those that differ and lost. */
export async function pushRecords(
  { database, pool }: RouteContext,
  shopId: string,
  recordType: RecordType,
  records: PushedRecord[],
): Promise<string[]> {
  const ids = records.map((record) => record.id);
  const jsonTexts = records.map((record) => JSON.stringify(record));
  const updateTimestamps = records.map((record) => record.updatedAt ?? 0);
  const formatVersion = Math.max(...records.map((record) => record.formatVersion));
  const { rowCount } = await pool.query({
    ...PUSH_RECORDS,
    values: [shopId, recordType, records.length, formatVersion, ids, updateTimestamps, jsonTexts.join('\n')],
  });
  if (rowCount === records.length) return [];

  const storedRows = await selectRecords(database, shopId, recordType).where('id', 'in', ids).execute();
  return storedRows.map((row) => row.data).filter((json) => !jsonTexts.includes(json));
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
    .select(['sequence', 'data'])
    .where('shop_id', '=', shopId)
    .where('type', '=', recordType);
}
