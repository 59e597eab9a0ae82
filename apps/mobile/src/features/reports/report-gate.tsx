import { updateSummaries } from '@pos/database';
import type { Permission } from '@pos/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext } from '../../data';
import { AppBar, Column, EmptyState, ProgressBar, QueryScreen, Screen } from '../../ui';
import { PermissionGate } from '../lock';

interface ReportGateProps {
  title: string;
  /** Needed in addition to `viewReports`. */
  permission?: Permission;
  children: ReactNode;
}

function SummaryGate({ title, children }: ReportGateProps) {
  const { t } = useTranslation('reports');
  const { database } = useDeviceContext();
  const [fraction, setFraction] = useState<number | null>(null);
  const query = useDatabaseQuery(['reports', 'summaries'], async () => {
    await updateSummaries(database, setFraction);
    return null;
  });

  if (!query.isPending || fraction === null)
    return (
      <QueryScreen title={title} query={query}>
        {() => children}
      </QueryScreen>
    );
  return (
    <Screen header={<AppBar title={title} />}>
      <EmptyState icon={ChartColumn} title={t('preparing')} message={t('preparingHint')}>
        <Column style={{ alignSelf: 'stretch' }}>
          <ProgressBar fraction={fraction} label={t('preparing')} />
        </Column>
      </EmptyState>
    </Screen>
  );
}

/** Wraps every report screen: it checks the permissions, then shows progress while many new bills are summed. */
export function ReportGate({ title, permission = 'viewReports', children }: ReportGateProps) {
  return (
    <PermissionGate permission="viewReports" screenTitle={title}>
      <PermissionGate permission={permission} screenTitle={title}>
        <SummaryGate title={title}>{children}</SummaryGate>
      </PermissionGate>
    </PermissionGate>
  );
}
