import { APP_LOCK_SETTING } from '@pos/database';
import { shouldLockOnResume } from '@pos/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useDeviceContext, useSession, useSetting } from '../../data';

/** Locks the app when it has been in the background for too long. Returns whether it is there now. */
export function useBackgroundLock(): boolean {
  const { clock } = useDeviceContext();
  const { timeoutMinutes } = useSetting(APP_LOCK_SETTING);
  const lockApp = useSession((session) => session.lockApp);
  const startRef = useRef<{ wallClockMs: number; monotonicMs: number }>(null);
  const [isInBackground, setIsInBackground] = useState(false);

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    const now = { wallClockMs: clock.getTimestamp(), monotonicMs: performance.now() };
    const start = startRef.current;
    if (appState === 'background' && !start) startRef.current = now;
    if (appState === 'active' && start) {
      const duration = {
        wallClockMs: now.wallClockMs - start.wallClockMs,
        monotonicMs: now.monotonicMs - start.monotonicMs,
      };
      if (shouldLockOnResume(duration, timeoutMinutes)) lockApp();
      startRef.current = null;
    }
    setIsInBackground(startRef.current !== null);
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => subscription.remove();
  }, []);

  return isInBackground;
}
