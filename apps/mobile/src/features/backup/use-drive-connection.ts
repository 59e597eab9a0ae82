import { connectDrive, disconnectDrive } from '@pos/database';
import { useCommand, useConnection } from '../../data';
import { useDriveEmail } from '../backup-files';

export function useDriveConnection() {
  const { backupRunner } = useConnection();
  const emailQuery = useDriveEmail();
  const refetchEmail = () => void emailQuery.refetch();
  const connect = useCommand(connectDrive, {
    isErrorInline: true,
    onSuccess(isConnected) {
      refetchEmail();
      // The runner logs a failure, and the status card shows it.
      if (isConnected) backupRunner.backUpIfDue().catch(() => {});
    },
    onError: refetchEmail,
  });
  const disconnect = useCommand(disconnectDrive, { onSuccess: refetchEmail, onError: refetchEmail });
  return { email: emailQuery.data, connect, disconnect };
}
