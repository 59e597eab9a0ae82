import type { BusinessDocument } from '../records/index.ts';
import type { DocumentType } from './document-types.ts';

export type DocumentTitle = DocumentType | 'taxInvoice' | 'billOfSupply' | 'bill';

/** Returns the legal title, which for an invoice depends on the shop's registration and on the rates sold. */
export function getDocumentTitle({
  type,
  shop,
  lines,
}: Pick<BusinessDocument, 'type' | 'shop' | 'lines'>): DocumentTitle {
  if (type !== 'invoice') return type;
  if (shop.registration === 'unregistered') return 'bill';
  if (shop.registration === 'composition') return 'billOfSupply';
  if (shop.gstin === null) return 'invoice';
  return lines.every((line) => line.gstRateBasisPoints === 0) ? 'billOfSupply' : 'taxInvoice';
}
