/** Applies random actions both to a real shop and to a `ShopModel`, which also predicts each refusal. */
import assert from 'node:assert/strict';
import { addToDate, getBusinessDate } from '@pos/domain';
import * as fc from 'fast-check';
import {
  cancelPayment,
  planAdvanceRefund,
  planSettlement,
  getParty,
  resolveDraft,
  setNegativeStockAllowed,
  startCorrection,
  sumAmounts,
} from '../src/index.ts';
import { readRecordBatches } from '../src/records/read-records.ts';
import { addNote, addPayment, buildDraft, cancelAsMistake, finalizeAtCurrentTotal } from './document-data.ts';
import { addParty, addProduct, sellItems } from './shop-data.ts';
import { ShopModel } from './shop-model.ts';

export const OPENING_STOCK_MILLI = 20_000;

const selectItem = (items, index) => items[index % items.length];
const takePercent = (value, percent) => Math.ceil((value * percent) / 100);

export async function readAllRecords(shop, recordType) {
  return (await Array.fromAsync(readRecordBatches(shop.executor, recordType))).flat();
}

export async function createSimulation(shop) {
  await setNegativeStockAllowed(shop, true);
  const openingStockMilli = OPENING_STOCK_MILLI;
  const products = [
    await addProduct(shop, { openingStockMilli, salePricePaise: 99_99, gstRateBasisPoints: 1800, taxInclusive: true }),
    await addProduct(shop, { openingStockMilli, salePricePaise: 13_37, gstRateBasisPoints: 500 }),
    await addProduct(shop, { openingStockMilli, salePricePaise: 45, gstRateBasisPoints: 4000 }),
  ];
  const customers = [
    await addParty(shop, { openingBalancePaise: 150_00 }),
    await addParty(shop, { openingBalancePaise: -80_00, stateCode: '27' }),
  ];
  const supplier = await addParty(shop, { type: 'supplier' });
  const parties = [...customers, supplier];
  const model = new ShopModel();
  parties.forEach((party) => model.addOpeningBalance(party));
  return { shop, model, products, customers, supplier, parties };
}

function buildItems({ products }, { quantities, index }) {
  return quantities.map((quantityMilli, lineIndex) => {
    const product = selectItem(products, index + lineIndex);
    return { product, quantityMilli, unitPricePaise: product.salePricePaise };
  });
}

async function finalizeWithPayment({ shop, model }, draft, { percent, refundMode }) {
  const { totals } = await resolveDraft(shop.executor, draft);
  const { duePaise } = await planSettlement(shop.executor, draft, totals.totalPaise);
  const amountPaise = draft.partyId === null ? duePaise : takePercent(duePaise, percent > 100 ? 0 : percent);
  const payment = amountPaise > 0 ? { mode: 'upi' as const, amountPaise } : null;
  model.addDocument(await finalizeAtCurrentTotal(shop, draft, { payment, refundMode }));
}

function getCancellationRefusal(model, document) {
  if (model.cancelledIds.has(document.id)) return 'documentCancelled';
  return model.listNotes(document).length > 0 ? 'documentHasNotes' : null;
}

function getPaymentCancellationRefusal(model, { id, kind, partyId, settlementId, amountPaise }) {
  if (model.cancelledIds.has(id)) return 'alreadyCancelled';
  const netRefundPaise =
    model.sumEntries({ settlementId, kind: 'payment' }) + model.sumEntries({ settlementId, kind: 'refund' });
  if (kind === 'payment' && netRefundPaise > amountPaise) return 'paymentRefunded';
  return kind === 'refund' && partyId === null && model.sumEntries({ settlementId }) < amountPaise
    ? 'walkInRefundRequired'
    : null;
}

const getRefundMode = (bill, refundMode) => (bill.party ? refundMode : 'cash');

const ACTIONS = {
  async sellAtCounter(simulation, action) {
    const customer = selectItem([...simulation.customers, undefined], action.index);
    const payments = customer ? { payments: [] } : {};
    simulation.model.addDocument(
      await sellItems(simulation.shop, { items: buildItems(simulation, action), customer, ...payments }),
    );
  },

  async finalizeBill(simulation, action) {
    const { shop, parties, supplier } = simulation;
    const party = selectItem(parties, action.index);
    const draft = await buildDraft(shop, party === supplier ? 'purchase' : 'invoice', {
      items: buildItems(simulation, action),
      party,
      date: addToDate(getBusinessDate(shop.clock.getTimestamp()), { days: -(action.index % 5) }),
      billDiscount: { type: 'percent', basisPoints: (action.index % 4) * 333 },
    });
    await finalizeWithPayment(simulation, draft, action);
  },

  async returnItems({ shop, model }, { index, percent, reason, refundMode }) {
    const bill = selectItem(model.listBills(), index);
    if (!bill || model.cancelledIds.has(bill.id)) return;
    const field = reason === 'priceAdjustment' ? 'totalPaise' : 'quantityMilli';
    const values = bill.lines.map((line) => takePercent(line[field], percent / 2));
    if (values.every((value) => value === 0)) return;
    const saving = addNote(shop, bill, { values, reason, refundMode: getRefundMode(bill, refundMode) });
    const isTooLarge = model.getRemainders(bill, field).some((remainder, lineIndex) => values[lineIndex] > remainder);
    if (isTooLarge) await assert.rejects(saving, { code: /^(returnExceedsQuantity|creditExceedsAmount)$/ });
    else model.addDocument(await saving);
  },

  async payBill({ shop, model }, { index, percent }) {
    const bill = selectItem(model.listBills(), index);
    const amountPaise = bill && takePercent(model.getOutstanding(bill), bill.party ? percent : 100);
    if (amountPaise) await addPayment(shop, { documentId: bill.id, amountPaise });
  },

  async addAmountOnlyEntry({ shop, model, parties }, { index, percent, kind }) {
    const partyId = selectItem(parties, index).id;
    const amountPaise = percent * 217;
    const saving = addPayment(shop, { partyId, kind, amountPaise });
    if (kind === 'writeOff' && amountPaise > model.sumEntries({ partyId }))
      await assert.rejects(saving, { code: 'writeOffExceedsBalance' });
    else await saving;
  },

  async refundAdvance({ shop, parties }, { index }) {
    const party = await getParty(shop.executor, selectItem(parties, index).id);
    const amountPaise = sumAmounts(await planAdvanceRefund(shop.executor, party));
    if (amountPaise > 0) await addPayment(shop, { partyId: party.id, kind: 'refund', amountPaise });
  },

  async cancelDocument({ shop, model }, { index, refundMode }) {
    const document = selectItem(model.documents, index);
    if (!document) return;
    const code = getCancellationRefusal(model, document);
    const cancelling = cancelAsMistake(shop, document, getRefundMode(document, refundMode));
    if (code) return assert.rejects(cancelling, { code });
    await cancelling;
    model.cancelledIds.add(document.id);
  },

  async cancelPayment({ shop, model }, { index }) {
    const payment = selectItem(
      model.entries.filter((entry) => 'mode' in entry),
      index,
    );
    if (!payment) return;
    const code = getPaymentCancellationRefusal(model, payment);
    const cancelling = cancelPayment(shop, { id: payment.id, reason: 'Mistake' });
    if (code) return assert.rejects(cancelling, { code });
    await cancelling;
    model.cancelledIds.add(payment.id);
  },

  async correctBill(simulation, { index, quantities, percent, refundMode }) {
    const { shop, model, customers } = simulation;
    const bill = selectItem(model.listBills(), index);
    if (!bill) return;
    const code = getCancellationRefusal(model, bill);
    if (code) return assert.rejects(startCorrection(shop, bill.id), { code });
    const draft = await startCorrection(shop, bill.id);
    const partyIds =
      bill.type === 'invoice' ? [draft.partyId, null, ...customers.map(({ id }) => id)] : [draft.partyId];
    const lines = draft.lines.with(0, { ...draft.lines[0], quantityMilli: quantities[0] });
    const copy = { ...draft, lines, roundOffPaise: null, partyId: selectItem(partyIds, percent) };
    await finalizeWithPayment(simulation, copy, { percent, refundMode: getRefundMode(bill, refundMode) });
    model.cancelledIds.add(bill.id);
  },
};

export const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'finalizeBill', 'returnItems'),
  /** Selects a party, product, document or payment. */
  index: fc.nat(1000),
  quantities: fc.array(fc.integer({ min: 1, max: 7000 }), { minLength: 1, maxLength: 3 }),
  percent: fc.oneof(fc.integer({ min: 1, max: 130 }), fc.constant(100)),
  kind: fc.constantFrom('payment', 'writeOff', 'charge'),
  reason: fc.constantFrom('returned', 'damaged', 'priceAdjustment'),
  refundMode: fc.constantFrom(null, 'cash'),
});

export async function applyAction(simulation, action) {
  const { shop, model } = simulation;
  shop.clock.advanceTime({ seconds: (action.index % 3) * 7200 });
  await ACTIONS[action.name](simulation, action);
  for (const payment of await readAllRecords(shop, 'payment')) model.addPayment(payment);
}
