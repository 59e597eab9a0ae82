import { recordClockDate } from '@pos/database';
import { getBusinessDate, type BusinessDate } from '@pos/domain';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDeviceContext } from './connection';

const POLL_INTERVAL_MS = 5000;

function subscribeToTime(listener: () => void) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Follows the clock past midnight, and records each date for the license. */
export function useCurrentDate(): BusinessDate {
  const { clock, database } = useDeviceContext();
  const today = useSyncExternalStore(subscribeToTime, () => getBusinessDate(clock.getTimestamp()));
  useEffect(() => {
    recordClockDate(database, today).catch(console.warn);
  }, [database, today]);
  return today;
}
