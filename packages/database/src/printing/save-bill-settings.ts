import { LANGUAGES, parseInput, shopProfileSchema } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { writeSetting } from '../settings/index.ts';
import { BILL_LANGUAGE_SETTING } from './settings.ts';

export const billSettingsSchema = shopProfileSchema
  .pick({ logo: true, bankDetails: true, terms: true })
  .extend({ language: z.enum(LANGUAGES).nullable() });

/** The language belongs to this phone, and the other fields to the shop. */
export function saveBillSettings(context: CommandContext, input: z.infer<typeof billSettingsSchema>): Promise<void> {
  return runCommand(context, 'changeSettings', async (command) => {
    const { language, ...profileFields } = parseInput(billSettingsSchema, input);
    await command.saveRecord('shop', { ...command.shop, ...profileFields });
    await writeSetting(command, BILL_LANGUAGE_SETTING, language);
  });
}
