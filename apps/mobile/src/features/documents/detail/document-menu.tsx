import { startCorrection } from '@pos/database';
import {
  affectsBalance,
  isBillType,
  isMonthFiled,
  type BusinessDocument,
  type DocumentType,
  type NoteType,
} from '@pos/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useCommand, useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Column, IconButton, OptionSheet, SPACING, type Option } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { DOCUMENT_ICONS } from '../document-display';
import { useStartDocument } from '../use-start-document';
import { CancelDocumentSheet } from './cancel-document-sheet';
import { FiledMonthSheet } from './filed-month-sheet';

const NOTE_TYPES_BY_BILL_TYPE: Partial<Record<DocumentType, NoteType[]>> = {
  invoice: ['return', 'creditNote'],
  purchase: ['purchaseReturn'],
};

export function DocumentMenu({ document }: { document: BusinessDocument }) {
  const { t } = useTranslation('documents');
  const startDocument = useStartDocument();
  const guardLicense = useLicenseGuard();
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();
  const filedMonthSheet = useDisclosure();
  const { id, type, number } = document;
  const isFiled = isMonthFiled(useShop(), document.date) && affectsBalance(document);
  const correction = useCommand(startCorrection, { onSuccess: (draft) => router.push(`/draft/${draft.id}`) });
  const correctBill = () => guardLicense(() => correction.run(id));

  const options: (Option<() => void> | false)[] = [
    { icon: ReceiptText, label: t('detail.receipt'), value: () => router.push(`/receipt/${id}`) },
    ...(NOTE_TYPES_BY_BILL_TYPE[type] ?? []).map((noteType) => ({
      icon: DOCUMENT_ICONS[noteType],
      label: t(`types.${noteType}`),
      value: () => startDocument({ type: noteType, billId: id }),
    })),
    isBillType(type) && {
      icon: PencilLine,
      label: t('detail.correct'),
      description: t('detail.correctHint'),
      value: isFiled ? filedMonthSheet.open : correctBill,
    },
    { icon: Ban, label: t('cancel.action', { number }), value: isFiled ? filedMonthSheet.open : cancelSheet.open },
  ];
  return (
    <>
      <Column style={{ marginHorizontal: -SPACING.sm }}>
        <IconButton icon={EllipsisVertical} label={t('detail.moreActions')} onPress={menu.open} />
      </Column>
      {menu.isOpen && (
        <OptionSheet
          title={number}
          options={options.filter((option) => option !== false)}
          onSelect={(runAction) => runAction()}
          onClose={menu.close}
        />
      )}
      {cancelSheet.isOpen && <CancelDocumentSheet document={document} onClose={cancelSheet.close} />}
      {filedMonthSheet.isOpen && <FiledMonthSheet document={document} onClose={filedMonthSheet.close} />}
    </>
  );
}
