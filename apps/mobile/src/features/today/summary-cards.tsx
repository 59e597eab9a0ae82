import type { TodayFigures } from '@pos/database';
import { formatRupees } from '@pos/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FittedText,
  Icon,
  Row,
  Text,
  Touchable,
  useIsNarrowScreen,
  type ColorName,
  type IconComponent,
} from '../../ui';

interface SummaryCardProps {
  icon: IconComponent;
  color: ColorName;
  title: string;
  valueText: string;
  caption: string;
  onPress: () => void;
}

function SummaryCard({ icon, color, title, valueText, caption, onPress }: SummaryCardProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Touchable onPress={onPress} style={{ flex: 1 }}>
      <Card flex={1} padding="md" gap="xs">
        <Row gap="xs" style={{ flexGrow: 1 }}>
          <Icon icon={icon} size={18} color={color} />
          <Text variant="label" color={color} style={{ flex: 1 }}>
            {title}
          </Text>
          {!isNarrowScreen && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
        </Row>
        <FittedText variant="titleLarge">{valueText}</FittedText>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

export function SummaryCards({ figures }: { figures: TodayFigures }) {
  const { t } = useTranslation(['today', 'common']);
  return (
    <Row gap="sm" align="stretch">
      <SummaryCard
        icon={CalendarClock}
        color="primary"
        title={t('dueToday')}
        valueText={formatRupees(figures.dueTodayPaise)}
        caption={t('dueCustomers', { count: figures.dueCustomerCount })}
        onPress={() => router.navigate('/collect')}
      />
      <SummaryCard
        icon={TriangleAlert}
        color="warning"
        title={t('lowStock')}
        valueText={t('common:itemCount', { count: figures.lowStockCount })}
        caption={t('outOfStock', { count: figures.outOfStockCount })}
        onPress={() => router.navigate('/products?stock=low')}
      />
    </Row>
  );
}
