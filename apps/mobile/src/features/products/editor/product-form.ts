import {
  allowBlank,
  barcodeSchema,
  bulkConversionFactorSchema,
  codeSchema,
  formatQuantityInput,
  formatRupeesInput,
  hsnTextSchema,
  MILLI_PER_UNIT,
  positiveQuantitySchema,
  priceSchema,
  productFieldsSchema,
  quantitySchema,
  quantityTextSchema,
  rupeesTextSchema,
  unitSchema,
  withIssue,
  type ProductFields,
} from '@pos/domain';
import { z } from 'zod';
import type { ZodForm } from '../../../ui';

export type EditedProduct = ProductFields & { id: string; stockMilli: number | null };

export const optionalPriceTextSchema = allowBlank(rupeesTextSchema.pipe(priceSchema));
const optionalQuantityTextSchema = allowBlank(quantityTextSchema.pipe(quantitySchema));

const textFieldsSchema = productFieldsSchema.omit({ packSize: true, bulkUnit: true }).extend({
  sku: allowBlank(codeSchema),
  barcode: allowBlank(barcodeSchema),
  hsn: allowBlank(hsnTextSchema),
  salePricePaise: optionalPriceTextSchema,
  wholesalePricePaise: optionalPriceTextSchema,
  mrpPaise: optionalPriceTextSchema,
  purchasePricePaise: optionalPriceTextSchema,
  packQuantityMilli: allowBlank(quantityTextSchema.pipe(positiveQuantitySchema)),
  packUnit: unitSchema,
  hasBulkUnit: z.boolean(),
  bulkUnitName: unitSchema,
  conversionFactor: allowBlank(
    quantityTextSchema.transform((milli) => milli / MILLI_PER_UNIT).pipe(bulkConversionFactorSchema),
  ),
  bulkPricePaise: optionalPriceTextSchema,
  openingStockMilli: optionalQuantityTextSchema,
  reorderLevelMilli: optionalQuantityTextSchema.transform((quantityMilli) => quantityMilli ?? 0),
});

export type ProductFormValues = z.input<typeof textFieldsSchema>;

/** A field that a switch has hidden is neither validated nor saved. */
function clearHiddenFields(values: ProductFormValues): ProductFormValues {
  const { isService } = values;
  return {
    ...values,
    ...(isService && {
      isLoose: false,
      hasBulkUnit: false,
      mrpPaise: '',
      openingStockMilli: '',
      reorderLevelMilli: '',
    }),
    ...((isService || values.isLoose) && { packQuantityMilli: '' }),
    ...((isService || !values.hasBulkUnit) && { conversionFactor: '', bulkPricePaise: '' }),
  };
}

export const productFormSchema = z
  .transform(clearHiddenFields)
  .pipe(textFieldsSchema)
  .refine((fields) => !fields.hasBulkUnit || fields.conversionFactor !== null, {
    path: ['conversionFactor'],
    ...withIssue('conversionFactor'),
  })
  .refine((fields) => !fields.hasBulkUnit || fields.bulkUnitName !== fields.unit, {
    path: ['bulkUnitName'],
    ...withIssue('sameUnit'),
  })
  .transform(
    ({ packQuantityMilli, packUnit, hasBulkUnit, bulkUnitName, conversionFactor, bulkPricePaise, ...fields }) => ({
      ...fields,
      packSize: packQuantityMilli === null ? null : { quantityMilli: packQuantityMilli, unit: packUnit },
      bulkUnit:
        conversionFactor === null ? null : { unit: bulkUnitName, conversionFactor, salePricePaise: bulkPricePaise },
    }),
  );

export type ProductForm = ZodForm<typeof productFormSchema>;

export function getProductFormValues({ packSize, bulkUnit, ...fields }: ProductFields): ProductFormValues {
  return {
    ...fields,
    sku: fields.sku ?? '',
    barcode: fields.barcode ?? '',
    hsn: fields.hsn ?? '',
    salePricePaise: formatRupeesInput(fields.salePricePaise),
    wholesalePricePaise: formatRupeesInput(fields.wholesalePricePaise),
    mrpPaise: formatRupeesInput(fields.mrpPaise),
    purchasePricePaise: formatRupeesInput(fields.purchasePricePaise),
    packQuantityMilli: formatQuantityInput(packSize?.quantityMilli ?? null),
    packUnit: packSize?.unit ?? 'gram',
    hasBulkUnit: bulkUnit !== null,
    bulkUnitName: bulkUnit?.unit ?? 'carton',
    conversionFactor: String(bulkUnit?.conversionFactor ?? ''),
    bulkPricePaise: formatRupeesInput(bulkUnit?.salePricePaise ?? null),
    openingStockMilli: '',
    reorderLevelMilli: formatQuantityInput(fields.reorderLevelMilli || null),
  };
}
