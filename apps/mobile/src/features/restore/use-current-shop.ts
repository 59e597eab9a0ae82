import { REPLICATION_SETTING, WEB_API_SETTING } from '@pos/database';
import { useCurrentStaff, useSetting, useShop } from '../../data';

/** The open shop that a restore would replace. */
export interface CurrentShop {
  id: string;
  name: string;
  staffId: string;
  isSyncing: boolean;
}

export function useCurrentShop(): CurrentShop {
  const { id, name } = useShop();
  const staff = useCurrentStaff();
  const replication = useSetting(REPLICATION_SETTING);
  const webApi = useSetting(WEB_API_SETTING);
  return { id, name, staffId: staff.id, isSyncing: replication !== null || webApi !== null };
}
