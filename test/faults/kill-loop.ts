import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { getFinancialYear } from '@pos/domain';
import { createSeededRandom } from '../../dev/tools/seeded-random.ts';

const SCENARIO_COUNT = 5;

export const KILLS_PER_SCENARIO = Math.ceil(Number(process.env.KILL_COUNT ?? 1000) / SCENARIO_COUNT);
export const random = createSeededRandom(Number(process.env.SEED ?? 1));

/** Repeats `runStep` until `phone` is killed, at a random moment within `maxDelayMs`. */
export async function killDuring(phone, maxDelayMs, runStep) {
  async function repeatStep() {
    for (;;) await runStep();
  }
  const killing = setTimeout(random.getFraction() * maxDelayMs).then(() => phone.stop('SIGKILL'));
  await Promise.all([killing, assert.rejects(repeatStep(), { code: 'childExited' })]);
}

function assertConsecutiveNumbers(documents) {
  const documentsBySeries = Map.groupBy(
    documents,
    ({ type, seriesLetter, date }) => `${type} ${seriesLetter} ${getFinancialYear(date)}`,
  );
  for (const [series, seriesDocuments] of documentsBySeries) {
    const numbers = seriesDocuments.map((document) => document.sequenceNumber).sort((a, b) => a - b);
    assert.deepEqual(
      numbers,
      numbers.map((_, index) => index + 1),
      `The series ${series} has a gap or a repeated number`,
    );
  }
}

/** Checks what must hold after any kill, and returns the phone's records. */
export async function assertDatabaseIntact(phone, acknowledgedIds = new Set()) {
  const { records, integrity, projections, rebuiltProjections } = await phone.call('inspectDatabase');
  assert.equal(integrity, 'ok');
  assert.deepEqual(
    acknowledgedIds.difference(new Set(records.map((record) => record.id))),
    new Set(),
    'Acknowledged records are lost',
  );
  assertConsecutiveNumbers(records.filter((record) => record.sequenceNumber));
  assert.deepEqual(projections, rebuiltProjections);
  return records;
}
