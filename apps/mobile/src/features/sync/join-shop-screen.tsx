import { ACCOUNT_SETTING, joinShop, REPLICATION_SETTING, signInToJoin, type SignInInput } from '@pos/database';
import { getErrorDetails, type ShopListing } from '@pos/domain';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction, useDeviceContext, useSetting } from '../../data';
import {
  AppBar,
  Button,
  EmptyState,
  ErrorBanner,
  FormScreen,
  ListRow,
  RowCard,
  SectionTitle,
  Text,
  useColors,
} from '../../ui';
import { SignInForm } from '../account';

export function JoinShopScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const colors = useColors();
  const context = useDeviceContext();
  const account = useSetting(ACCOUNT_SETTING);
  const interruptedShopId = useSetting(REPLICATION_SETTING)?.shopId;
  const [shops, setShops] = useState<ShopListing[] | null>(null);
  const [recordCount, setRecordCount] = useState(0);

  const onRecordsPulled = (pulledCount: number) => setRecordCount((count) => count + pulledCount);
  const join = useAction((shopId: string) => joinShop(context, shopId, { onRecordsPulled }), { isErrorInline: true });

  function showShops(listedShops: ShopListing[]) {
    setShops(listedShops);
    const shopId = interruptedShopId ?? (listedShops.length === 1 ? listedShops[0]?.id : undefined);
    if (shopId) join.run(shopId);
  }
  const signIn = useAction((input: SignInInput) => signInToJoin(context, input), {
    isErrorInline: true,
    onSuccess: showShops,
  });
  const reload = useAction(() => context.replicationService.listShops(), { onSuccess: showShops });

  function renderStep() {
    if (join.isPending || join.isSuccess) {
      return (
        <EmptyState icon={CloudDownload} title={t('join.downloading')} message={t('join.progress', { recordCount })}>
          <ActivityIndicator size="large" color={colors.primary} />
        </EmptyState>
      );
    }
    const isSignedOut = getErrorDetails(join.error, 'unauthorized') !== null;
    if (interruptedShopId && !isSignedOut) {
      return (
        <EmptyState icon={CloudOff} tone="warning" title={t('join.interrupted')} message={t('join.interruptedHint')}>
          <Button label={t('join.continue')} onPress={() => join.run(interruptedShopId)} />
        </EmptyState>
      );
    }
    if (!shops || isSignedOut) {
      return (
        <>
          <Text color="onSurfaceVariant">{t('join.message')}</Text>
          <SignInForm initialEmail={account?.email} signIn={signIn} />
        </>
      );
    }
    if (shops.length === 0) {
      return (
        <EmptyState icon={Store} title={t('join.noShopsTitle')} message={t('join.noShopsMessage')}>
          <Button variant="tonal" label={t('common:tryAgain')} isLoading={reload.isPending} onPress={reload.run} />
        </EmptyState>
      );
    }
    return (
      <>
        <SectionTitle title={t('join.chooseShop')} />
        <RowCard>
          {shops.map(({ id, name }) => (
            <ListRow key={id} icon={Store} title={name} hasChevron onPress={() => join.run(id)} />
          ))}
        </RowCard>
      </>
    );
  }

  return (
    <FormScreen header={<AppBar title={t('join.title')} />}>
      <ErrorBanner error={join.error} />
      {renderStep()}
    </FormScreen>
  );
}
