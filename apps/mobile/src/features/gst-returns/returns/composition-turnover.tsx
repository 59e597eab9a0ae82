import { formatPeriod, formatRupees, getPeriod } from '@pos/domain';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, AppBar, Button, QueryContent, Screen, ScrollContent, SkeletonCards, ValueRow } from '../../../ui';
import { useReportFiles, useReportOverview, useReportRequest, useShareFile } from '../../reports';
import { PeriodPicker, useDefaultPeriod } from '../period-picker';
import { FigureCard } from './return-cards';

export function CompositionTurnover() {
  const { t } = useTranslation(['gstReturns', 'reports']);
  const [period, setPeriod] = useState(useDefaultPeriod('quarter'));
  const request = useReportRequest({ name: 'sales', range: getPeriod(period.date, period.unit) });
  const query = useReportOverview(request);
  const { pdf } = useReportFiles()(request);
  const shareFile = useShareFile();
  const footer = (
    <ActionBar>
      <Button
        flex={1}
        icon={FileDown}
        label={t('reports:exportPdf')}
        isLoading={shareFile.isPending}
        onPress={() => shareFile.run(pdf)}
      />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('title')} />} background="background" footer={footer}>
      <PeriodPicker units={['quarter']} value={period} onChange={setPeriod} />
      <QueryContent query={query} skeleton={<SkeletonCards heights={[232]} />}>
        {({ totals, chart }) => (
          <ScrollContent>
            <FigureCard
              label={t('composition.turnover')}
              amountPaise={totals.netSalesPaise ?? 0}
              hint={t('composition.hint')}
            >
              {chart?.bars.map(({ range, amountPaise }) => (
                <ValueRow
                  key={range.startDate}
                  label={formatPeriod(range, request.language)}
                  valueText={formatRupees(amountPaise)}
                />
              ))}
            </FigureCard>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
