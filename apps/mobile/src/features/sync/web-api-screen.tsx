import {
  API_KEY_SECRET_KEY,
  saveWebApiEndpoint,
  stopWebApiSync,
  WEB_API_SETTING,
  webApiEndpointSchema,
} from '@pos/database';
import type { WebApiEndpoint } from '@pos/domain';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction, useCommand, useSetting, useShop } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { useServices } from '../../services';
import {
  ActionBar,
  AppBar,
  Button,
  ConfirmationSheet,
  FormScreen,
  FormTextField,
  QueryScreen,
  Text,
  useDiscardGuard,
  useSnackbar,
  useZodForm,
} from '../../ui';
import { PermissionGate } from '../lock';
import { useSync } from './sync-provider';

function WebApiForm({ savedApiKey }: { savedApiKey: string | null }) {
  const { t } = useTranslation(['sync', 'common']);
  const { webApiService } = useServices();
  const { showSuccess } = useSnackbar();
  const { webApi } = useSync();
  const shopId = useShop().id;
  const savedUrl = useSetting(WEB_API_SETTING)?.url;
  const { control, handleSubmit } = useZodForm(webApiEndpointSchema, {
    url: savedUrl ?? '',
    apiKey: savedApiKey ?? '',
  });
  const { confirmationSheet, leaveScreen } = useDiscardGuard(useFormState({ control }).isDirty);
  const stopConfirmation = useDisclosure();

  const connectionTest = useAction(
    (endpoint: WebApiEndpoint) => webApiService.sendRows(endpoint, { shopId, table: 'Shop', rows: [] }),
    {
      isErrorInline: true,
      onSuccess: () => showSuccess(t('webApi.testPassed')),
    },
  );
  const stop = useCommand(stopWebApiSync, { onSuccess: () => leaveScreen() });
  const save = useCommand(saveWebApiEndpoint, {
    onSuccess() {
      void webApi.runNow();
      showSuccess(t('webApi.saved'));
      leaveScreen();
    },
  });

  const header = (
    <AppBar
      title={t('webApi.title')}
      navigation="close"
      trailing={savedUrl && <Button variant="text" label={t('stop')} onPress={stopConfirmation.open} />}
    />
  );
  const footer = (
    <ActionBar error={connectionTest.error}>
      <Button
        variant="tonal"
        label={t('webApi.test')}
        isLoading={connectionTest.isPending}
        onPress={handleSubmit(connectionTest.run)}
      />
      <Button flex={1} label={t('common:save')} isLoading={save.isPending} onPress={handleSubmit(save.run)} />
    </ActionBar>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <Text color="onSurfaceVariant">{t('webApi.description')}</Text>
      <FormTextField control={control} name="url" label={t('webApi.url')} kind="url" placeholder="https://" />
      <FormTextField
        control={control}
        name="apiKey"
        label={t('webApi.apiKey')}
        kind="secret"
        onSubmit={handleSubmit(connectionTest.run)}
      />
      {confirmationSheet}
      {stopConfirmation.isOpen && (
        <ConfirmationSheet
          icon={CloudOff}
          title={t('webApi.stopTitle')}
          message={t('webApi.stopMessage')}
          confirmLabel={t('stop')}
          cancelLabel={t('keepOn')}
          onConfirm={stop.run}
          onClose={stopConfirmation.close}
        />
      )}
    </FormScreen>
  );
}

export function WebApiScreen() {
  const { t } = useTranslation('sync');
  const { secureStore } = useServices();
  const keyQuery = useQuery({ queryKey: ['webApiKey'], queryFn: () => secureStore.getSecret(API_KEY_SECRET_KEY) });
  return (
    <PermissionGate permission="administerShop" screenTitle={t('webApi.title')}>
      <QueryScreen title={t('webApi.title')} navigation="close" query={keyQuery}>
        {(apiKey) => <WebApiForm savedApiKey={apiKey} />}
      </QueryScreen>
    </PermissionGate>
  );
}
