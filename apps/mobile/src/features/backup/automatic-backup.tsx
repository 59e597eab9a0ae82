import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, useToday } from '../../data';

/** Lets the first screen load before a backup competes with it for the storage. */
const START_DELAY_MS = 10_000;

/** Starts a due backup at launch, on resume, after midnight and when the connection returns. */
export function AutomaticBackup() {
  const { backupRunner, deviceContext } = useConnection();
  const today = useToday();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleBackup() {
      clearTimeout(timeout);
      // The runner logs a failure, and Today and the backup screen show it.
      timeout = setTimeout(() => void backupRunner.backUpIfDue().catch(() => {}), START_DELAY_MS);
    }

    scheduleBackup();
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && scheduleBackup());
    const unsubscribeFromNetwork = deviceContext.networkMonitor.subscribeToReconnect(scheduleBackup);
    return () => {
      clearTimeout(timeout);
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [backupRunner, deviceContext, today]);

  return null;
}
