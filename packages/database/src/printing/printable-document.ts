import type { BusinessDocument } from '@pos/domain';
import { getDocumentDetail } from '../documents/document-detail.ts';
import type { DescribedEntry } from '../ledger/list-entries.ts';
import { findRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export interface PrintableDocument {
  document: BusinessDocument;
  isCancelled: boolean;
  outstandingPaise: number;
  payments: DescribedEntry[];
  /** The party's current name and phone number, which can differ from the document's copy. Null for a walk-in. */
  recipient: { name: string; phone: string | null } | null;
}

export async function getPrintableDocument(executor: Executor, id: string): Promise<PrintableDocument> {
  const { document, summary, payments } = await getDocumentDetail(executor, id);
  const currentParty = document.party && (await findRecord(executor, 'party', document.party.id));
  const isCancelled = summary.isCancelled === 1;
  return {
    document,
    isCancelled,
    outstandingPaise: isCancelled ? 0 : summary.outstandingPaise,
    payments,
    recipient: currentParty ?? document.party,
  };
}
