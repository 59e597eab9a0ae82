import { businessDateSchema, getPeriod } from '@pos/domain';
import { REPORT_LABELS } from '@pos/formats';
import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useShop } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Button,
  Card,
  ProgressBar,
  QueryContent,
  Screen,
  ScrollContent,
  SectionTitle,
  SkeletonCards,
  ValueRow,
} from '../../../ui';
import { ReportGate, useShareFile } from '../../reports';
import { FILING_UNITS, PeriodPicker, useDefaultPeriod } from '../period-picker';
import { useFilingProblems } from '../use-filing-problems';
import { ProblemList } from './problem-list';
import { useAccountantZip } from './use-accountant-zip';

const periodSchema = z.object({ unit: z.enum(FILING_UNITS), date: businessDateSchema });

function AccountantForm() {
  const { t } = useTranslation('gstReturns', { keyPrefix: 'accountant' });
  const { titles } = REPORT_LABELS[useLanguage()];
  const { registration, gstin } = useShop();
  const defaultPeriod = useDefaultPeriod(registration === 'composition' ? 'quarter' : 'month');
  const [period, setPeriod] = useState(periodSchema.safeParse(useLocalSearchParams()).data ?? defaultPeriod);
  const range = getPeriod(period.date, period.unit);
  const problemsQuery = useFilingProblems(range);
  const { file, reportNames, hasReturns, fraction } = useAccountantZip(period);
  const shareFile = useShareFile();

  const footer = (
    <ActionBar isStacked>
      {shareFile.isPending && <ProgressBar fraction={fraction} label={t('progress')} />}
      <Button
        icon={Send}
        label={t(problemsQuery.data?.length ? 'sendAnyway' : 'send')}
        isDisabled={!problemsQuery.isSuccess}
        isLoading={shareFile.isPending}
        onPress={() => shareFile.run(file)}
      />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('title')} />} background="background" footer={footer}>
      <PeriodPicker units={FILING_UNITS} value={period} onChange={setPeriod} />
      <QueryContent query={problemsQuery} skeleton={<SkeletonCards heights={[80, 300]} />}>
        {(problems) => (
          <ScrollContent>
            <SectionTitle title={t('checks')} />
            <ProblemList problems={problems} range={range} />
            <SectionTitle title={t('contents')} />
            <Card padding="lg" gap="sm">
              {hasReturns && <ValueRow label={t('gstFiles')} valueText={gstin ? 'JSON, Excel, PDF' : 'Excel, PDF'} />}
              {reportNames.map((name) => (
                <ValueRow key={name} label={titles[name]} valueText="CSV" />
              ))}
            </Card>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

export function AccountantScreen() {
  const { t } = useTranslation('gstReturns');
  return (
    <ReportGate title={t('accountant.title')}>
      <AccountantForm />
    </ReportGate>
  );
}
