import { listFilingProblems } from '@pos/database';
import type { DateRange } from '@pos/domain';
import { useDatabaseQuery, useDeviceContext } from '../../data';

export function useFilingProblems(range: DateRange) {
  const { database } = useDeviceContext();
  return useDatabaseQuery(['reports', 'filingProblems', range], () => listFilingProblems(database, range));
}
