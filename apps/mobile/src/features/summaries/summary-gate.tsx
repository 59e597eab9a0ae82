import { updateSummaries } from '@pos/database';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext } from '../../data';
import { AppBar, Column, EmptyState, ProgressBar, QueryScreen, Screen, SkeletonList, type ScreenProps } from '../../ui';

interface SummaryGateProps extends Pick<ScreenProps, 'headerColor' | 'background'> {
  title: string;
  children: ReactNode;
}

/** Renders `children` once the summaries include every bill. The other props match the screen that follows. */
export function SummaryGate({ title, children, ...screenProps }: SummaryGateProps) {
  const { t } = useTranslation('summaries');
  const { database } = useDeviceContext();
  const [fraction, setFraction] = useState<number | null>(null);
  const query = useDatabaseQuery(['reports', 'summaries'], async () => {
    await updateSummaries(database, setFraction);
    return null;
  });

  if (!query.isPending || fraction === null)
    return (
      <QueryScreen title={title} query={query} skeleton={<SkeletonList />} {...screenProps}>
        {() => children}
      </QueryScreen>
    );
  return (
    <Screen header={<AppBar title={title} />} {...screenProps}>
      <EmptyState icon={ChartColumn} title={t('title')} message={t('message')}>
        <Column style={{ alignSelf: 'stretch' }}>
          <ProgressBar fraction={fraction} label={t('title')} />
        </Column>
      </EmptyState>
    </Screen>
  );
}
