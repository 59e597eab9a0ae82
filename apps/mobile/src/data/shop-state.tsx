import {
  DEVICE_SETTING,
  findShop,
  getLicenseDates,
  LICENSE_SETTING,
  listStaff,
  parseSetting,
  readStoredSettings,
  type Setting,
  type StaffMember,
} from '@pos/database';
import { getLicenseState, type BusinessDate, type LicenseState, type Shop } from '@pos/domain';
import { createContext, useMemo, type ReactNode } from 'react';
import { useRequiredContext } from '../lib/use-required-context';
import { useCurrentDate } from './use-current-date';
import { useDatabaseQuery } from './use-database-query';

interface ShopState {
  shop: Shop | null;
  staffList: StaffMember[];
  storedSettings: Record<string, string>;
  today: BusinessDate;
}

export const STORED_SETTINGS_QUERY_KEY = ['settings', 'all'] as const;

const ShopStateContext = createContext<ShopState | null>(null);
const useShopState = () => useRequiredContext(ShopStateContext, 'ShopStateProvider');

/** Loads the few values that nearly every screen reads, so that they have no loading state. */
export function ShopStateProvider({
  renderError,
  children,
}: {
  renderError: (error: Error) => ReactNode;
  children: ReactNode;
}) {
  const { data: shop, error: shopError } = useDatabaseQuery(['shop', 'current'], findShop);
  const { data: staffList, error: staffError } = useDatabaseQuery(['staff', 'list'], listStaff);
  const { data: storedSettings, error: settingsError } = useDatabaseQuery(
    STORED_SETTINGS_QUERY_KEY,
    readStoredSettings,
  );
  const today = useCurrentDate();
  const state = useMemo(
    () => (shop !== undefined && staffList && storedSettings ? { shop, staffList, storedSettings, today } : null),
    [shop, staffList, storedSettings, today],
  );
  if (state) return <ShopStateContext value={state}>{children}</ShopStateContext>;

  const error = shopError ?? staffError ?? settingsError;
  return error && renderError(error);
}

/** Returns whether the first run is complete. */
export function useHasShop(): boolean {
  const { shop, staffList } = useShopState();
  return useSetting(DEVICE_SETTING) !== null && shop !== null && staffList.length > 0;
}

export function useShop(): Shop {
  const { shop } = useShopState();
  if (!shop) throw new Error('useShop requires a completed first run');
  return shop;
}

export function useStaffList(): StaffMember[] {
  return useShopState().staffList;
}

export function useToday(): BusinessDate {
  return useShopState().today;
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  const json = useShopState().storedSettings[setting.key];
  return useMemo(() => parseSetting(setting, json), [setting, json]);
}

export function useLicense(): LicenseState {
  return getLicenseState(getLicenseDates(useShop(), useSetting(LICENSE_SETTING), useToday()));
}
