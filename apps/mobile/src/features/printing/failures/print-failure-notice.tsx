import PrinterX from 'lucide-react-native/icons/printer-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, Column, IconButton, Row } from '../../../ui';

interface PrintFailureNoticeProps {
  message: string;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Covers only the top bar, so that the next sale can go on below it. */
export function PrintFailureNotice({ message, onOpen, onDismiss }: PrintFailureNoticeProps) {
  const { t } = useTranslation(['printing', 'common']);
  const { top, left, right } = useSafeAreaInsets();
  const buttons = (
    <Row>
      <Button variant="text" label={t('viewFailure')} onPress={onOpen} />
      <IconButton icon={X} size={20} color="error" label={t('common:close')} onPress={onDismiss} />
    </Row>
  );
  return (
    <Column paddingX="sm" paddingY="xs" style={{ position: 'absolute', top, left, right }}>
      <Banner tone="error" icon={PrinterX} message={message} trailing={buttons} />
    </Column>
  );
}
