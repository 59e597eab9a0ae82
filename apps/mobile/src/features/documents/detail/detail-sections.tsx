import type { DescribedEntry, DocumentSummary } from '@pos/database';
import { formatDate, formatPhone, formatState, formatTime, getBusinessDate, type BusinessDocument } from '@pos/domain';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useStaffList } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Avatar, Column, IconTile, ListRow, MoneyText, SectionHeader } from '../../../ui';
import { DetailText, PAYMENT_MODE_ICONS, PaymentDetailSheet, useEntryTitle } from '../../payments';
import { DocumentRow } from '../document-row';

export function PartySection({ party }: Pick<BusinessDocument, 'party'>) {
  const { t } = useTranslation();
  if (!party) return <ListRow leading={<IconTile icon={User} tone="neutral" />} title={t('walkInCustomer')} />;
  return (
    <ListRow
      leading={<Avatar name={party.name} />}
      title={party.name}
      subtitle={party.gstin ? `GSTIN ${party.gstin}` : party.phone && formatPhone(party.phone)}
      hasChevron
      onPress={() => router.push(`/party/${party.id}`)}
    />
  );
}

function PaymentRow({ entry }: { entry: DescribedEntry }) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={
          entry.mode && (
            <IconTile icon={PAYMENT_MODE_ICONS[entry.mode]} tone={entry.kind === 'refund' ? 'warning' : 'success'} />
          )
        }
        title={useEntryTitle(entry)}
        subtitle={formatDate(entry.date, useLanguage())}
        trailing={<MoneyText amountPaise={Math.abs(entry.amountPaise)} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && <PaymentDetailSheet entry={entry} onClose={sheet.close} />}
    </>
  );
}

export function PaymentsSection({ payments }: { payments: DescribedEntry[] }) {
  const { t } = useTranslation('documents');
  if (payments.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('detail.payments')} />
      {payments.map((entry) => (
        <PaymentRow key={entry.id} entry={entry} />
      ))}
    </>
  );
}

export function LinkedSection({ summaries }: { summaries: DocumentSummary[] }) {
  const { t } = useTranslation('documents');
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('detail.linked')} />
      {summaries.map((summary) => (
        <DocumentRow key={summary.id} summary={summary} onPress={() => router.push(`/document/${summary.id}`)} />
      ))}
    </>
  );
}

export function DetailsSection({ document }: { document: BusinessDocument }) {
  const { t } = useTranslation(['documents', 'labels']);
  const language = useLanguage();
  const { supplierBill, returnReason, createdAt } = document;
  const staffName = useStaffList().find((staff) => staff.id === document.staffId)?.name;
  const timeText = `${formatDate(getBusinessDate(createdAt), language)}, ${formatTime(createdAt)}`;
  return (
    <>
      <SectionHeader title={t('detail.details')} />
      <Column gap="md" paddingX="lg" paddingY="md">
        <DetailText label={t('detail.reason')} text={returnReason && t(`reasons.${returnReason}`)} />
        <DetailText
          label={t('detail.supplierBill')}
          text={supplierBill && `${supplierBill.number} · ${formatDate(supplierBill.date, language)}`}
        />
        {!document.isIntraState && (
          <DetailText label={t('labels:placeOfSupply')} text={formatState(document.placeOfSupplyStateCode, language)} />
        )}
        <DetailText label={t('detail.deliveryAddress')} text={document.deliveryAddress} />
        <DetailText label={t('detail.vehicleNumber')} text={document.vehicleNumber} />
        <DetailText label={t('detail.notes')} text={document.notes} />
        <DetailText label={t('detail.madeBy')} text={[staffName, timeText].filter(Boolean).join(' · ')} />
      </Column>
    </>
  );
}
