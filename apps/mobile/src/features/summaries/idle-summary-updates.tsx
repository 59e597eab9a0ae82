import { startIdleSummaryUpdates } from '@pos/database';
import { useEffect } from 'react';
import { useDeviceContext } from '../../data';

/** Sums new bills while the app is idle, so that `SummaryGate` rarely has to wait. */
export function IdleSummaryUpdates() {
  const { database } = useDeviceContext();
  useEffect(() => startIdleSummaryUpdates(database, console.warn), [database]);
  return null;
}
