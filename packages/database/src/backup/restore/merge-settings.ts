import { ACCOUNT_SETTING } from '../../account/account.ts';
import { MIN_SEQUENCE_NUMBERS_SETTING } from '../../documents/next-number.ts';
import { LICENSE_SETTING } from '../../license/license-cache.ts';
import {
  AUTO_PRINT_SETTING,
  BILL_LANGUAGE_SETTING,
  LABEL_OFFSET_SETTING,
  LABEL_PAPER_SETTING,
  PAPER_WIDTH_SETTING,
  PRINTER_SETTING_KEYS,
} from '../../printing/settings.ts';
import { HARDWARE_SCANNER_SETTING, TAX_INCLUSIVE_SETTING } from '../../products/settings.ts';
import { LANGUAGE_SETTING, THEME_SETTING } from '../../settings/index.ts';
import { APP_LOCK_SETTING } from '../../staff/lock-settings.ts';
import { LOW_STOCK_NOTIFICATION_SETTING } from '../../stock/settings.ts';
import { BACKUP_LOG_SETTING } from '../backup-log.ts';
import { BACKUP_SCHEDULE_SETTING } from '../settings.ts';
import { keepsDeviceIdentity, type PhoneState } from './phone-state.ts';

/** The only settings that come from a backup. A setting that is in no list here returns to its default. */
const RESTORED_KEYS = [
  APP_LOCK_SETTING.key,
  BACKUP_SCHEDULE_SETTING.key,
  BILL_LANGUAGE_SETTING.key,
  LABEL_PAPER_SETTING.key,
  LANGUAGE_SETTING.key,
  LICENSE_SETTING.key,
  LOW_STOCK_NOTIFICATION_SETTING.key,
  MIN_SEQUENCE_NUMBERS_SETTING.key,
  PAPER_WIDTH_SETTING.key,
  TAX_INCLUSIVE_SETTING.key,
  THEME_SETTING.key,
];

/** The settings that this phone keeps, whichever shop is restored. */
const PHONE_KEYS = [
  ...PRINTER_SETTING_KEYS,
  AUTO_PRINT_SETTING.key,
  BACKUP_LOG_SETTING.key,
  BACKUP_SCHEDULE_SETTING.key,
  HARDWARE_SCANNER_SETTING.key,
  LABEL_OFFSET_SETTING.key,
  LANGUAGE_SETTING.key,
  PAPER_WIDTH_SETTING.key,
  THEME_SETTING.key,
];

function pickEntries(storedSettings: Record<string, string>, keys: string[]) {
  return Object.entries(storedSettings).filter(([key]) => keys.includes(key));
}

/** Returns the rows of the restored settings table. Where both have a value, the phone's wins. */
export function mergeSettings(backupSettings: Record<string, string>, phone: PhoneState, restoredShopId: string) {
  const keptKeys = [...PHONE_KEYS];
  if (phone.shop?.id === restoredShopId) keptKeys.push(LICENSE_SETTING.key, MIN_SEQUENCE_NUMBERS_SETTING.key);
  if (keepsDeviceIdentity(phone, restoredShopId)) keptKeys.push(ACCOUNT_SETTING.key);

  const valuesByKey = new Map([
    ...pickEntries(backupSettings, RESTORED_KEYS),
    ...pickEntries(phone.storedSettings, keptKeys),
  ]);
  return [...valuesByKey].map(([key, value]) => ({ key, value }));
}
