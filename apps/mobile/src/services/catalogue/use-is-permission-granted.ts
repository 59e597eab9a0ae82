import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { DevicePermission } from './device-permission';

/** Requests `permission` once `isNeeded`, and follows a change in the phone's settings. Null until it is answered. */
export function useIsPermissionGranted(permission: DevicePermission, isNeeded = true): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    if (!isNeeded) return;
    const handleFailure = () => setIsGranted(false);
    permission.request().then(setIsGranted, handleFailure);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') permission.isGranted().then(setIsGranted, handleFailure);
    });
    return () => subscription.remove();
  }, [permission, isNeeded]);
  return isGranted;
}
