import {
  createEmptyDraft,
  createProductLine,
  createPurchaseLine,
  getBusinessDate,
  getStockQuantity,
  isSaleType,
  type BusinessDocument,
  type DocumentDraft,
  type DraftType,
  type Party,
} from '@pos/domain';
import {
  cancelDocument,
  createNote,
  finalizeDraft,
  getDocumentDetail,
  getParty,
  getProduct,
  getShop,
  recordPayment,
  resolveDraft,
  startCorrection,
  type CommandContext,
  type CreateNoteInput,
  type FinalizeDraftInput,
  type RecordPaymentInput,
  type SaveProductInput,
} from '../src/index.ts';
import { addParty, addProduct, type SaleOptions } from './shop-data.ts';
import { openTestShop } from './test-shop.ts';

export interface DraftOptions extends Partial<DocumentDraft> {
  items: SaleOptions['items'];
  party?: Party;
}

type SettlementOptions = Partial<Pick<FinalizeDraftInput, 'payment' | 'refundMode'>>;

/** Opens a shop with one customer and ten pieces of one product. */
export async function openStockedShop(productOverrides: Partial<SaveProductInput> = {}) {
  const shop = await openTestShop();
  const product = await addProduct(shop, { openingStockMilli: 10_000, ...productOverrides });
  return { shop, product, customer: await addParty(shop) };
}

export async function buildDraft(
  context: CommandContext,
  type: DraftType,
  { items, party, ...fields }: DraftOptions,
): Promise<DocumentDraft> {
  const { executor } = context.database;
  const { registration } = await getShop(executor);
  const lines = [];
  for (const {
    product: { id },
    ...lineFields
  } of items) {
    const product = await getProduct(executor, id);
    const line = isSaleType(type)
      ? createProductLine(context.generateId(), product, { registration, isWholesale: false })
      : createPurchaseLine(context.generateId(), product, registration);
    lines.push({ ...line, ...lineFields });
  }
  return { ...createEmptyDraft(context.generateId(), type), partyId: party?.id ?? null, lines, ...fields };
}

/** Finalizes `draft` at its current total, unpaid unless `payment` is given. */
export async function finalizeAtCurrentTotal(
  context: CommandContext,
  draft: DocumentDraft,
  { payment = null, refundMode = null }: SettlementOptions = {},
) {
  const { totals } = await resolveDraft(context.database.executor, draft);
  return finalizeDraft(context, { draft, expectedTotalPaise: totals.totalPaise, payment, refundMode });
}

export async function addDocument(
  context: CommandContext,
  type: DraftType,
  { payment, ...options }: DraftOptions & SettlementOptions,
) {
  return finalizeAtCurrentTotal(context, await buildDraft(context, type, options), { payment });
}

/** Replaces `bill` with a copy. `quantityMilli` applies to its first line. */
export async function correctBill(
  context: CommandContext,
  bill: BusinessDocument,
  {
    quantityMilli = bill.lines[0].quantityMilli,
    payment,
    refundMode,
    ...fields
  }: Partial<DocumentDraft> & SettlementOptions & { quantityMilli?: number } = {},
) {
  const draft = await startCorrection(context, bill.id);
  const lines = draft.lines.with(0, { ...draft.lines[0], quantityMilli });
  return finalizeAtCurrentTotal(context, { ...draft, lines, ...fields }, { payment, refundMode });
}

/** `values` holds the returned stock quantity or amount of each line of `bill`. The default returns everything. */
export function addNote(
  context: CommandContext,
  bill: BusinessDocument,
  { values = bill.lines.map(getStockQuantity), ...overrides }: Partial<CreateNoteInput> & { values?: number[] } = {},
) {
  return createNote(context, {
    id: context.generateId(),
    type: bill.type === 'purchase' ? 'purchaseReturn' : 'return',
    billId: bill.id,
    reason: 'returned',
    valuesByLineId: Object.fromEntries(values.map((value, index) => [bill.lines[index].id, value])),
    refundMode: null,
    notes: '',
    ...overrides,
  });
}

/** Records a cash payment dated today unless `overrides` differ, and returns its id. */
export async function addPayment(
  context: CommandContext,
  overrides: Partial<RecordPaymentInput> & { amountPaise: number },
) {
  const input: RecordPaymentInput = {
    id: context.generateId(),
    kind: 'payment',
    mode: overrides.kind === 'writeOff' || overrides.kind === 'charge' ? null : 'cash',
    date: getBusinessDate(context.clock.getTimestamp()),
    dueDate: null,
    partyId: null,
    documentId: null,
    reference: null,
    note: '',
    ...overrides,
  };
  await recordPayment(context, input);
  return input.id;
}

export function cancelAsMistake(context: CommandContext, { id }: { id: string }, refundMode = null) {
  return cancelDocument(context, { id, reason: 'Mistake', refundMode });
}

export async function getSummary(context: CommandContext, { id }: { id: string }) {
  return (await getDocumentDetail(context.database.executor, id)).summary;
}

export async function getBalance(context: CommandContext, { id }: { id: string }) {
  return (await getParty(context.database.executor, id)).balancePaise;
}

export async function getStock(context: CommandContext, { id }: { id: string }) {
  return (await getProduct(context.database.executor, id)).stockMilli;
}
