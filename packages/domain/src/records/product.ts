import { z } from 'zod';
import {
  barcodeSchema,
  businessDateSchema,
  codeSchema,
  gstRateSchema,
  hsnSchema,
  idSchema,
  nameSchema,
  noteSchema,
  packSizeSchema,
  priceSchema,
  quantitySchema,
  signedQuantitySchema,
  unitSchema,
  withIssue,
} from '../validation/index.ts';
import { immutableRecordSchema, mutableRecordSchema } from './base.ts';
import { imageSchema } from './image.ts';

export const MAX_PRODUCT_IMAGE_COUNT = 5;

/** GSTR-1 reports the three kinds of 0% supply separately. */
export const zeroRateTypeSchema = z.enum(['nilRated', 'exempt', 'nonGst']);
/** The number of stock units in one unit sold. */
export const conversionFactorSchema = z.int().min(1).max(100_000);

export const bulkConversionFactorSchema = z
  .number()
  .refine((factor) => factor > 1 && conversionFactorSchema.safeParse(factor).success, withIssue('conversionFactor'));

export const categorySchema = mutableRecordSchema.extend({
  name: nameSchema,
  sortOrder: z.int(),
  archived: z.boolean(),
});

export const productFieldsSchema = z.object({
  name: nameSchema,
  categoryId: idSchema.nullable(),
  sku: codeSchema.nullable(),
  barcode: barcodeSchema.nullable(),
  hsn: hsnSchema.nullable(),
  isService: z.boolean(),
  isLoose: z.boolean(),
  packSize: packSizeSchema.nullable(),
  /** The unit of stock and of the product's prices; the smaller one when there is a `bulkUnit`. */
  unit: unitSchema,
  /** A larger unit, such as a carton of 24. A null price means `conversionFactor` × the price of one `unit`. */
  bulkUnit: z
    .object({
      unit: unitSchema,
      conversionFactor: bulkConversionFactorSchema,
      salePricePaise: priceSchema.nullable(),
    })
    .nullable(),
  /** Null makes the counter ask for a price. */
  salePricePaise: priceSchema.nullable(),
  wholesalePricePaise: priceSchema.nullable(),
  /** The cost until a purchase is recorded, without any GST that the shop can claim. */
  purchasePricePaise: priceSchema.nullable(),
  mrpPaise: priceSchema.nullable(),
  /** Null means never chosen: the product sells at 0%. */
  gstRateBasisPoints: gstRateSchema.nullable(),
  zeroRateType: zeroRateTypeSchema,
  taxInclusive: z.boolean(),
  reorderLevelMilli: quantitySchema,
  images: z.array(imageSchema).max(MAX_PRODUCT_IMAGE_COUNT),
});

export const productSchema = mutableRecordSchema.extend({ ...productFieldsSchema.shape, archived: z.boolean() });

export const STOCK_ADJUSTMENT_REASONS = ['opening', 'received', 'damage', 'correction'] as const;

export const stockAdjustmentSchema = immutableRecordSchema.extend({
  productId: idSchema,
  date: businessDateSchema,
  stockDeltaMilli: signedQuantitySchema,
  reason: z.enum(STOCK_ADJUSTMENT_REASONS),
  note: noteSchema,
});

export type Category = z.infer<typeof categorySchema>;
export type ProductFields = z.infer<typeof productFieldsSchema>;
export type Product = z.infer<typeof productSchema>;
export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;
export type ZeroRateType = z.infer<typeof zeroRateTypeSchema>;
