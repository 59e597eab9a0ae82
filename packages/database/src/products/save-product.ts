import {
  assertWithinMrp,
  DomainError,
  getBarcodeKey,
  getSaleGstRate,
  idSchema,
  parseInput,
  productFieldsSchema,
  signedQuantitySchema,
  type Product,
} from '@pos/domain';
import { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { findRecord } from '../records/read-records.ts';
import { defineSetting, writeSetting } from '../settings/index.ts';
import { appendStockAdjustment } from '../stock/adjust-stock.ts';
import { hasStockMovements } from '../stock/queries.ts';

/** The value of "Price includes GST" on the product that was created last. */
export const TAX_INCLUSIVE_SETTING = defineSetting('taxInclusive', z.boolean(), false);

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

/** Creates the product `input.id`, or replaces its fields. */
export function saveProduct(context: CommandContext, input: SaveProductInput): Promise<Product> {
  return runCommand(context, 'manageProducts', async (command) => {
    const { openingStockMilli, ...fields } = parseInput(inputSchema, input);
    const previous = await findRecord(command.executor, 'product', fields.id);
    const hasMovements = await hasStockMovements(command.executor, fields.id);

    if (hasMovements && previous && previous.unit !== fields.unit) throw new DomainError({ code: 'stockUnitLocked' });
    if (fields.barcode && fields.barcode !== previous?.barcode)
      await assertBarcodeUnused(command, fields.id, fields.barcode);
    assertWithinMrp(fields, {
      unitPricePaise: fields.salePricePaise ?? 0,
      gstRateBasisPoints: getSaleGstRate(fields, command.shop.registration),
      taxInclusive: fields.taxInclusive,
      conversionFactor: 1,
    });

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
