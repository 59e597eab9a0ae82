import { checkGstinState, parseInput, shopProfileSchema, type Shop, type ShopProfile } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';

const profileSchema = shopProfileSchema.superRefine(checkGstinState);

export function updateShopProfile(context: CommandContext, changes: Partial<ShopProfile>): Promise<Shop> {
  return runCommand(context, 'changeSettings', (command) => {
    const profile = parseInput(profileSchema, { ...command.shop, ...changes });
    return command.saveRecord('shop', { ...command.shop, ...profile });
  });
}
