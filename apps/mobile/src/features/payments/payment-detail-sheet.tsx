import { cancelPayment, type DescribedEntry } from '@pos/database';
import { formatDate } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useStaffList } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { DetailText } from './detail-text';
import { EntrySheet } from './entry-sheet';
import { useEntryTitle } from './use-entry-title';

/** Shows a payment, refund, write-off or charge. */
export function PaymentDetailSheet({ entry, onClose }: { entry: DescribedEntry; onClose: () => void }) {
  const { t } = useTranslation('payments');
  const language = useLanguage();
  const staffName = useStaffList().find((staff) => staff.id === entry.staffId)?.name;
  return (
    <EntrySheet
      entry={entry}
      title={useEntryTitle(entry)}
      subtitle={[formatDate(entry.date, language), staffName].filter(Boolean).join(' · ')}
      cancelMessage={t('cancel.message')}
      cancelEntry={cancelPayment}
      onClose={onClose}
    >
      <DetailText label={t('against')} text={entry.documentNumber} />
      <DetailText label={t('dueDate')} text={entry.dueDate && formatDate(entry.dueDate, language)} />
      <DetailText label={t('reference')} text={entry.reference} />
      <DetailText label={t('note')} text={entry.note} />
    </EntrySheet>
  );
}
