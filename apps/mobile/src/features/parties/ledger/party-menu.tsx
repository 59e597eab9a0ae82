import { setPartyArchived, type Account } from '@pos/database';
import type { PaymentKind } from '@pos/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCommand, usePermission } from '../../../data';
import { navigateBack } from '../../../lib/navigate-back';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ConfirmationSheet, IconButton, MenuSheet, useSnackbar } from '../../../ui';
import { useLicenseGuard } from '../../license';

export function PartyMenu({ account, onRecord }: { account: Account; onRecord: (kind: PaymentKind) => void }) {
  const { t } = useTranslation(['parties', 'payments']);
  const { showSuccess } = useSnackbar();
  const guardLicense = useLicenseGuard();
  const isLocked = !usePermission('manageParties');
  const menu = useDisclosure();
  const archiveSheet = useDisclosure();
  const { id, type, name, balancePaise, archived } = account;
  const restore = useCommand(setPartyArchived, { onSuccess: () => showSuccess(t('archive.restored', { name })) });
  const archive = useCommand(setPartyArchived, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('archive.archived', { name }));
      navigateBack();
    },
  });

  function startBill() {
    const params = { type: type === 'customer' ? 'invoice' : 'purchase', partyId: id };
    guardLicense(() => router.push({ pathname: '/document/new', params }));
  }

  const items = [
    !archived && { icon: ReceiptText, label: t(`ledger.newBill.${type}`), onPress: startBill },
    balancePaise < 0 && { icon: Undo2, label: t(`payments:titles.${type}.refund`), onPress: () => onRecord('refund') },
    balancePaise > 0 && {
      icon: Eraser,
      label: t(`payments:titles.${type}.writeOff`),
      onPress: () => onRecord('writeOff'),
    },
    !archived && { icon: Pencil, label: t('editor.title'), isLocked, onPress: () => router.push(`/party/edit/${id}`) },
    !archived && { icon: Archive, label: t('archive.action'), onPress: archiveSheet.open },
    archived && {
      icon: ArchiveRestore,
      label: t('archive.restore'),
      onPress: () => restore.run({ id, archived: false }),
    },
  ];
  return (
    <>
      <IconButton icon={EllipsisVertical} color="onHeader" label={t('ledger.moreActions')} onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={name} items={items} onClose={menu.close} />}
      {archiveSheet.isOpen && (
        <ConfirmationSheet
          icon={Archive}
          title={t('archive.title', { name })}
          message={t('archive.message')}
          confirmLabel={t('archive.action')}
          cancelLabel={t('archive.keep')}
          isLoading={archive.isPending}
          error={archive.error}
          onConfirm={() => archive.run({ id, archived: true })}
          onClose={archiveSheet.close}
        />
      )}
    </>
  );
}
