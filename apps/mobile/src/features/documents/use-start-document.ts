import type { DocumentType } from '@pos/domain';
import { router } from 'expo-router';
import { useLicenseGuard } from '../license';

/** Returns a function that opens the editor of a new document. A note without `billId` first asks for its bill. */
export function useStartDocument(): (params: { type: DocumentType; billId?: string }) => void {
  const guardLicense = useLicenseGuard();
  return (params) => guardLicense(() => router.push({ pathname: '/document/new', params }));
}
