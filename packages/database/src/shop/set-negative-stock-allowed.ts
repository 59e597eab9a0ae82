import type { Shop } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';

export function setNegativeStockAllowed(context: CommandContext, allowsNegativeStock: boolean): Promise<Shop> {
  return runCommand(context, 'administerShop', (command) =>
    command.saveRecord('shop', { ...command.shop, allowsNegativeStock }),
  );
}
