import { findRecord, listMatchingSales, type DocumentCursor } from '@pos/database';
import { formatItemName, formatPercent, type DateRange, type SalesLineFilter } from '@pos/domain';
import { REPORT_LABELS } from '@pos/formats';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext, usePagedQuery } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  MoneyText,
  PagedList,
  Screen,
  SectionHeader,
} from '../../ui';
import { formatDateRange, parseDateRange, useFormatListDate } from '../date-range';
import { ReportGate } from './report-gate';
import { parseLineFilter } from './report-links';

function useFilterTitle({ hsn, gstRateBasisPoints, productId }: SalesLineFilter): string {
  const language = useLanguage();
  const { nullCells } = REPORT_LABELS[language];
  const { data: product } = useDatabaseQuery(['products', 'record', productId], (executor) =>
    findRecord(executor, 'product', productId ?? ''),
  );
  const parts = [
    productId === '' ? nullCells.itemName : product && formatItemName(product, language),
    hsn === '' ? nullCells.hsn : hsn && `HSN ${hsn}`,
    gstRateBasisPoints !== undefined && `GST ${formatPercent(gstRateBasisPoints)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

function MatchingBills({ range, filter }: { range: DateRange; filter: SalesLineFilter }) {
  const { t } = useTranslation(['reports', 'common']);
  const { database } = useDeviceContext();
  const formatListDate = useFormatListDate();
  const query = usePagedQuery(['reports', 'matchingSales', range, filter], (_, cursor: DocumentCursor | null) =>
    listMatchingSales(database, range, filter, cursor),
  );
  const header = <AppBar title={useFilterTitle(filter)} subtitle={formatDateRange(range, useLanguage())} />;
  const footer = Boolean(filter.productId) && (
    <ActionBar>
      <Button
        flex={1}
        variant="tonal"
        icon={Pencil}
        label={t('editProduct')}
        onPress={() => router.push(`/product/${filter.productId}`)}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={query}
        keyExtractor={(sale) => sale.id}
        ListHeaderComponent={<SectionHeader title={t('bills')} trailingText={t('matchingAmount')} />}
        renderItem={({ item }) => (
          <ListRow
            leading={<IconTile icon={ReceiptText} tone={item.amountPaise < 0 ? 'neutral' : 'primary'} />}
            title={item.partyName ?? t('common:walkInCustomer')}
            subtitle={`${item.number} · ${formatListDate(item.date)}`}
            trailing={<MoneyText amountPaise={item.amountPaise} />}
            onPress={() => router.push(`/document/${item.id}`)}
          />
        )}
        emptyState={<EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('noBillsMessage')} />}
      />
    </Screen>
  );
}

/** Lists the bills behind a row for an HSN, a rate or a product. */
export function MatchingBillsScreen() {
  const { t } = useTranslation('reports');
  const parameters = useLocalSearchParams();
  const range = parseDateRange(parameters);
  const filter = parseLineFilter(parameters);
  return (
    <ReportGate title={t('title')}>
      {range && filter ? <MatchingBills range={range} filter={filter} /> : <Redirect href="/reports" />}
    </ReportGate>
  );
}
