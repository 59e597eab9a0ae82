/** A plain in-memory shop. It recomputes every figure from the start, and shares no code with the projections. */
const BALANCE_SIGNS = {
  invoice: 1,
  purchase: 1,
  return: -1,
  purchaseReturn: -1,
  payment: -1,
  writeOff: -1,
  refund: 1,
  charge: 1,
};
const STOCK_SIGNS = { invoice: -1, purchase: 1, return: 1, purchaseReturn: -1 };

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const sumEntries = (entries) => sumValues(entries.map((entry) => entry.amountPaise));

export class ShopModel {
  documents = [];
  entries = [];
  cancelledIds = new Set();

  addOpeningBalance({ id, openingBalancePaise }) {
    this.entries.push({
      id,
      kind: 'opening',
      partyId: id,
      settlementId: `opening:${id}`,
      date: '',
      amountPaise: openingBalancePaise,
    });
  }

  /** Ignores a payment that it already has. */
  addPayment(payment) {
    if (this.entries.some((entry) => entry.id === payment.id)) return;
    this.entries.push({ ...payment, amountPaise: BALANCE_SIGNS[payment.kind] * payment.amountPaise });
  }

  addDocument(document) {
    const { id, type: kind, settlementId, date } = document;
    const partyId = document.party?.id ?? null;
    this.documents.push(document);
    this.entries.push({
      id,
      kind,
      partyId,
      settlementId,
      date,
      amountPaise: BALANCE_SIGNS[kind] * document.totals.totalPaise,
    });
    for (const payment of document.payments) this.addPayment({ ...payment, partyId, date });
  }

  listEntries(fields) {
    const hasFields = (entry) => Object.entries(fields).every(([name, value]) => entry[name] === value);
    return this.entries.filter((entry) => !this.cancelledIds.has(entry.id) && hasFields(entry));
  }

  sumEntries(fields) {
    return sumEntries(this.listEntries(fields));
  }

  listBills() {
    return this.documents.filter((document) => document.citedDocument === null);
  }

  listNotes(bill) {
    return this.documents.filter((note) => note.citedDocument?.id === bill.id && !this.cancelledIds.has(note.id));
  }

  /** Returns what no note has credited of each line's `field`. */
  getRemainders(bill, field) {
    const noteLines = this.listNotes(bill).flatMap((note) => note.lines);
    return bill.lines.map(
      (line) =>
        line[field] -
        sumValues(noteLines.filter(({ citedLineId }) => citedLineId === line.id).map((noteLine) => noteLine[field])),
    );
  }

  getStockChange(productId) {
    const movesGoods = ({ id, type, returnReason }) =>
      !this.cancelledIds.has(id) &&
      returnReason !== 'priceAdjustment' &&
      !(type === 'return' && returnReason === 'damaged');
    return sumValues(
      this.documents
        .filter(movesGoods)
        .flatMap(({ type, lines }) =>
          lines.filter((line) => line.productId === productId).map((line) => STOCK_SIGNS[type] * line.quantityMilli),
        ),
    );
  }

  /** Cited credits settle their bill. The other credits then settle the party's debits from the oldest. */
  getOutstanding(bill) {
    if (this.cancelledIds.has(bill.id)) return 0;
    if (!bill.party) return this.sumEntries({ settlementId: bill.settlementId });
    const groups = [...Map.groupBy(this.listEntries({ partyId: bill.party.id }), (entry) => entry.settlementId)].map(
      ([settlementId, entries]) => ({
        settlementId,
        amountPaise: sumEntries(entries),
        sortKey: `${(entries.find((entry) => entry.kind === bill.type) ?? entries[0]).date} ${settlementId}`,
      }),
    );
    let creditPaise = -sumEntries(groups.filter((group) => group.amountPaise < 0));
    for (const debit of groups
      .filter((group) => group.amountPaise > 0)
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))) {
      const settledPaise = Math.min(creditPaise, debit.amountPaise);
      if (debit.settlementId === bill.settlementId) return debit.amountPaise - settledPaise;
      creditPaise -= settledPaise;
    }
    return 0;
  }

  getStatus(bill) {
    if (this.cancelledIds.has(bill.id)) return 'cancelled';
    const outstandingPaise = this.getOutstanding(bill);
    if (outstandingPaise === 0) return 'paid';
    return outstandingPaise < bill.totals.totalPaise ? 'partPaid' : 'final';
  }
}
