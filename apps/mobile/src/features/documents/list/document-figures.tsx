import { sumCustomerDues, sumDocumentTotals } from '@pos/database';
import { formatRupees, type DateRange } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useToday } from '../../../data';
import { Column, Divider, HeaderFigure, Row, SPACING } from '../../../ui';
import { getPresetRange } from '../../date-range';

/** `range` is null for this week. */
export function DocumentFigures({ range }: { range: DateRange | null }) {
  const { t } = useTranslation('documents');
  const today = useToday();
  const { data } = useDatabaseQuery(
    ['documents', 'figures', range, today],
    async (executor) => ({
      billedText: formatRupees(
        await sumDocumentTotals(executor, 'invoice', range ?? getPresetRange('thisWeek', today)),
      ),
      overdueText: formatRupees(await sumCustomerDues(executor, '<', today)),
    }),
    { keepsPreviousData: true },
  );
  return (
    <Row paddingX="lg" style={{ paddingBottom: SPACING.md, columnGap: SPACING.lg, flexWrap: 'wrap' }}>
      <Column style={{ flexGrow: 1 }}>
        <HeaderFigure
          variant="titleLarge"
          label={t(range ? 'billedInRange' : 'billedThisWeek')}
          valueText={data?.billedText}
        />
      </Column>
      <Divider isVertical color="headerVariant" />
      <Column style={{ flexGrow: 1 }}>
        <HeaderFigure variant="titleLarge" label={t('statuses.overdue')} valueText={data?.overdueText} />
      </Column>
    </Row>
  );
}
