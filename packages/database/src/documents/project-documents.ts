import { affectsBalance, getFinancialYear, getSortKey, getStockQuantity, type BusinessDocument } from '@pos/domain';
import { findCancelledIds } from '../cancellations/queries.ts';
import { createDocumentEntries } from '../ledger/create-entries.ts';
import { insertLedgerEntries } from '../ledger/write-entries.ts';
import { insertRows, type Executor } from '../sql/index.ts';
import { refreshConvertedFlags } from './refresh-converted-flags.ts';

function createDocumentRow(document: BusinessDocument, isCancelled: boolean) {
  return {
    id: document.id,
    type: document.type,
    number: document.number,
    seriesLetter: document.seriesLetter,
    financialYear: getFinancialYear(document.date),
    sequenceNumber: document.sequenceNumber,
    date: document.date,
    createdAt: document.createdAt,
    dueDate: document.dueDate ?? document.date,
    partyId: document.party?.id ?? null,
    partyName: document.party?.name ?? null,
    citedDocumentId: document.citedDocument?.id ?? null,
    sourceDocumentId: document.sourceDocumentId,
    replacesDocumentId: document.replacesDocumentId,
    supplierBillKey:
      document.type === 'purchase' && document.supplierBill ? getSortKey(document.supplierBill.number) : null,
    totalPaise: document.totals.totalPaise,
    isCancelled: isCancelled ? 1 : 0,
  } as const;
}

function createLineRows(document: BusinessDocument) {
  return document.lines.map((line, lineIndex) => ({
    documentId: document.id,
    lineIndex,
    documentType: document.type,
    date: document.date,
    createdAt: document.createdAt,
    productId: line.productId,
    hsn: line.hsn,
    unit: line.unit,
    quantityMilli: line.quantityMilli,
    stockQuantityMilli: getStockQuantity(line),
    stockDeltaMilli: line.stockDeltaMilli,
    gstRateBasisPoints: line.gstRateBasisPoints,
    zeroRateType: line.gstRateBasisPoints === 0 ? line.zeroRateType : null,
    taxablePaise: line.taxablePaise,
    cgstPaise: line.cgstPaise,
    sgstPaise: line.sgstPaise,
    igstPaise: line.igstPaise,
    totalPaise: line.totalPaise,
    costPaise: line.costPaise,
  }));
}

export async function projectDocuments(executor: Executor, documents: BusinessDocument[]): Promise<void> {
  const cancellableRecords = documents.flatMap((document) => [document, document.citedDocument, ...document.payments]);
  const cancelledIds = await findCancelledIds(
    executor,
    cancellableRecords.flatMap((record) => record?.id ?? []),
  );
  for (const { id, citedDocument } of documents) {
    if (citedDocument && cancelledIds.has(citedDocument.id)) cancelledIds.add(id);
  }
  const isActive = ({ id }: { id: string }) => !cancelledIds.has(id);

  await insertRows(
    executor,
    'documents',
    documents.map((document) => createDocumentRow(document, !isActive(document))),
  );
  await insertRows(
    executor,
    'documentLines',
    documents.filter(affectsBalance).filter(isActive).flatMap(createLineRows),
  );
  await insertLedgerEntries(executor, documents.flatMap(createDocumentEntries).filter(isActive));
  await refreshConvertedFlags(
    executor,
    documents.flatMap((document) => (affectsBalance(document) ? (document.sourceDocumentId ?? []) : document.id)),
  );
}
