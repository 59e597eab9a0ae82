import { getPinLockoutEnd, PIN_ATTEMPTS_SETTING } from '@pos/database';
import { useSyncExternalStore } from 'react';
import { useDeviceContext, useSetting } from '../../data';

function subscribeToSeconds(listener: () => void) {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

/** Returns the seconds until PIN entry opens again, or 0. */
export function usePinLockoutSeconds(): number {
  const { clock } = useDeviceContext();
  const attempts = useSetting(PIN_ATTEMPTS_SETTING);
  return useSyncExternalStore(subscribeToSeconds, () => {
    const timestamp = clock.getTimestamp();
    return Math.ceil(((getPinLockoutEnd(attempts, timestamp) ?? timestamp) - timestamp) / 1000);
  });
}
