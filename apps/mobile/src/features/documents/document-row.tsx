import type { DocumentSummary } from '@pos/database';
import { formatDayAndMonth, formatTime } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { IconTile, ListRow, MoneyText, Row, StatusBadge } from '../../ui';
import { UnsyncedDocumentIcon } from '../sync';
import { DOCUMENT_ICONS, getDisplayStatus, STATUS_TONES } from './document-display';

function useSubtitle({ type, number, status, outstandingPaise, dueDate, createdAt }: DocumentSummary): string {
  const { t } = useTranslation('documents');
  const language = useLanguage();
  if (status === 'partPaid') return `${number} · ${t('amountDue', { outstandingPaise })}`;
  if (outstandingPaise > 0) return `${number} · ${t('dueOn', { dateText: formatDayAndMonth(dueDate, language) })}`;
  return type === 'invoice' ? `${number} · ${formatTime(createdAt)}` : `${number} · ${t(`types.${type}`)}`;
}

export function DocumentRow({ summary, onPress }: { summary: DocumentSummary; onPress: () => void }) {
  const { t } = useTranslation(['documents', 'common']);
  const status = getDisplayStatus(summary, useToday());
  return (
    <ListRow
      leading={
        <IconTile icon={DOCUMENT_ICONS[summary.type]} tone={summary.type === 'invoice' ? 'primary' : 'neutral'} />
      }
      title={summary.partyName ?? t('common:walkInCustomer')}
      subtitle={useSubtitle(summary)}
      trailing={
        <>
          <MoneyText amountPaise={summary.totalPaise} color={summary.isCancelled ? 'onSurfaceVariant' : 'onSurface'} />
          <Row gap="xs">
            <UnsyncedDocumentIcon documentId={summary.id} />
            <StatusBadge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
          </Row>
        </>
      }
      onPress={onPress}
    />
  );
}
