import type { Product } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { getRecord } from '../records/read-records.ts';

export function updateMrp(context: CommandContext, input: { productId: string; mrpPaise: number }): Promise<Product> {
  return runCommand(context, 'manageProducts', async (command) => {
    const product = await getRecord(command.executor, 'product', input.productId);
    return command.saveRecord('product', { ...product, mrpPaise: input.mrpPaise });
  });
}
