import { formatCount, formatRupees, sumBy } from '@pos/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLicense } from '../../data';
import {
  Column,
  Divider,
  HeaderFigure,
  Icon,
  Row,
  SPACING,
  Touchable,
  useHasLargeText,
  type HeaderFigureProps,
} from '../../ui';
import { ClockWarning, LicenseWarning } from '../license';
import { useHomeFigures } from './use-home-figures';

// Average character widths, and the width of the paddings, dividers and chevron, in dp.
const LABEL_CHARACTER_WIDTH = 6.2;
const VALUE_CHARACTER_WIDTH = 9.4;
const DECORATION_WIDTH = 76;

function estimateWidth({ label, valueText = '' }: HeaderFigureProps): number {
  return Math.max(label.length * LABEL_CHARACTER_WIDTH, valueText.length * VALUE_CHARACTER_WIDTH);
}

function useFigures(): HeaderFigureProps[] {
  const { t } = useTranslation(['today', 'license', 'common']);
  const { data } = useHomeFigures();
  const { status, remainingDayCount } = useLicense();
  return [
    { label: t('salesToday'), valueText: data && formatRupees(data.salesPaise) },
    { label: t('dueToday'), valueText: data && formatRupees(data.dueTodayPaise) },
    { label: t('lowStock'), valueText: data && formatCount(data.lowStockCount) },
    {
      label: t(`license:statuses.${status}`),
      valueText: status === 'expired' ? t('license:ended') : t('common:dayCount', { count: remainingDayCount }),
    },
  ];
}

/** Home's four figures. They take two rows when one would overflow. */
export function DailySummaryBar() {
  const { t } = useTranslation('today');
  const figures = useFigures();
  const hasLargeText = useHasLargeText();
  const fitsOneRow = sumBy(figures, estimateWidth) + DECORATION_WIDTH <= useSafeAreaFrame().width && !hasLargeText;
  return (
    <>
      <Touchable accessibilityHint={t('openHint')} feedback="fade" onPress={() => router.navigate('/today')}>
        <Row gap="xs" paddingY="sm" style={{ minHeight: 60, paddingLeft: SPACING.lg, paddingRight: SPACING.sm }}>
          <Row
            flex={1}
            justify="space-between"
            style={{ flexWrap: fitsOneRow ? 'nowrap' : 'wrap', rowGap: SPACING.xs }}
          >
            {figures.map((figure, index) => (
              <Fragment key={index}>
                {fitsOneRow && index > 0 && <Divider isVertical inset="xs" color="headerVariant" />}
                <Column style={!fitsOneRow && { width: '50%' }}>
                  <HeaderFigure {...figure} />
                </Column>
              </Fragment>
            ))}
          </Row>
          <Icon icon={ChevronRight} color="onHeader" />
        </Row>
      </Touchable>
      <ClockWarning />
      <LicenseWarning />
    </>
  );
}
