import { findRepeatedPurchase } from '@pos/database';
import { getDraftDates } from '@pos/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useToday } from '../../../data';
import { Banner, DateField, Row } from '../../../ui';
import { DraftTextField } from './draft-text-field';
import type { DraftEditor } from './use-draft';

export function SupplierBillFields({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const today = useToday();
  const { draft, changeDraft } = editor;
  const { data: repeatedPurchase } = useDatabaseQuery(
    ['documents', 'repeatedPurchase', draft.id, draft.partyId, draft.supplierBillNumber],
    (executor) => findRepeatedPurchase(executor, draft),
  );
  return (
    <>
      <Row gap="sm" align="flex-start">
        <DraftTextField
          editor={editor}
          name="supplierBillNumber"
          label={t('supplierBillNumber')}
          kind="code"
          isLast
          flex={1}
        />
        {draft.supplierBillNumber.trim() !== '' && (
          <DateField
            flex={1}
            label={t('supplierBillDate')}
            value={draft.supplierBillDate ?? getDraftDates(draft, today).date}
            maxDate={today}
            onChange={(supplierBillDate) => changeDraft({ supplierBillDate })}
          />
        )}
      </Row>
      {repeatedPurchase && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('repeatedBill', { number: repeatedPurchase.number, date: repeatedPurchase.date })}
        />
      )}
    </>
  );
}
