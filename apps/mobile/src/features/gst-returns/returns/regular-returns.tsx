import { loadGstReturnData } from '@pos/database';
import { getPeriod, type GstReturnData } from '@pos/domain';
import { GST_FORMS } from '@pos/formats';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext, usePermission } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  OptionSheet,
  QueryContent,
  Screen,
  ScrollContent,
  SkeletonCards,
} from '../../../ui';
import { useShareFile } from '../../reports';
import { PeriodPicker, useDefaultPeriod, type FilingPeriod } from '../period-picker';
import { useFilingProblems } from '../use-filing-problems';
import { useReturnFiles } from '../use-return-files';
import { FormCard, PayableCard } from './return-cards';

const FILE_ICONS = { json: FileBraces, xlsx: FileSpreadsheet, pdf: FileDown };

function hasDocuments({ numberRuns, purchases }: GstReturnData): boolean {
  return numberRuns.length > 0 || purchases.totalPaise !== 0;
}

function ProblemBanner({ period }: { period: FilingPeriod }) {
  const { t } = useTranslation('gstReturns');
  const count = useFilingProblems(getPeriod(period.date, period.unit)).data?.length;
  if (!count) return null;
  const openProblems = () => router.navigate({ pathname: '/reports/accountant', params: { ...period } });
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('problemCount', { count })}
      trailing={<Button variant="text" label={t('review')} onPress={openProblems} />}
    />
  );
}

function ReturnDetails({ data, period }: { data: GstReturnData; period: FilingPeriod }) {
  const { t } = useTranslation('gstReturns');
  const canMarkFiled = usePermission('administerShop');
  if (!hasDocuments(data)) return <EmptyState icon={Landmark} title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <ScrollContent>
      <ProblemBanner period={period} />
      <PayableCard data={data} />
      {GST_FORMS.map((form) => (
        <FormCard key={form} form={form} data={data} />
      ))}
      {canMarkFiled && (
        <Card>
          <ListRow
            icon={CalendarCheck}
            title={t('markFiled')}
            hasChevron
            onPress={() => router.navigate('/settings/filed-months')}
          />
        </Card>
      )}
    </ScrollContent>
  );
}

function ExportBar({ data }: { data: GstReturnData }) {
  const { t } = useTranslation('gstReturns');
  const sheet = useDisclosure();
  const shareFile = useShareFile();
  const options = useReturnFiles()(data).map((file) => ({
    value: file,
    icon: FILE_ICONS[file.extension],
    label: t(`files.${file.extension}.title`),
    description: t(`files.${file.extension}.hint`),
  }));
  return (
    <>
      <ActionBar>
        <Button flex={1} icon={FileDown} label={t('export')} isLoading={shareFile.isPending} onPress={sheet.open} />
      </ActionBar>
      {sheet.isOpen && (
        <OptionSheet title={t('export')} options={options} onSelect={shareFile.run} onClose={sheet.close} />
      )}
    </>
  );
}

export function RegularReturns() {
  const { t } = useTranslation('gstReturns');
  const { database } = useDeviceContext();
  const [period, setPeriod] = useState(useDefaultPeriod('month'));
  const range = getPeriod(period.date, period.unit);
  const query = useDatabaseQuery(['reports', 'gstReturn', range], () => loadGstReturnData(database, range));
  const footer = query.isSuccess && hasDocuments(query.data) && <ExportBar data={query.data} />;
  return (
    <Screen header={<AppBar title={t('title')} />} background="background" footer={footer}>
      <PeriodPicker units={['month', 'quarter']} value={period} onChange={setPeriod} />
      <QueryContent query={query} skeleton={<SkeletonCards heights={[184, 176]} />}>
        {(data) => <ReturnDetails data={data} period={period} />}
      </QueryContent>
    </Screen>
  );
}
