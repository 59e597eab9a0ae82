import { APP_LOCK_SETTING } from '@pos/database';
import { useEffect } from 'react';
import { useSetting } from '../../data';
import { useServices } from '../../services';

export function useAppSwitcherProtection(): void {
  const { appSwitcher } = useServices();
  const { isHiddenInAppSwitcher } = useSetting(APP_LOCK_SETTING);
  useEffect(() => {
    if (!isHiddenInAppSwitcher) return;
    appSwitcher.hidePreview().catch(console.warn);
    return () => void appSwitcher.showPreview().catch(console.warn);
  }, [appSwitcher, isHiddenInAppSwitcher]);
}
