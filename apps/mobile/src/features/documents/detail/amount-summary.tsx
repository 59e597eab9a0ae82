import type { DocumentDetail } from '@pos/database';
import { countDaysBetween, formatDayAndMonth, formatRupees } from '@pos/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { Banner, Column, FittedText, ProgressBar, Row, StatusBadge, Text } from '../../../ui';
import { getDisplayStatus, STATUS_TONES } from '../document-display';
import { UpiQrButton } from './payment-buttons';

/** What is due, or the total when nothing is, with the document's status. */
export function AmountSummary({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'labels']);
  const language = useLanguage();
  const today = useToday();
  const { summary, cancellation } = detail;
  const { outstandingPaise, totalPaise, dueDate } = summary;
  const status = getDisplayStatus(summary, today);
  const isDue = outstandingPaise > 0;
  const label = t(isDue ? 'detail.balanceDue' : 'labels:totals.total');
  const amountText = formatRupees(isDue ? outstandingPaise : totalPaise);
  const settledPaise = totalPaise - outstandingPaise;
  const settledText = t('detail.settledOfTotal', { settledPaise, totalPaise });
  const statusText =
    status === 'overdue'
      ? t('detail.overdueDays', { count: countDaysBetween(dueDate, today) })
      : t(`statuses.${status}`);
  return (
    <Column gap="sm" paddingX="lg" paddingY="md">
      <Column>
        <Row aria-hidden justify="space-between" gap="sm">
          <Text color="onSurfaceVariant">{label}</Text>
          <StatusBadge label={statusText} tone={STATUS_TONES[status]} icon={status === 'overdue' ? Clock : undefined} />
        </Row>
        <Row gap="sm">
          <Column accessible aria-label={`${label} ${amountText}, ${statusText}`} flex={1}>
            <FittedText variant="display" color={summary.isCancelled ? 'onSurfaceVariant' : 'onSurface'}>
              {amountText}
            </FittedText>
          </Column>
          {isDue && <UpiQrButton detail={detail} />}
        </Row>
      </Column>
      {isDue && (
        <>
          <ProgressBar label={settledText} fraction={settledPaise / totalPaise} color="success" />
          <Row justify="space-between" gap="sm">
            <Text variant="bodySmall" weight="500" color={settledPaise > 0 ? 'success' : 'onSurfaceVariant'}>
              {settledText}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('detail.due', { dateText: formatDayAndMonth(dueDate, language) })}
            </Text>
          </Row>
        </>
      )}
      {cancellation && (
        <Banner
          tone="neutral"
          icon={Ban}
          title={t('detail.cancelledOn', { date: cancellation.date })}
          message={cancellation.reason}
        />
      )}
    </Column>
  );
}
