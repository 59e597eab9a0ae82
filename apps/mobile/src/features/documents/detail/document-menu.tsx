import { startCorrection, type DocumentDetail } from '@pos/database';
import {
  affectsBalance,
  getNotePermission,
  hasPermission,
  isBillType,
  isMonthFiled,
  type DocumentType,
  type NoteType,
} from '@pos/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useCommand, useCurrentStaff, useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { IconButton, MenuSheet } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { DOCUMENT_ICONS } from '../document-display';
import { useStartDocument } from '../use-start-document';
import { ActiveNoteSheet } from './active-note-sheet';
import { CancelDocumentSheet } from './cancel-document-sheet';
import { FiledMonthSheet } from './filed-month-sheet';

const NOTE_TYPES_BY_BILL_TYPE: Partial<Record<DocumentType, NoteType[]>> = {
  invoice: ['return', 'creditNote'],
  purchase: ['purchaseReturn'],
};

export function DocumentMenu({ detail: { document, linkedDocuments } }: { detail: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const staff = useCurrentStaff();
  const startDocument = useStartDocument();
  const guardLicense = useLicenseGuard();
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();
  const refusalSheet = useDisclosure();
  const { id, type, number } = document;
  const isFiled = isMonthFiled(useShop(), document.date) && affectsBalance(document);
  const activeNote = linkedDocuments.find((summary) => summary.citedDocumentId === id && !summary.isCancelled);
  const isChangeRefused = isFiled || activeNote !== undefined;
  const canCancel = hasPermission(staff, 'cancelRecords');

  const correction = useCommand(startCorrection, { onSuccess: (draft) => router.push(`/draft/${draft.id}`) });
  const correctBill = () => guardLicense(() => correction.run(id));

  const items = [
    { icon: ReceiptText, label: t('detail.receipt'), onPress: () => router.push(`/receipt/${id}`) },
    ...(NOTE_TYPES_BY_BILL_TYPE[type] ?? []).map((noteType) => ({
      icon: DOCUMENT_ICONS[noteType],
      label: t(`types.${noteType}`),
      isLocked: !hasPermission(staff, getNotePermission(noteType)),
      onPress: () => startDocument({ type: noteType, billId: id }),
    })),
    isBillType(type) && {
      icon: PencilLine,
      label: t('detail.correct'),
      description: t('detail.correctHint'),
      isLocked: !canCancel,
      onPress: isChangeRefused ? refusalSheet.open : correctBill,
    },
    {
      icon: Ban,
      label: t('cancel.action', { number }),
      isLocked: !canCancel,
      onPress: isChangeRefused ? refusalSheet.open : cancelSheet.open,
    },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('detail.moreActions')} onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={number} items={items} onClose={menu.close} />}
      {cancelSheet.isOpen && <CancelDocumentSheet document={document} onClose={cancelSheet.close} />}
      {refusalSheet.isOpen && isFiled && <FiledMonthSheet document={document} onClose={refusalSheet.close} />}
      {refusalSheet.isOpen && !isFiled && activeNote && (
        <ActiveNoteSheet note={activeNote} onClose={refusalSheet.close} />
      )}
    </>
  );
}
