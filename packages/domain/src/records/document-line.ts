import { z } from 'zod';
import {
  amountSchema,
  gstRateSchema,
  hsnSchema,
  idSchema,
  nameSchema,
  packSizeSchema,
  percentSchema,
  quantitySchema,
  unitSchema,
} from '../validation/index.ts';
import { conversionFactorSchema, zeroRateTypeSchema } from './product.ts';

/** A line of a cart or a draft: a copy of the product's details, and what the user entered. */
export const draftLineSchema = z.object({
  id: idSchema,
  /** Null for a custom item or freight. */
  productId: idSchema.nullable(),
  kind: z.enum(['goods', 'service', 'freight']),
  name: nameSchema,
  packSize: packSizeSchema.nullable(),
  hsn: hsnSchema.nullable(),
  isLoose: z.boolean(),
  /** The unit of `quantityMilli` and of both prices. */
  unit: unitSchema,
  conversionFactor: conversionFactorSchema,
  quantityMilli: quantitySchema,
  /** The catalogue price, or null when there is none. A different `unitPricePaise` is an override. */
  listPricePaise: amountSchema.nullable(),
  unitPricePaise: amountSchema,
  amountPaise: amountSchema.nullable(),
  discountBasisPoints: percentSchema,
  discountPaise: amountSchema,
  gstRateBasisPoints: gstRateSchema,
  zeroRateType: zeroRateTypeSchema,
  taxInclusive: z.boolean(),
});

/** Receipts and reports sum these saved amounts and never calculate tax again. */
export const taxAmountsSchema = z.object({
  taxablePaise: amountSchema,
  cgstPaise: amountSchema,
  sgstPaise: amountSchema,
  igstPaise: amountSchema,
  totalPaise: amountSchema,
});

export const documentLineSchema = draftLineSchema.extend({
  ...taxAmountsSchema.shape,
  grossPaise: amountSchema,
  /** In the product's stock unit. Zero for an untracked product, a service or damaged goods. */
  stockDeltaMilli: z.int(),
  /** The cost of the whole line, or null when it is unknown. */
  costPaise: z.int().nonnegative().nullable(),
  /** On a return or a note: the line of the cited document. */
  citedLineId: idSchema.nullable(),
});

export type DraftLine = z.infer<typeof draftLineSchema>;
export type DocumentLine = z.infer<typeof documentLineSchema>;
