import { loadReportOverview, loadReportPage, type ReportCursor } from '@pos/database';
import type { ReportRequest } from '@pos/domain';
import { useDatabaseQuery, useDeviceContext, usePagedQuery, useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';

type ReportSelection = Pick<ReportRequest, 'name' | 'range' | 'category'>;

export function useReportRequest(selection: ReportSelection): ReportRequest {
  return { ...selection, today: useToday(), language: useLanguage() };
}

export function useReportOverview(request: ReportRequest) {
  const { database } = useDeviceContext();
  return useDatabaseQuery(['reports', 'overview', request], () => loadReportOverview(database, request));
}

export function useReportRows(request: ReportRequest) {
  const { database } = useDeviceContext();
  return usePagedQuery(['reports', 'rows', request], (_, cursor: ReportCursor | null) =>
    loadReportPage(database, request, cursor),
  );
}
