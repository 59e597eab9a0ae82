import {
  assertCataloguePricesWithinMrp,
  DomainError,
  getBarcodeKey,
  idSchema,
  parseInput,
  productFieldsSchema,
  signedQuantitySchema,
  type Product,
} from '@pos/domain';
import type { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { findRecord } from '../records/read-records.ts';
import { writeSetting } from '../settings/index.ts';
import { appendStockAdjustment } from '../stock/adjust-stock.ts';
import { hasStockMovements } from '../stock/queries.ts';
import { TAX_INCLUSIVE_SETTING } from './settings.ts';

const inputSchema = productFieldsSchema.extend({
  id: idSchema,
  /** Starts stock tracking. Ignored once the product has a stock movement, so that a retry adds it once. */
  openingStockMilli: signedQuantitySchema.nullable(),
});
export type SaveProductInput = z.infer<typeof inputSchema>;

async function assertBarcodeUnused({ executor }: Command, productId: string, barcode: string) {
  const row = await executor
    .selectFrom('products')
    .select('id')
    .where('barcodeKey', '=', getBarcodeKey(barcode))
    .where('id', '!=', productId)
    .executeTakeFirst();
  const otherProduct = row && (await findRecord(executor, 'product', row.id));
  if (otherProduct) throw new DomainError({ code: 'duplicateBarcode', productName: otherProduct.name });
}

/** Creates the product `input.id`, or replaces its fields. An archived product is restored. */
export function saveProduct(context: CommandContext, input: SaveProductInput): Promise<Product> {
  return runCommand(context, 'manageProducts', async (command) => {
    const { openingStockMilli, ...fields } = parseInput(inputSchema, input);
    const previous = await findRecord(command.executor, 'product', fields.id);
    const hasMovements = await hasStockMovements(command.executor, fields.id);

    if (hasMovements && previous && previous.unit !== fields.unit) throw new DomainError({ code: 'stockUnitLocked' });
    if (fields.barcode && (fields.barcode !== previous?.barcode || previous.archived))
      await assertBarcodeUnused(command, fields.id, fields.barcode);
    assertCataloguePricesWithinMrp(fields, command.shop.registration);

    const product = await command.saveRecord('product', { ...fields, archived: false });
    if (!previous) await writeSetting(command, TAX_INCLUSIVE_SETTING, product.taxInclusive);
    if (previous && previous.salePricePaise !== product.salePricePaise) {
      await appendAuditEntry(command, {
        action: 'priceChanged',
        subject: product.name,
        previousPaise: previous.salePricePaise,
        currentPaise: product.salePricePaise,
      });
    }
    if (openingStockMilli !== null && !hasMovements) {
      await appendStockAdjustment(command, product, {
        stockDeltaMilli: openingStockMilli,
        reason: 'opening',
        note: '',
      });
    }
    return product;
  });
}
