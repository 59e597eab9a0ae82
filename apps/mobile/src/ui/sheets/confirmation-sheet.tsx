import { Button } from '../input/button';
import { MessageSheet, type MessageSheetProps } from './message-sheet';

interface ConfirmationSheetProps extends Omit<MessageSheetProps, 'tone' | 'footer'> {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isLoading?: boolean;
}

/** Confirms a destructive action. `message` says exactly what is lost. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  ...props
}: ConfirmationSheetProps) {
  const footer = (
    <>
      <Button variant="destructive" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="tonal" label={cancelLabel} onPress={props.onClose} />
    </>
  );
  return <MessageSheet tone="error" footer={footer} {...props} />;
}
