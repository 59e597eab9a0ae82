import { LOW_STOCK_NOTIFICATION_SETTING } from '@pos/database';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../data';
import { useIsPermissionGranted, useServices } from '../../services';
import { useProductCounts } from '../products';

const NOTIFICATION_ID = 'low-stock';

/** Keeps one daily notification scheduled while any product is low. Its text is fixed, so each change replaces it. */
export function LowStockNotifier() {
  const { t } = useTranslation('stock');
  const { notifier } = useServices();
  const { isEnabled, hour } = useSetting(LOW_STOCK_NOTIFICATION_SETTING);
  const { data: counts, isSuccess: isLoaded } = useProductCounts();
  const lowStockCount = counts?.lowStockCount ?? 0;
  const isNeeded = isEnabled && lowStockCount > 0;
  const isGranted = useIsPermissionGranted(notifier.permission, isNeeded);
  const title = t('notification.title', { count: lowStockCount });
  const body = t('notification.body');

  useEffect(() => {
    if (!isLoaded) return;
    if (!isNeeded) notifier.cancelNotification(NOTIFICATION_ID).catch(console.warn);
    else if (isGranted)
      notifier.scheduleDailyNotification({ id: NOTIFICATION_ID, title, body, hour }).catch(console.warn);
  }, [notifier, isLoaded, isNeeded, isGranted, title, body, hour]);

  useEffect(
    () =>
      notifier.subscribeToTaps((id) => {
        if (id === NOTIFICATION_ID) router.navigate({ pathname: '/products', params: { stock: 'low' } });
      }),
    [notifier],
  );
  return null;
}
