import { DEVICE_SETTING, readSetting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';

/** Returns this phone's series letter and those of its documents. */
export async function listUsedSeriesLetters(executor: Executor): Promise<string[]> {
  const rows = await executor.selectFrom('documents').select('seriesLetter').distinct().execute();
  const device = await readSetting(executor, DEVICE_SETTING);
  return [...new Set([device?.seriesLetter ?? '', ...rows.map((row) => row.seriesLetter)])];
}
