import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import PrinterX from 'lucide-react-native/icons/printer-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, MessageSheet, RADII, Row, Text } from '../../../ui';
import type { PrinterFailureReason } from '../connection/printer-error';
import { useSettingsShortcut } from './use-settings-shortcut';

const HARDWARE_REASONS: PrinterFailureReason[] = ['unreachable', 'timeout', 'disconnected'];

function NumberedStep({ stepNumber, text }: { stepNumber: number; text: string }) {
  return (
    <Row gap="md">
      <Column
        align="center"
        justify="center"
        background="surfaceVariant"
        style={{ width: 28, height: 28, borderRadius: RADII.full }}
      >
        <Text variant="label" color="onSurfaceVariant" allowFontScaling={false}>
          {stepNumber}
        </Text>
      </Column>
      <Text>{text}</Text>
    </Row>
  );
}

interface PrintFailureSheetProps {
  title: string;
  reason: PrinterFailureReason;
  savedMessage?: string;
  onRetry: () => void;
  onSharePdf?: () => void;
  onSetUpPrinter: () => void;
  onClose: () => void;
}

export function PrintFailureSheet(props: PrintFailureSheetProps) {
  const { title, reason, savedMessage, onRetry, onSharePdf, onSetUpPrinter, onClose } = props;
  const { t } = useTranslation(['printing', 'sharing', 'common']);
  const settingsShortcut = useSettingsShortcut(reason) ?? { label: t('changePrinter'), onPress: onSetUpPrinter };
  const message = t(`reasons.${reason}`);

  if (reason === 'noPrinter') {
    const footer = (
      <>
        <Button variant="tonal" label={t('setUpPrinter')} onPress={onSetUpPrinter} />
        {onSharePdf && <Button label={t('sharing:sharePdf')} onPress={onSharePdf} />}
      </>
    );
    return (
      <MessageSheet
        icon={Printer}
        tone="primary"
        title={t('noPrinter')}
        message={message}
        footer={footer}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <>
      <Row gap="sm" align="stretch">
        <Button flex={1} variant="tonal" {...settingsShortcut} />
        {onSharePdf && <Button flex={1} variant="tonal" label={t('sharing:sharePdf')} onPress={onSharePdf} />}
      </Row>
      <Button icon={RotateCw} label={t('common:tryAgain')} onPress={onRetry} />
    </>
  );
  return (
    <MessageSheet icon={PrinterX} tone="error" title={title} message={message} footer={footer} onClose={onClose}>
      {savedMessage !== undefined && <Banner tone="success" icon={CircleCheck} message={savedMessage} />}
      {HARDWARE_REASONS.includes(reason) && (
        <>
          <NumberedStep stepNumber={1} text={t('steps.checkPower')} />
          <NumberedStep stepNumber={2} text={t('steps.checkRange')} />
        </>
      )}
    </MessageSheet>
  );
}
