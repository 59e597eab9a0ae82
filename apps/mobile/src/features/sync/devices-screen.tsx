import { DEVICE_SETTING, removeDevice } from '@pos/database';
import { formatDocumentNumber, getBusinessDate, type ShopDevice } from '@pos/domain';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting, useShop } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { useServices } from '../../services';
import {
  AppBar,
  Banner,
  ConfirmationSheet,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowCard,
  Screen,
  ScrollContent,
  SkeletonCards,
} from '../../ui';
import { PermissionGate } from '../lock';

function DeviceRow({
  device: { id, name, seriesLetter, joinedAt },
  onRemoved,
}: {
  device: ShopDevice;
  onRemoved: () => void;
}) {
  const { t } = useTranslation('sync');
  const isThisPhone = useSetting(DEVICE_SETTING)?.id === id;
  const number = formatDocumentNumber(useShop().numberPrefixes.invoice, seriesLetter, 1);
  const confirmation = useDisclosure();
  const removal = useCommand(removeDevice, {
    isErrorInline: true,
    onSuccess() {
      confirmation.close();
      onRemoved();
    },
  });
  return (
    <>
      <ListRow
        leading={<IconTile icon={Smartphone} tone={isThisPhone ? 'filled' : 'primary'} />}
        title={isThisPhone ? t('phones.thisPhone') : name}
        subtitle={t('phones.details', { number, date: getBusinessDate(joinedAt) })}
        trailing={
          !isThisPhone && (
            <IconButton icon={Trash} size={20} label={t('phones.remove', { name })} onPress={confirmation.open} />
          )
        }
      />
      {confirmation.isOpen && (
        <ConfirmationSheet
          icon={Smartphone}
          title={t('phones.removeTitle', { name })}
          message={t('phones.removeMessage')}
          confirmLabel={t('phones.removeConfirm')}
          cancelLabel={t('phones.keep')}
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.run({ deviceId: id })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

function DeviceList() {
  const { t } = useTranslation('sync');
  const { replicationService } = useServices();
  const shopId = useShop().id;
  const query = useQuery({ queryKey: ['devices', shopId], queryFn: () => replicationService.listDevices(shopId) });
  return (
    <QueryContent query={query} skeleton={<SkeletonCards heights={[150, 48]} />}>
      {(devices) => (
        <ScrollContent>
          <RowCard>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} onRemoved={() => void query.refetch()} />
            ))}
          </RowCard>
          <Banner tone="neutral" icon={Info} message={t('phones.hint')} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('sync');
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <Screen header={<AppBar title={t('phones.title')} />} background="background">
        <DeviceList />
      </Screen>
    </PermissionGate>
  );
}
