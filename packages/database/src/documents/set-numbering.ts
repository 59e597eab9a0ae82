import {
  DOCUMENT_TYPES,
  DomainError,
  getFinancialYear,
  numberPrefixSchema,
  parseInput,
  sequenceNumberSchema,
} from '@pos/domain';
import { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { readSetting, writeSetting } from '../settings/index.ts';
import { getSeriesKey, MIN_SEQUENCE_NUMBERS_SETTING } from './next-number.ts';

const inputSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  prefix: numberPrefixSchema,
  nextSequenceNumber: sequenceNumberSchema,
});
type SetNumberingInput = z.infer<typeof inputSchema>;

function selectCurrentSeries({ executor, device, today }: Command) {
  return executor
    .selectFrom('documents')
    .where('seriesLetter', '=', device.seriesLetter)
    .where('financialYear', '=', getFinancialYear(today));
}

/** Two types with one prefix would issue the same number. The GST portal ignores letter case. */
async function assertPrefixUnused(command: Command, { type, prefix }: SetNumberingInput) {
  const otherTypes = DOCUMENT_TYPES.filter((otherType) => otherType !== type);
  const isAssigned = otherTypes.some(
    (otherType) => command.shop.numberPrefixes[otherType].toUpperCase() === prefix.toUpperCase(),
  );
  const issuedDocument = await selectCurrentSeries(command)
    .select('id')
    .where('type', 'in', otherTypes)
    .where('number', 'like', `${prefix}-%`)
    .limit(1)
    .executeTakeFirst();
  if (isAssigned || issuedDocument) throw new DomainError({ code: 'duplicatePrefix', prefix });
}

async function assertNumberUnused(command: Command, { type, nextSequenceNumber }: SetNumberingInput) {
  const lastDocument = await selectCurrentSeries(command)
    .select('sequenceNumber')
    .where('type', '=', type)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastSequenceNumber = lastDocument?.sequenceNumber ?? 0;
  if (nextSequenceNumber <= lastSequenceNumber)
    throw new DomainError({ code: 'numberAlreadyUsed', lastSequenceNumber });
}

/** Sets a type's prefix for the whole shop, and its next number for this phone and financial year. */
export function setNumbering(context: CommandContext, input: SetNumberingInput): Promise<void> {
  return runCommand(context, 'changeSettings', async (command) => {
    const { executor, shop, device, today } = command;
    const fields = parseInput(inputSchema, input);
    const { type, prefix } = fields;
    await assertNumberUnused(command, fields);
    if (prefix !== shop.numberPrefixes[type]) {
      await assertPrefixUnused(command, fields);
      await command.saveRecord('shop', { ...shop, numberPrefixes: { ...shop.numberPrefixes, [type]: prefix } });
    }
    await writeSetting(command, MIN_SEQUENCE_NUMBERS_SETTING, {
      ...(await readSetting(executor, MIN_SEQUENCE_NUMBERS_SETTING)),
      [getSeriesKey({ type, seriesLetter: device.seriesLetter, date: today })]: fields.nextSequenceNumber,
    });
  });
}
