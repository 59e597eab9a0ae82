import { STATUS_FILTERS } from '@pos/database';
import { DOCUMENT_TYPES, type DateRange, type DocumentType } from '@pos/domain';
import { router } from 'expo-router';
import { parseDateRange } from '../../date-range';

export const LIST_STATUSES = ['draft', ...STATUS_FILTERS] as const;

/** Kept in the route's parameters, so that other screens can link to a filtered list. */
export interface ListFilter {
  type: DocumentType | null;
  status: (typeof LIST_STATUSES)[number] | null;
  range: DateRange | null;
}

export const EMPTY_LIST_FILTER: ListFilter = { type: null, status: null, range: null };

export function parseListFilter(parameters: Record<string, unknown>): ListFilter {
  return {
    type: DOCUMENT_TYPES.find((type) => type === parameters.type) ?? null,
    status: LIST_STATUSES.find((status) => status === parameters.status) ?? null,
    range: parseDateRange(parameters),
  };
}

export function setListFilter({ type, status, range }: ListFilter): void {
  router.setParams({
    type: type ?? '',
    status: status ?? '',
    startDate: range?.startDate ?? '',
    endDate: range?.endDate ?? '',
  });
}
