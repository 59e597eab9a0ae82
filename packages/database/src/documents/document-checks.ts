import {
  affectsBalance,
  assertMonthOpen,
  DomainError,
  getProductIds,
  sumBy,
  type DocumentLine,
  type Shop,
} from '@pos/domain';
import type { Command } from '../commands/index.ts';
import { findProducts } from '../products/get-products.ts';
import type { Executor } from '../sql/index.ts';
import { listActiveNotes, type DocumentSummary } from './get-document.ts';

type StockChange = Pick<DocumentLine, 'productId' | 'stockDeltaMilli'>;

/** Throws `documentConverted`, `monthFiled` or `documentHasNotes`. Correcting a bill also cancels it. */
export async function assertCancellable(executor: Executor, shop: Shop, summary: DocumentSummary): Promise<void> {
  if (summary.isConverted) throw new DomainError({ code: 'documentConverted', number: summary.number });
  if (affectsBalance(summary)) assertMonthOpen(shop, summary.date);
  const [note] = await listActiveNotes(executor, summary.id);
  if (note) throw new DomainError({ code: 'documentHasNotes', noteNumber: note.number });
}

export function reverseStockChanges(changes: readonly StockChange[]): StockChange[] {
  return changes.map(({ productId, stockDeltaMilli }) => ({ productId, stockDeltaMilli: -stockDeltaMilli }));
}

/** Throws `insufficientStock` when `changes` together lower a product's stock below zero and the shop forbids that. */
export async function assertStockCovers({ executor, shop }: Command, changes: readonly StockChange[]): Promise<void> {
  if (shop.allowsNegativeStock) return;
  for (const { id: productId, name: productName, stockMilli, unit } of await findProducts(
    executor,
    getProductIds(changes),
  )) {
    const requiredMilli = -sumBy(changes, (change) => (change.productId === productId ? change.stockDeltaMilli : 0));
    if (stockMilli !== null && requiredMilli > Math.max(0, stockMilli)) {
      throw new DomainError({ code: 'insufficientStock', productId, productName, stockMilli, requiredMilli, unit });
    }
  }
}
