import type { ExpenseSummary } from '@pos/database';
import { getReportDefinition, isAllDates, type ReportLink, type ReportRequest } from '@pos/domain';
import { REPORT_LABELS } from '@pos/formats';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  PagedList,
  QueryFallback,
  Text,
  useIsNarrowScreen,
  useIsShortScreen,
} from '../../../ui';
import { ExpenseSheet, useFormatExpenseCategory } from '../../expenses';
import { openReportLink } from '../report-links';
import { useReportOverview, useReportRows } from '../report-queries';
import { useReportFiles, useShareFile } from '../use-report-files';
import { ReportSummary } from './report-summary';
import { TableHeader, TableRow, TotalRow } from './report-table';

function ExportBar({ request }: { request: ReportRequest }) {
  const { t } = useTranslation('reports');
  const { csv, pdf } = useReportFiles()(request);
  const sharePdf = useShareFile();
  const shareCsv = useShareFile();
  const hasIcons = !useIsNarrowScreen();
  return (
    <ActionBar>
      <Button
        flex={1}
        variant="tonal"
        icon={hasIcons ? FileDown : undefined}
        label={t('exportPdf')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.run(pdf)}
      />
      <Button
        flex={1}
        icon={hasIcons ? Sheet : undefined}
        label={t('exportCsv')}
        isLoading={shareCsv.isPending}
        onPress={() => shareCsv.run(csv)}
      />
    </ActionBar>
  );
}

/** Give it a `key` for each request, so that the rows of one report never stand under the columns of another. */
export function ReportBody({ request }: { request: ReportRequest }) {
  const { t } = useTranslation('reports');
  const { name, range, language } = request;
  const definition = getReportDefinition(name, useShop().registration);
  const table = { columns: definition.screenColumns, locale: { language, formatCategory: useFormatExpenseCategory() } };
  const overviewQuery = useReportOverview(request);
  const rowsQuery = useReportRows(request);
  const isTotalPinned = !useIsShortScreen();
  const [selectedExpense, setSelectedExpense] = useState<ExpenseSummary | null>(null);

  function openLink(link: ReportLink) {
    if (link.type === 'expense') setSelectedExpense(link.expense);
    else openReportLink(link, range);
  }

  if (!overviewQuery.isSuccess) return <QueryFallback query={overviewQuery} />;

  const totalRow = <TotalRow {...table} totals={overviewQuery.data.totals} />;
  const emptyState = isAllDates(range) ? (
    <EmptyState icon={CircleCheck} tone="success" title={t('noDuesTitle')} message={t('noDuesMessage')} />
  ) : (
    <EmptyState icon={ChartColumn} title={t('emptyTitle')} message={t('emptyMessage')} />
  );
  return (
    <>
      <PagedList
        query={rowsQuery}
        keyExtractor={(row) => row.key}
        ListHeaderComponent={
          <>
            <ReportSummary request={request} definition={definition} overview={overviewQuery.data} />
            <TableHeader {...table} />
          </>
        }
        renderItem={({ item: { cells, link } }) => (
          <TableRow {...table} cells={cells} onPress={link ? () => openLink(link) : undefined} />
        )}
        ListFooterComponent={
          <>
            {!isTotalPinned && totalRow}
            <Column padding="lg">
              <Text variant="bodySmall" color="onSurfaceVariant">
                {REPORT_LABELS[language].notes[name]}
              </Text>
            </Column>
          </>
        }
        emptyState={emptyState}
      />
      {selectedExpense && <ExpenseSheet expense={selectedExpense} onClose={() => setSelectedExpense(null)} />}
      {rowsQuery.isSuccess && rowsQuery.data.length > 0 && (
        <>
          {isTotalPinned && totalRow}
          <ExportBar request={request} />
        </>
      )}
    </>
  );
}
