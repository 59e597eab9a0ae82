import { recordClockReading } from '@pos/database';
import { getBusinessDate, getClockReading, type BusinessDate } from '@pos/domain';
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

/** Follows the clock past midnight, and records each hour for the license. */
export function useCurrentDate(): BusinessDate {
  const { clock, database } = useDeviceContext();
  const today = useSyncExternalStore(subscribeToTime, () => getBusinessDate(clock.getTimestamp()));
  const hour = useSyncExternalStore(subscribeToTime, () => getClockReading(clock.getTimestamp()).hour);
  // The effect reads the clock itself, because `today` and `hour` can change in separate renders.
  useEffect(() => {
    recordClockReading(database, getClockReading(clock.getTimestamp())).catch(console.warn);
  }, [clock, database, today, hour]);
  return today;
}
