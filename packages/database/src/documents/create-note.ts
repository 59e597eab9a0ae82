import {
  amountSchema,
  calculateNote,
  DOCUMENT_TYPE_RULES,
  documentSchema,
  DomainError,
  getBillType,
  getNotePermission,
  getProductIds,
  getStockQuantity,
  idSchema,
  NOTE_TYPES,
  parseInput,
  paymentModeSchema,
  type BusinessDocument,
  type DocumentLine,
  type NoteLine,
  type StockedProduct,
} from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { createRefundEntries } from '../payments/payment-entries.ts';
import { planBillRefund } from '../payments/plan-refund.ts';
import { getProductsById } from '../products/get-products.ts';
import { findRecord } from '../records/read-records.ts';
import { appendDocument } from './append-document.ts';
import { assertStockCovers } from './document-checks.ts';
import { getActiveDocument, listActiveNotes } from './get-document.ts';

const inputSchema = z.object({
  id: idSchema,
  type: z.enum(NOTE_TYPES),
  billId: idSchema,
  reason: documentSchema.shape.returnReason.unwrap(),
  /** See `NoteRequest`. */
  valuesByLineId: z.record(idSchema, amountSchema),
  /** Null keeps the money that was paid as an advance. */
  refundMode: paymentModeSchema.nullable(),
  notes: documentSchema.shape.notes,
});
export type CreateNoteInput = z.infer<typeof inputSchema>;

function addStockChanges(
  { type, reason }: CreateNoteInput,
  bill: BusinessDocument,
  products: StockedProduct[],
  lines: NoteLine[],
): DocumentLine[] {
  // Damaged goods do not rejoin the stock, but they do leave it when they go back to a supplier.
  const movesGoods = reason === 'returned' || (reason === 'damaged' && type === 'purchaseReturn');
  const trackedIds = new Set<string | null>([
    ...products.filter((product) => product.stockMilli !== null).map((product) => product.id),
    ...getProductIds(bill.lines.filter((line) => line.stockDeltaMilli !== 0)),
  ]);
  const { stockSign } = DOCUMENT_TYPE_RULES[type];
  return lines.map((line) => ({
    ...line,
    stockDeltaMilli: movesGoods && trackedIds.has(line.productId) ? stockSign * getStockQuantity(line) : 0,
  }));
}

/** Saves a return, credit note or purchase return. A second call with the same `id` returns the first note. */
export function createNote(context: CommandContext, input: CreateNoteInput): Promise<BusinessDocument> {
  return runCommand(context, getNotePermission(input.type), async (command) => {
    const { executor } = command;
    const fields = parseInput(inputSchema, input);
    const savedNote = await findRecord(executor, 'document', fields.id);
    if (savedNote) return savedNote;

    const { document: bill } = await getActiveDocument(executor, fields.billId, [getBillType(fields.type)]);
    const productsById = await getProductsById(executor, getProductIds(bill.lines));
    const note = calculateNote(bill, await listActiveNotes(executor, bill.id), { ...fields, productsById });
    if (note.lines.length === 0) throw new DomainError({ code: 'documentEmpty' });
    const lines = addStockChanges(fields, bill, [...productsById.values()], note.lines);
    await assertStockCovers(command, lines);
    const refundShares = await planBillRefund(executor, bill, note.totals.totalPaise);

    return appendDocument(command, {
      id: fields.id,
      type: fields.type,
      date: command.today,
      party: bill.party,
      placeOfSupplyStateCode: bill.placeOfSupplyStateCode,
      isIntraState: bill.isIntraState,
      lines,
      totals: note.totals,
      payments: createRefundEntries(command, bill, refundShares, fields.refundMode),
      settlementId: bill.settlementId,
      citedDocument: { id: bill.id, number: bill.number, date: bill.date, totalPaise: bill.totals.totalPaise },
      supplierBill: bill.supplierBill,
      returnReason: fields.reason,
      notes: fields.notes,
    });
  });
}
