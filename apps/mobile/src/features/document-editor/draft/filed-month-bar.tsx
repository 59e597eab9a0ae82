import { getDraftDates, isBillType, isMonthFiled, type BusinessDate } from '@pos/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useShop, useToday } from '../../../data';
import { ActionBar, Banner, Button } from '../../../ui';
import { useStartDocument } from '../../documents';
import type { DraftEditor } from './use-draft';

/** Returns the date that keeps the draft from being finalized: its original's, else its own. */
export function useFiledDate({ draft, resolved }: DraftEditor): BusinessDate | undefined {
  const shop = useShop();
  const dates = [getDraftDates(draft, useToday()).date];
  if (draft.replacesDocumentId !== null && resolved.copiedDocument) dates.unshift(resolved.copiedDocument.date);
  return isBillType(draft.type) ? dates.find((date) => isMonthFiled(shop, date)) : undefined;
}

/** Replaces Finalise with the ways to record the change in an open month. */
export function FiledMonthBar({ editor, filedDate }: { editor: DraftEditor; filedDate: BusinessDate }) {
  const { t } = useTranslation(['documentEditor', 'documents']);
  const shop = useShop();
  const today = useToday();
  const startDocument = useStartDocument();
  const { draft, resolved, changeDraft } = editor;
  const billType = draft.type === 'invoice' ? 'invoice' : 'purchase';
  const original = draft.replacesDocumentId === null ? null : resolved.copiedDocument;
  const isOriginalFiled = original && isMonthFiled(shop, original.date);

  function startNote() {
    const type = billType === 'invoice' ? 'creditNote' : 'purchaseReturn';
    startDocument({ type, billId: original?.id, searchText: resolved.party?.name });
  }

  function setDateToToday() {
    changeDraft({
      date: null,
      dueDate: draft.dueDate !== null && draft.dueDate >= today ? draft.dueDate : null,
      supplierBillDate: draft.supplierBillDate ?? filedDate,
    });
  }

  return (
    <ActionBar isStacked>
      <Banner tone="warning" icon={LockKeyhole} message={t('filedMonth.message', { date: filedDate })} />
      <Button
        variant={isOriginalFiled ? 'filled' : 'text'}
        label={t(`documents:cancel.makeNote.${billType}`)}
        onPress={startNote}
      />
      {!isOriginalFiled && <Button label={t('filedMonth.useToday')} onPress={setDateToToday} />}
    </ActionBar>
  );
}
