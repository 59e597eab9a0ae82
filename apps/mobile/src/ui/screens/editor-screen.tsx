import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../forms/use-discard-guard';
import { Button } from '../input/button';
import { ActionBar } from './action-bar';
import { AppBar } from './app-bar';
import { FormScreen } from './form-screen';

interface EditorScreenProps {
  title: string;
  saveLabel?: string;
  hasUnsavedChanges: boolean;
  /** The state of the command that `onSave` runs. */
  command: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSave: () => void;
  children: ReactNode;
}

/** A form with one Save button. It asks before it drops unsaved changes, and closes once `command` has succeeded. */
export function EditorScreen({ title, saveLabel, hasUnsavedChanges, command, onSave, children }: EditorScreenProps) {
  const { t } = useTranslation();
  const { confirmationSheet, leaveScreen } = useDiscardGuard(hasUnsavedChanges);
  const closeScreen = useEffectEvent(() => leaveScreen());
  useEffect(() => {
    if (command.isSuccess) closeScreen();
  }, [command.isSuccess]);

  const footer = (
    <ActionBar error={command.error}>
      <Button flex={1} label={saveLabel ?? t('save')} isLoading={command.isPending} onPress={onSave} />
    </ActionBar>
  );
  return (
    <FormScreen header={<AppBar title={title} navigation="close" />} footer={footer}>
      {children}
      {confirmationSheet}
    </FormScreen>
  );
}
