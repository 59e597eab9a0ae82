import { isBillType, type BusinessDocument } from '@pos/domain';
import { getDocument } from '../documents/get-document.ts';
import { listSettlementEntries, type DescribedEntry } from '../ledger/list-entries.ts';
import { findRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export interface PrintableDocument {
  document: BusinessDocument;
  isCancelled: boolean;
  outstandingPaise: number;
  /** From the oldest: the payments and refunds that cite a bill, or the refunds made with a note. */
  payments: DescribedEntry[];
  /** The party's current name and phone number, which can differ from the document's copy. Null for a walk-in. */
  recipient: { id: string; name: string; phone: string | null } | null;
}

/** Reads less than `getDocumentDetail`, because the cashier waits for it after each sale. */
export async function getPrintableDocument(executor: Executor, id: string): Promise<PrintableDocument> {
  const { document, summary } = await getDocument(executor, id);
  const [entries, currentParty] = await Promise.all([
    listSettlementEntries(executor, document.settlementId),
    document.party && findRecord(executor, 'party', document.party.id),
  ]);
  const ownEntries = isBillType(document.type) ? entries : entries.filter((entry) => entry.documentId === id);
  const isCancelled = summary.isCancelled === 1;
  return {
    document,
    isCancelled,
    outstandingPaise: isCancelled ? 0 : summary.outstandingPaise,
    payments: ownEntries.filter((entry) => entry.mode !== null).reverse(),
    recipient: currentParty ?? document.party,
  };
}
