import type { PartyTotals } from '@pos/database';
import { formatRupees } from '@pos/domain';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  FittedText,
  Icon,
  Row,
  Skeleton,
  SPACING,
  Text,
  TYPOGRAPHY,
  useHasLargeText,
  type ColorName,
  type IconComponent,
} from '../../../ui';

interface TotalProps {
  label: string;
  amountPaise: number | undefined;
  icon: IconComponent;
  color: ColorName;
}

function Total({ label, amountPaise, icon, color }: TotalProps) {
  const hasLargeText = useHasLargeText();
  const amountText = amountPaise === undefined ? '' : formatRupees(amountPaise);
  return (
    <Column accessible aria-label={`${label} ${amountText}`} flex={1} gap="xxs" paddingX="lg" paddingY="md">
      <Row justify="space-between">
        <Text variant="label" color={color}>
          {label}
        </Text>
        {!hasLargeText && <Icon icon={icon} size={18} color={color} />}
      </Row>
      {amountText ? (
        <FittedText variant="titleLarge" color={color}>
          {amountText}
        </FittedText>
      ) : (
        <Skeleton width={72} height={TYPOGRAPHY.titleLarge.lineHeight} />
      )}
    </Column>
  );
}

/** `totals` is undefined while it loads. */
export function PartyTotalsCard({ totals }: { totals: PartyTotals | undefined }) {
  const { t } = useTranslation('parties');
  return (
    <Column paddingX="lg" style={{ paddingBottom: SPACING.lg }}>
      <Card>
        <Row>
          <Total label={t('youWillGet')} amountPaise={totals?.receivablePaise} icon={ArrowDownLeft} color="success" />
          <Divider isVertical inset="md" />
          <Total label={t('youWillGive')} amountPaise={totals?.payablePaise} icon={ArrowUpRight} color="error" />
        </Row>
      </Card>
    </Column>
  );
}
