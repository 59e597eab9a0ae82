import { ACCOUNT_SETTING } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSetting } from '../../../data';
import {
  ActionBar,
  AppBar,
  Button,
  EmptyState,
  ErrorBanner,
  FormScreen,
  IconTile,
  ListRow,
  Row,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  StatusBadge,
  Text,
  useColors,
} from '../../../ui';
import { SignInForm } from '../../account';
import { useJoinShop } from './use-join-shop';

export function JoinShopScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const colors = useColors();
  const account = useSetting(ACCOUNT_SETTING);
  const { interruptedShopId, shops, recordCount, join, signIn, reload, clearShops } = useJoinShop();
  const isSignedOut = getErrorDetails(join.error, 'unauthorized') !== null;
  const header = <AppBar title={t('join.title')} />;

  if (join.isPending || join.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudDownload}
          title={t('join.downloading')}
          message={t('join.progress', { count: recordCount })}
        >
          <ActivityIndicator size="large" color={colors.primary} />
        </EmptyState>
      </Screen>
    );
  }

  if (interruptedShopId && !isSignedOut) {
    const footer = (
      <ActionBar error={join.error}>
        <Button flex={1} label={t('join.continue')} onPress={() => join.run(interruptedShopId)} />
      </ActionBar>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState icon={CloudOff} tone="warning" title={t('join.interrupted')} message={t('join.interruptedHint')} />
      </Screen>
    );
  }

  if (!shops || isSignedOut) {
    return (
      <FormScreen header={header}>
        <Row gap="md" paddingY="sm">
          <IconTile icon={TabletSmartphone} size={56} />
          <Text role="heading" variant="titleLarge">
            {t('join.heading')}
          </Text>
        </Row>
        <Text color="onSurfaceVariant">{t('join.message')}</Text>
        <ErrorBanner error={join.error} />
        <SignInForm initialEmail={account?.email} signIn={signIn} />
      </FormScreen>
    );
  }

  if (shops.length === 0) {
    const footer = (
      <ActionBar isStacked>
        <Button variant="tonal" label={t('join.changeEmail')} onPress={clearShops} />
        <Button icon={RotateCw} label={t('common:tryAgain')} isLoading={reload.isPending} onPress={reload.run} />
      </ActionBar>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState icon={Store} title={t('join.noShopsTitle')} message={t('join.noShopsMessage')}>
          {account && <StatusBadge tone="neutral" icon={Mail} label={account.email} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} background="background">
      <ScrollContent>
        <ErrorBanner error={join.error} />
        <SectionTitle title={t('join.chooseShop')} />
        <RowCard>
          {shops.map(({ id, name, creationDate }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={Store} />}
              title={name}
              subtitle={t('join.setUpOn', { date: creationDate })}
              hasChevron
              onPress={() => join.run(id)}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
