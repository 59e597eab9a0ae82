export * from './due-totals.ts';
export {
  getPartyStatement,
  listLedgerEntries,
  type DescribedEntry,
  type LedgerCursor,
  type LedgerEntry,
  type PartyStatement,
} from './list-entries.ts';
export * from './overdue-debits.ts';
