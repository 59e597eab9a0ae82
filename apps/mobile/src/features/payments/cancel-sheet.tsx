import { cancellationSchema } from '@pos/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormTextField, IconTile, Row, Text, useZodForm } from '../../ui';

const formSchema = cancellationSchema.pick({ reason: true });

interface CancelSheetProps {
  title: string;
  /** Says exactly what is reversed. */
  message: string;
  confirmLabel: string;
  command: { isPending: boolean; error: Error | null };
  isDisabled?: boolean;
  onConfirm: (reason: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms the cancellation of a record, and takes its reason. */
export function CancelSheet(props: CancelSheetProps) {
  const { title, message, confirmLabel, command, isDisabled, onConfirm, onClose, children } = props;
  const { t } = useTranslation('payments');
  const { control, handleSubmit } = useZodForm(formSchema, { reason: '' });
  const { isDirty } = useFormState({ control });
  const footer = (
    <Row gap="sm" align="stretch">
      <Button variant="tonal" label={t('cancel.keep')} onPress={onClose} />
      <Button
        flex={1}
        variant="destructive"
        label={confirmLabel}
        isDisabled={isDisabled}
        isLoading={command.isPending}
        onPress={handleSubmit(({ reason }) => onConfirm(reason))}
      />
    </Row>
  );
  return (
    <BottomSheet
      title={title}
      leading={<IconTile icon={Ban} tone="error" />}
      footer={footer}
      error={command.error}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{message}</Text>
      <FormTextField control={control} name="reason" label={t('cancel.reason')} isLast />
      {children}
    </BottomSheet>
  );
}
