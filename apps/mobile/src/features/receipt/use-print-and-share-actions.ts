import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../ui';
import { useDocumentOutputs } from './use-document-outputs';
import { usePrintableDocument } from './use-printable-document';

/** Returns the Print and Share actions for an `AppBar`, and the `sheets` that they open. */
export function usePrintAndShareActions(documentId: string) {
  const { t } = useTranslation('receipt');
  const { openMenu, sheets } = useDocumentOutputs(usePrintableDocument(documentId).data);
  const actions: IconButtonProps[] = [
    { icon: Printer, label: t('print'), onPress: () => openMenu('print') },
    { icon: Share2, label: t('share'), onPress: () => openMenu('share') },
  ];
  return { actions, sheets };
}
