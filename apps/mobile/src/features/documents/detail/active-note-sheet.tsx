import type { DocumentSummary } from '@pos/database';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button, MessageSheet } from '../../../ui';

/** Explains that `note` must be cancelled before its bill can change, and opens it. */
export function ActiveNoteSheet({ note, onClose }: { note: DocumentSummary; onClose: () => void }) {
  const { t } = useTranslation(['documents', 'errors']);

  function openNote() {
    onClose();
    router.push(`/document/${note.id}`);
  }

  return (
    <MessageSheet
      icon={Undo2}
      tone="warning"
      title={t('cancel.hasNoteTitle')}
      message={t('errors:documentHasNotes', { noteNumber: note.number })}
      footer={<Button label={t('cancel.openNote', { number: note.number })} onPress={openNote} />}
      onClose={onClose}
    />
  );
}
