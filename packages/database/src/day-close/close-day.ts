import { sumCashFlow, type DayClose } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { findRecord } from '../records/read-records.ts';
import { getLastRecordIds } from './period-records.ts';
import { getOpenPeriod } from './queries.ts';

interface CloseDayInput extends Pick<DayClose, 'openingCashPaise' | 'countedCashPaise' | 'note'> {
  id: string;
  /** See `getOpenPeriod`. */
  firstStartedAt: number;
}

/** Saves this phone's open period and starts the next. A second call with the same `id` does nothing. */
export function closeDay(context: CommandContext, input: CloseDayInput): Promise<void> {
  const { id, firstStartedAt, openingCashPaise, countedCashPaise, note } = input;
  return runCommand(context, 'viewReports', async (command) => {
    const { executor } = command;
    if (await findRecord(executor, 'event', id)) return;

    const { previousClose, startedAt, totals } = await getOpenPeriod(executor, firstStartedAt);
    await command.appendRecord('event', {
      id,
      date: command.today,
      details: {
        type: 'dayClose',
        closeNumber: (previousClose?.details.closeNumber ?? 0) + 1,
        startedAt,
        lastRecordIds: await getLastRecordIds(executor),
        openingCashPaise,
        expectedCashPaise: openingCashPaise + sumCashFlow(totals),
        countedCashPaise,
        totals,
        note,
      },
    });
  });
}
