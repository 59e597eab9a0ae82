import { forEachInChunks } from './chunks.ts';

export interface MatchRule<Identity> {
  /** Returns nothing for an identity that the rule does not apply to. */
  getKey: (identity: Identity) => string | null | undefined;
  isCompatible?: (row: Identity, record: Identity) => boolean;
}

/** Returns the record that each of `rows` updates, if any. Earlier `rules` win, and a record matches at most one row. */
export async function matchRecords<Identity, Existing extends Identity>(
  rows: readonly Identity[],
  records: readonly Existing[],
  rules: readonly MatchRule<Identity>[],
): Promise<(Existing | undefined)[]> {
  const matches = new Array<Existing | undefined>(rows.length);
  const unmatchedRecords = new Set(records);

  for (const { getKey, isCompatible = () => true } of rules) {
    const recordsByKey = new Map<string, Existing[]>();
    await forEachInChunks([...unmatchedRecords], (record) => {
      const key = getKey(record);
      if (!key) return;
      if (!recordsByKey.has(key)) recordsByKey.set(key, []);
      recordsByKey.get(key)?.push(record);
    });
    if (recordsByKey.size === 0) continue;

    await forEachInChunks(rows, (row, rowIndex) => {
      const candidates = matches[rowIndex] ? undefined : recordsByKey.get(getKey(row) ?? '');
      const record = candidates?.find((candidate) => isCompatible(row, candidate));
      if (!candidates || !record) return;
      candidates.splice(candidates.indexOf(record), 1);
      unmatchedRecords.delete(record);
      matches[rowIndex] = record;
    });
  }
  return matches;
}

/** Returns false only when both values are known and differ. */
export function areCompatible(first: string | null | undefined, second: string | null | undefined): boolean {
  return !first || !second || first === second;
}
