import type { Activity, ActivityKind } from '@pos/database';
import { formatRupees, formatTime, type Language } from '@pos/domain';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import Boxes from 'lucide-react-native/icons/boxes';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Column, IconTile, Row, Text, Touchable, type IconComponent, type Tone } from '../../ui';
import { getFirstName, useStaffName } from '../lock';
import { formatStockDelta } from '../stock';

export const KIND_DISPLAY: Record<ActivityKind, { icon: IconComponent; tone: Tone }> = {
  cancellation: { icon: Ban, tone: 'error' },
  priceOverride: { icon: IndianRupee, tone: 'warning' },
  discount: { icon: BadgePercent, tone: 'warning' },
  return: { icon: Undo2, tone: 'primary' },
  credit: { icon: HandCoins, tone: 'warning' },
  stockAdjustment: { icon: Boxes, tone: 'primary' },
  audit: { icon: Pencil, tone: 'neutral' },
};

/** "₹40 → ₹45". An absent amount is left out. */
function formatAmounts(...amountsPaise: (number | null | undefined)[]): string {
  return amountsPaise
    .flatMap((amountPaise) => amountPaise ?? [])
    .map(formatRupees)
    .join(' → ');
}

function formatValue({ stockChange, amountPaise }: Activity, language: Language): string {
  if (!stockChange) return formatAmounts(amountPaise);
  return formatStockDelta(stockChange.stockDeltaMilli, stockChange.unit, language);
}

export function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation(['activityLog', 'stock']);
  const language = useLanguage();
  const getStaffName = useStaffName();
  const { action, subject, documentId, note, previousPaise, stockChange, overriddenLines = [], approverIds } = activity;
  const joinParts = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

  const detailText = joinParts([
    ...overriddenLines.map((line) => `${line.name} ${formatAmounts(line.listPricePaise, line.unitPricePaise)}`),
    typeof previousPaise === 'number' && t('previousAmount', { previousPaise }),
    stockChange && t(`stock:kinds.${stockChange.reason}`),
    note,
  ]);
  const approverNames = approverIds.map((approverId) => getFirstName(getStaffName(approverId)));
  const authorText = joinParts([
    getStaffName(activity.staffId),
    approverNames.length > 0 && t('approvedBy', { names: approverNames.join(', ') }),
    formatTime(activity.createdAt),
  ]);

  const content = (
    <Row accessible={!documentId} align="flex-start" gap="md" paddingX="lg" paddingY="md">
      <IconTile {...KIND_DISPLAY[activity.kind]} />
      <Column flex={1} gap="xxs">
        <Row align="flex-start" gap="sm">
          <Text variant="bodyStrong" numberOfLines={3} style={{ flex: 1 }}>
            {joinParts([t(`actions.${action}`), subject])}
          </Text>
          <Text variant="bodyStrong" isNumeric>
            {formatValue(activity, language)}
          </Text>
        </Row>
        {detailText !== '' && (
          <Text variant="bodySmall" numberOfLines={4}>
            {detailText}
          </Text>
        )}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {authorText}
        </Text>
      </Column>
    </Row>
  );
  if (!documentId) return content;
  return (
    <Touchable feedback="fade" onPress={() => router.navigate(`/document/${documentId}`)}>
      {content}
    </Touchable>
  );
}
