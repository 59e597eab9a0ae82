import {
  allowBlank,
  barcodeSchema,
  codeSchema,
  formatQuantityInput,
  formatRupeesInput,
  hsnTextSchema,
  positiveQuantitySchema,
  priceSchema,
  productFieldsSchema,
  quantitySchema,
  quantityTextSchema,
  rupeesTextSchema,
  unitSchema,
  type ProductFields,
} from '@pos/domain';
import type { z } from 'zod';
import type { ZodForm } from '../../../ui';

export const optionalPriceTextSchema = allowBlank(rupeesTextSchema.pipe(priceSchema));
const optionalQuantityTextSchema = allowBlank(quantityTextSchema.pipe(quantitySchema));

export const productFormSchema = productFieldsSchema
  .extend({
    sku: allowBlank(codeSchema),
    barcode: allowBlank(barcodeSchema),
    hsn: allowBlank(hsnTextSchema),
    salePricePaise: optionalPriceTextSchema,
    mrpPaise: optionalPriceTextSchema,
    purchasePricePaise: optionalPriceTextSchema,
    packQuantityMilli: allowBlank(quantityTextSchema.pipe(positiveQuantitySchema)),
    packUnit: unitSchema,
    openingStockMilli: optionalQuantityTextSchema,
    reorderLevelMilli: optionalQuantityTextSchema.transform((quantityMilli) => quantityMilli ?? 0),
  })
  .transform(({ packQuantityMilli, packUnit, ...fields }) => ({
    ...fields,
    packSize:
      packQuantityMilli === null || fields.isLoose ? null : { quantityMilli: packQuantityMilli, unit: packUnit },
  }));

export type ProductForm = ZodForm<typeof productFormSchema>;

export function getProductFormValues(fields: ProductFields): z.input<typeof productFormSchema> {
  return {
    ...fields,
    sku: fields.sku ?? '',
    barcode: fields.barcode ?? '',
    hsn: fields.hsn ?? '',
    salePricePaise: formatRupeesInput(fields.salePricePaise),
    mrpPaise: formatRupeesInput(fields.mrpPaise),
    purchasePricePaise: formatRupeesInput(fields.purchasePricePaise),
    packQuantityMilli: formatQuantityInput(fields.packSize?.quantityMilli ?? null),
    packUnit: fields.packSize?.unit ?? 'gram',
    openingStockMilli: '',
    reorderLevelMilli: formatQuantityInput(fields.reorderLevelMilli || null),
  };
}
