import { getPrintableDocument } from '@pos/database';
import { useDatabaseQuery } from '../../data';

export function usePrintableDocument(documentId: string) {
  return useDatabaseQuery(['documents', 'printable', documentId], (executor) =>
    getPrintableDocument(executor, documentId),
  );
}
