import { deleteDraft } from '@pos/database';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { navigateBack } from '../../../lib/navigate-back';
import { useDisclosure } from '../../../lib/use-disclosure';
import { AppBar, ConfirmationSheet, useSnackbar } from '../../../ui';
import type { DraftEditor } from './use-draft';

export function EditorHeader({ editor: { draft, resolved } }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const { showSuccess } = useSnackbar();
  const deleteSheet = useDisclosure();
  const deletion = useCommand(deleteDraft, {
    onSuccess() {
      showSuccess(t('deleteDraft.done'));
      navigateBack();
    },
  });
  const number = resolved.copiedDocument?.number;
  const isCorrection = draft.replacesDocumentId !== null;
  return (
    <>
      <AppBar
        title={isCorrection ? t('correctTitle', { number }) : t(`titles.${draft.type}`)}
        subtitle={number && !isCorrection ? t('convertedFrom', { number }) : t('numberedLater')}
        navigation="close"
        actions={[{ icon: Trash, label: t('deleteDraft.action'), onPress: deleteSheet.open }]}
      />
      {deleteSheet.isOpen && (
        <ConfirmationSheet
          icon={Trash}
          title={t('deleteDraft.title')}
          message={t('deleteDraft.message')}
          confirmLabel={t('deleteDraft.action')}
          cancelLabel={t('deleteDraft.keep')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.run(draft)}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
