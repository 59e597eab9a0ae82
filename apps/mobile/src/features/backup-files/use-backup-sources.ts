import { findDriveEmail, listLocalBackups } from '@pos/database';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';

/** `data` is null while Drive is not connected. Refetch it after signing in or out. */
export function useDriveEmail() {
  const services = useServices();
  return useQuery({ queryKey: ['driveEmail'], queryFn: () => findDriveEmail(services) });
}

export function useLocalBackups() {
  const { fileStore } = useServices();
  return useQuery({ queryKey: ['backups', 'local'], queryFn: () => listLocalBackups(fileStore) });
}
