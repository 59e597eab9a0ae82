import { DomainError, type Product, type StockAdjustment } from '@pos/domain';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { getRecord } from '../records/read-records.ts';

type StockChange = Pick<StockAdjustment, 'stockDeltaMilli' | 'reason' | 'note'>;

export function appendStockAdjustment(
  command: Command,
  product: Product,
  change: StockChange,
): Promise<StockAdjustment> {
  if (product.isService) throw new DomainError({ code: 'serviceHasNoStock' });
  return command.appendRecord('stockAdjustment', {
    ...change,
    id: command.generateId(),
    productId: product.id,
    date: command.today,
  });
}

export function adjustStock(
  context: CommandContext,
  input: StockChange & { productId: string },
): Promise<StockAdjustment> {
  return runCommand(context, 'manageStock', async (command) => {
    const product = await getRecord(command.executor, 'product', input.productId);
    return appendStockAdjustment(command, product, input);
  });
}
