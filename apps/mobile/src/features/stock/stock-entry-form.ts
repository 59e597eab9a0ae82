import {
  allowBlank,
  noteSchema,
  quantitySchema,
  quantityTextSchema,
  signedQuantitySchema,
  STOCK_ADJUSTMENT_REASONS,
  type StockAdjustment,
  type StockedProduct,
  withIssue,
} from '@pos/domain';
import { z } from 'zod';

export const ENTRY_MODES = ['add', 'remove', 'count'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];
type Reason = StockAdjustment['reason'];

/** The first is the default. */
export function getReasons(mode: EntryMode, { stockMilli }: StockedProduct): [Reason, ...Reason[]] {
  if (mode === 'remove') return ['damage', 'correction'];
  if (mode === 'count') return stockMilli === null ? ['opening'] : ['correction', 'opening'];
  return stockMilli === null ? ['opening', 'received'] : ['received', 'correction', 'opening'];
}

const optionalQuantityTextSchema = allowBlank(quantityTextSchema.pipe(quantitySchema));

/** The quantity can be typed in both of the product's units at once: 3 cartons and 5 pieces. */
export function createStockEntrySchema(product: StockedProduct) {
  const path = ['quantityMilli'];
  return z
    .object({
      mode: z.enum(ENTRY_MODES),
      bulkQuantityMilli: optionalQuantityTextSchema,
      quantityMilli: optionalQuantityTextSchema,
      reason: z.enum(STOCK_ADJUSTMENT_REASONS),
      note: noteSchema,
    })
    .refine((entry) => (entry.quantityMilli ?? entry.bulkQuantityMilli) !== null, { path, ...withIssue('required') })
    .refine((entry) => entry.mode === 'count' || entry.quantityMilli || entry.bulkQuantityMilli, {
      path,
      ...withIssue('notPositive'),
    })
    .transform(({ mode, bulkQuantityMilli, quantityMilli, reason, note }) => {
      const enteredMilli = (bulkQuantityMilli ?? 0) * (product.bulkUnit?.conversionFactor ?? 0) + (quantityMilli ?? 0);
      const deltasByMode = {
        add: enteredMilli,
        remove: -enteredMilli,
        count: enteredMilli - (product.stockMilli ?? 0),
      };
      return { productId: product.id, stockDeltaMilli: deltasByMode[mode], reason, note };
    })
    .refine((change) => signedQuantitySchema.safeParse(change.stockDeltaMilli).success, {
      path,
      ...withIssue('quantityTooLarge'),
    });
}
