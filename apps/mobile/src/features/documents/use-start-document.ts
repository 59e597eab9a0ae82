import type { DocumentType } from '@pos/domain';
import { router } from 'expo-router';
import { useLicenseGuard } from '../license';

/** Returns a function that opens the editor of a new document. A note without `billId` lists the bills of `searchText`. */
export function useStartDocument(): (params: { type: DocumentType; billId?: string; searchText?: string }) => void {
  const guardLicense = useLicenseGuard();
  return (params) => guardLicense(() => router.push({ pathname: '/document/new', params }));
}
