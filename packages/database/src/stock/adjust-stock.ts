import { DomainError, type Product, type StockAdjustment } from '@pos/domain';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { getProduct } from '../products/get-products.ts';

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
    const product = await getProduct(command.executor, input.productId);
    const { id: productId, name: productName, unit } = product;
    const stockMilli = product.stockMilli ?? 0;
    const requiredMilli = -input.stockDeltaMilli;
    if (requiredMilli > Math.max(0, stockMilli) && !command.shop.allowsNegativeStock) {
      throw new DomainError({ code: 'insufficientStock', productId, productName, stockMilli, requiredMilli, unit });
    }
    return appendStockAdjustment(command, product, input);
  });
}
