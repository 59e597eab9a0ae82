import { closeDay, type OpenPeriod } from '@pos/database';
import { amountSchema, formatRupeesInput, noteSchema, rupeesTextSchema, sumCashFlow } from '@pos/domain';
import { formatDateAndTime } from '@pos/formats';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useNewId } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Banner,
  Button,
  FormScreen,
  FormTextField,
  Row,
  SwitchRow,
  useDiscardGuard,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { CashCard, useCashResult } from './cash-card';
import { TotalsSections } from './totals-sections';

const cashTextSchema = rupeesTextSchema.pipe(amountSchema);
const formSchema = z.object({ openingCashPaise: cashTextSchema, countedCashPaise: cashTextSchema, note: noteSchema });

function CashResultBanner(cash: { expectedCashPaise: number; countedCashPaise: number }) {
  const { text, tone, icon } = useCashResult(cash);
  return <Banner tone={tone} icon={icon} message={text} />;
}

interface DayCloseFormProps {
  period: OpenPeriod;
  /** True while `period` is still the one from before `includesEarlierDays` changed. */
  isPeriodStale: boolean;
  includesEarlierDays: boolean;
  onIncludesEarlierDaysChange: (includesEarlierDays: boolean) => void;
}

export function DayCloseForm({
  period,
  isPeriodStale,
  includesEarlierDays,
  onIncludesEarlierDaysChange,
}: DayCloseFormProps) {
  const { t } = useTranslation('dayClose');
  const { showSuccess } = useSnackbar();
  const language = useLanguage();
  const id = useNewId();
  const { previousClose, startedAt, totals } = period;
  const previousCountPaise = previousClose?.details.countedCashPaise;
  const { control, handleSubmit } = useZodForm(formSchema, {
    openingCashPaise: formatRupeesInput(previousCountPaise ?? 0),
    countedCashPaise: '',
    note: '',
  });
  const { confirmationSheet, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty);
  const [openingCashPaise = 0, countedCashPaise] = useWatch({
    control,
    name: ['openingCashPaise', 'countedCashPaise'],
  }).map((text) => cashTextSchema.safeParse(text).data);
  const save = useCommand(closeDay, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('saved'));
      leaveScreen(() => router.replace(`/day-close/${id}`));
    },
  });

  const header = (
    <AppBar
      title={t('title')}
      subtitle={t('since', { timeText: formatDateAndTime(startedAt, language) })}
      actions={[
        { icon: CalendarDays, label: t('history.title'), onPress: () => router.navigate('/day-close/history') },
      ]}
    />
  );
  const footer = (
    <ActionBar isStacked error={save.error}>
      {countedCashPaise !== undefined && (
        <CashResultBanner
          expectedCashPaise={openingCashPaise + sumCashFlow(totals)}
          countedCashPaise={countedCashPaise}
        />
      )}
      <Button
        label={t('save')}
        isLoading={save.isPending || isPeriodStale}
        onPress={handleSubmit((fields) => save.run({ ...fields, id, firstStartedAt: startedAt }))}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <Row gap="sm" align="flex-start">
        <FormTextField
          flex={1}
          control={control}
          name="openingCashPaise"
          label={t('openingCash')}
          hint={previousClose ? t('previousCountHint', { countedCashPaise: previousCountPaise }) : t('openingHint')}
          kind="rupees"
        />
        <FormTextField
          flex={1}
          control={control}
          name="countedCashPaise"
          label={t('countedCash')}
          hint={t('countedHint')}
          kind="rupees"
          isLast
        />
      </Row>
      <CashCard openingCashPaise={openingCashPaise} totals={totals} />
      {!previousClose && (
        <SwitchRow
          label={t('includeEarlierDays')}
          description={t('includeEarlierDaysHint')}
          value={includesEarlierDays}
          onChange={onIncludesEarlierDaysChange}
        />
      )}
      <FormTextField control={control} name="note" label={t('note')} kind="paragraph" />
      <TotalsSections totals={totals} />
      {confirmationSheet}
    </FormScreen>
  );
}
