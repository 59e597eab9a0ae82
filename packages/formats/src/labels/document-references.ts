import { formatNumericDate, isSaleType, type BusinessDocument, type Language } from '@pos/domain';
import { DOCUMENT_LABELS } from './index.ts';

export interface LabelledValue {
  label: string;
  value: string;
}

/** Returns the words that Rule 5 of the CGST Rules requires at the top of a composition shop's bill; else ''. */
export function getDeclaration({ shop, type }: BusinessDocument): string {
  const isRequired = shop.registration === 'composition' && isSaleType(type);
  return isRequired ? 'Composition taxable person, not eligible to collect tax on supplies' : '';
}

function formatBillReference(bill: { number: string; date: string }): string {
  return `${bill.number} ${formatNumericDate(bill.date)}`;
}

/** Lists the header fields that only some documents have. */
export function listReferences(document: BusinessDocument, language: Language): LabelledValue[] {
  const labels = DOCUMENT_LABELS[language];
  const { citedDocument, returnReason, supplierBill, vehicleNumber } = document;
  const references: LabelledValue[] = [];
  if (citedDocument) references.push({ label: labels.citedDocument, value: formatBillReference(citedDocument) });
  if (returnReason) references.push({ label: labels.reason, value: labels.returnReasons[returnReason] });
  if (supplierBill) references.push({ label: labels.supplierBill, value: formatBillReference(supplierBill) });
  if (vehicleNumber) references.push({ label: labels.vehicleNumber, value: vehicleNumber });
  return references;
}
