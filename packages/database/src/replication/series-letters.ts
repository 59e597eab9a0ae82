import { DOCUMENT_TYPES, seriesLetterSchema } from '@pos/domain';
import { sql } from 'kysely';
import { DEVICE_SETTING, readSetting } from '../settings/index.ts';
import { createValueList, type Executor } from '../sql/index.ts';

/** Returns this phone's series letter and those of its documents. */
export async function listUsedSeriesLetters(executor: Executor): Promise<string[]> {
  // Naming every letter and type lets SQLite seek in `documents_series`, which DISTINCT would read whole.
  const { rows } = await sql<{ seriesLetter: string }>`
    SELECT letter.value AS seriesLetter FROM json_each(${JSON.stringify(seriesLetterSchema.options)}) AS letter
    WHERE EXISTS (
      SELECT 1 FROM documents WHERE type IN ${createValueList(DOCUMENT_TYPES)} AND seriesLetter = letter.value
    )`.execute(executor);
  const device = await readSetting(executor, DEVICE_SETTING);
  return [...new Set([device?.seriesLetter ?? '', ...rows.map((row) => row.seriesLetter)])];
}
