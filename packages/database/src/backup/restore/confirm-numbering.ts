import { DomainError, parseInput, sequenceNumberSchema, SERIES_LETTERS } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../../commands/index.ts';
import { getNextDocumentNumber, getSeriesKey, MIN_SEQUENCE_NUMBERS_SETTING } from '../../documents/next-number.ts';
import { listUsedSeriesLetters } from '../../replication/series-letters.ts';
import { DEVICE_SETTING, readSetting, writeSetting } from '../../settings/index.ts';
import type { Executor } from '../../sql/index.ts';
import { NUMBERING_UNCONFIRMED_SETTING } from '../settings.ts';

/** Either continues the restored series of invoices, or starts a new series for every document type. */
export type RestoredNumbering = { nextSequenceNumber: number } | { seriesLetter: string };

/** Lists them from Z, because the server issues letters from B to phones that the backup may not know. */
export async function listUnusedSeriesLetters(executor: Executor): Promise<string[]> {
  const usedLetters = await listUsedSeriesLetters(executor);
  return SERIES_LETTERS.filter((letter) => !usedLetters.includes(letter)).reverse();
}

async function startSeries(command: Command, letter: string): Promise<void> {
  const seriesLetter = parseInput(z.enum(await listUnusedSeriesLetters(command.executor)), letter);
  await writeSetting(command, DEVICE_SETTING, { ...command.device, seriesLetter });
}

async function continueSeries(command: Command, nextSequenceNumber: number): Promise<void> {
  const { executor, shop, device, today } = command;
  const series = { type: 'invoice', seriesLetter: device.seriesLetter, date: today } as const;
  const { sequenceNumber } = await getNextDocumentNumber(executor, shop, series);
  if (parseInput(sequenceNumberSchema, nextSequenceNumber) < sequenceNumber)
    throw new DomainError({ code: 'numberAlreadyUsed', lastSequenceNumber: sequenceNumber - 1 });
  await writeSetting(command, MIN_SEQUENCE_NUMBERS_SETTING, {
    ...(await readSetting(executor, MIN_SEQUENCE_NUMBERS_SETTING)),
    [getSeriesKey(series)]: nextSequenceNumber,
  });
}

export function confirmRestoredNumbering(context: CommandContext, numbering: RestoredNumbering): Promise<void> {
  return runCommand(context, 'changeSettings', async (command) => {
    if (!(await readSetting(command.executor, NUMBERING_UNCONFIRMED_SETTING))) return;
    if ('seriesLetter' in numbering) await startSeries(command, numbering.seriesLetter);
    else await continueSeries(command, numbering.nextSequenceNumber);
    await writeSetting(command, NUMBERING_UNCONFIRMED_SETTING, false);
    command.publishChange('documents');
  });
}
