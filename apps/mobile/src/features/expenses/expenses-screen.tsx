import { listExpenses, sumExpenses, type ExpenseCursor, type ExpenseSummary } from '@pos/database';
import { formatRupees } from '@pos/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePagedQuery, useToday } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  ChipRow,
  EmptyState,
  HeaderFigure,
  IconTile,
  ListRow,
  MoneyText,
  PagedList,
  Row,
  Screen,
  SelectChip,
  SPACING,
} from '../../ui';
import { DateRangeChip, DayHeader, getPresetRange } from '../date-range';
import { PermissionGate } from '../lock';
import { getCategoryIcon, useCategoryOptions, useFormatExpenseCategory } from './categories';
import { ExpenseSheet } from './expense-sheet';

function ExpenseRow({ expense, onPress }: { expense: ExpenseSummary; onPress: () => void }) {
  const { t } = useTranslation('labels');
  const formatCategory = useFormatExpenseCategory();
  const modeText = t(`paymentModes.${expense.mode}`);
  return (
    <ListRow
      leading={<IconTile icon={getCategoryIcon(expense.category)} />}
      title={formatCategory(expense.category)}
      subtitle={expense.note ? `${modeText} · ${expense.note}` : modeText}
      trailing={<MoneyText amountPaise={expense.amountPaise} />}
      onPress={onPress}
    />
  );
}

function ExpenseList() {
  const { t } = useTranslation('expenses');
  const [range, setRange] = useState(getPresetRange('thisMonth', useToday()));
  const [category, setCategory] = useState<string | null>(null);
  const [selectedExpense, setSelectedExpense] = useState<ExpenseSummary | null>(null);
  const categoryOptions = [{ value: null, label: t('allCategories') }, ...useCategoryOptions()];
  const filter = { range, category };
  const { data: sums } = useDatabaseQuery(['expenses', 'sums', filter], (executor) => sumExpenses(executor, filter));
  const query = usePagedQuery(['expenses', 'list', filter], (executor, cursor: ExpenseCursor | null) =>
    listExpenses(executor, filter, cursor),
  );

  const header = (
    <>
      <AppBar title={t('title')} />
      <Row
        paddingX="lg"
        style={{ paddingBottom: SPACING.md, columnGap: SPACING.xxl, rowGap: SPACING.sm, flexWrap: 'wrap' }}
      >
        <HeaderFigure variant="titleLarge" label={t('spent')} valueText={sums && formatRupees(sums.amountPaise)} />
        {sums && sums.gstPaise > 0 && (
          <HeaderFigure variant="titleLarge" label={t('gstPaid')} valueText={formatRupees(sums.gstPaise)} />
        )}
      </Row>
    </>
  );
  const footer = (
    <ActionBar>
      <Button flex={1} icon={Plus} label={t('add')} onPress={() => router.navigate('/expense/new')} />
    </ActionBar>
  );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      <ChipRow>
        <DateRangeChip value={range} onChange={setRange} />
        <SelectChip label={t('category')} options={categoryOptions} value={category} onChange={setCategory} />
      </ChipRow>
      <PagedList
        query={query}
        keyExtractor={(expense) => expense.id}
        renderItem={({ item, index }) => (
          <>
            <DayHeader date={item.date} previousDate={query.data?.[index - 1]?.date} />
            <ExpenseRow expense={item} onPress={() => setSelectedExpense(item)} />
          </>
        )}
        emptyState={<EmptyState icon={Wallet} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {selectedExpense && <ExpenseSheet expense={selectedExpense} onClose={() => setSelectedExpense(null)} />}
    </Screen>
  );
}

export function ExpensesScreen() {
  const { t } = useTranslation('expenses');
  return (
    <PermissionGate permission="manageExpenses" screenTitle={t('title')}>
      <ExpenseList />
    </PermissionGate>
  );
}
