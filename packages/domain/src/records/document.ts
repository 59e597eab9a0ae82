import { z } from 'zod';
import { SERIES_LETTERS } from '../cloud/series-letters.ts';
import { DOCUMENT_TYPES } from '../documents/document-types.ts';
import { isValidDocumentNumber } from '../documents/numbering.ts';
import { MAX_DOCUMENT_LINE_COUNT } from '../numbers/index.ts';
import {
  amountSchema,
  businessDateSchema,
  codeSchema,
  idSchema,
  noteSchema,
  percentSchema,
  signedAmountSchema,
  stateCodeSchema,
} from '../validation/index.ts';
import { immutableRecordSchema } from './base.ts';
import { documentLineSchema, taxAmountsSchema } from './document-line.ts';
import { partyProfileSchema } from './party.ts';
import { paymentEntrySchema } from './payment.ts';
import { shopProfileSchema } from './shop.ts';

const documentNumberSchema = z.string().refine(isValidDocumentNumber);

/** Empty on the first phone. */
export const seriesLetterSchema = z.enum(['', ...SERIES_LETTERS]);

export const billDiscountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('percent'), basisPoints: percentSchema }),
  z.object({ type: z.literal('amount'), amountPaise: amountSchema }),
]);

/** A finalized business document. Drafts are device-local and are not records. */
export const documentSchema = immutableRecordSchema.extend({
  type: z.enum(DOCUMENT_TYPES),
  number: documentNumberSchema,
  seriesLetter: seriesLetterSchema,
  sequenceNumber: z.int().positive(),
  date: businessDateSchema,
  dueDate: businessDateSchema.nullable(),

  shop: shopProfileSchema,
  /** Null for a walk-in. */
  party: partyProfileSchema.extend({ id: idSchema }).nullable(),
  placeOfSupplyStateCode: stateCodeSchema,
  isIntraState: z.boolean(),

  lines: z.array(documentLineSchema).min(1).max(MAX_DOCUMENT_LINE_COUNT),
  billDiscount: billDiscountSchema.nullable(),
  totals: taxAmountsSchema.extend({
    subtotalPaise: amountSchema,
    discountPaise: signedAmountSchema,
    roundOffPaise: signedAmountSchema,
  }),

  payments: z.array(paymentEntrySchema),
  /** On a corrected copy: the part of the total that was settled, when it was saved, by payments outside it. */
  carriedPaymentPaise: amountSchema,
  /** The cash handed over, for the receipt's change line. The cash kept is in `payments`. */
  cashTenderedPaise: amountSchema.nullable(),
  /** The party's balance on this phone just before the document. */
  previousBalancePaise: z.int().nullable(),

  /** Shared by an invoice or purchase, its corrected copies, and the notes and payments that cite them. */
  settlementId: idSchema,
  /** On a return or a note: the invoice or purchase. GSTR-1 classifies a note by that total. */
  citedDocument: z
    .object({ id: idSchema, number: documentNumberSchema, date: businessDateSchema, totalPaise: amountSchema })
    .nullable(),
  returnReason: z.enum(['returned', 'damaged', 'priceAdjustment']).nullable(),
  /** The quotation or purchase order that this document was converted from. */
  sourceDocumentId: idSchema.nullable(),
  replacesDocumentId: idSchema.nullable(),

  supplierBill: z.object({ number: codeSchema, date: businessDateSchema }).nullable(),
  deliveryAddress: noteSchema,
  vehicleNumber: codeSchema.nullable(),
  notes: noteSchema,
});

export type BillDiscount = z.infer<typeof billDiscountSchema>;
export type BusinessDocument = z.infer<typeof documentSchema>;
