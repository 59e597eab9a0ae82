import { RECOVERY_CREDENTIAL_ID, type Credential } from '@pos/domain';
import { getSeriesKey } from '../../documents/next-number.ts';
import { findRecords, listAllRecords } from '../../records/read-records.ts';
import { PUSHED_SEQUENCES_SETTING, REPLICATION_SETTING } from '../../replication/settings.ts';
import { DEVICE_SETTING, parseSetting, readStoredSettings, type Device } from '../../settings/index.ts';
import { getShop } from '../../shop/queries.ts';
import type { Executor } from '../../sql/index.ts';
import { ignoreCorruption } from '../files/plain-connection.ts';

export interface ReplacedShop {
  id: string;
  device: Device;
  /** Whether the server may know this phone. */
  hasReplicated: boolean;
  /** The owner's PIN and the recovery code. */
  ownerCredentials: Credential[];
  /** One above the last number that this phone issued, by `getSeriesKey`. */
  nextSequenceNumbers: Record<string, number>;
}

/** What a restore reads from the database that it replaces. */
export interface PhoneState {
  storedSettings: Record<string, string>;
  /** Null before the first run is complete. */
  shop: ReplacedShop | null;
}

async function readNextSequenceNumbers(executor: Executor, seriesLetter: string): Promise<Record<string, number>> {
  const rows = await executor
    .selectFrom('documents')
    .select(({ fn }) => ['type', 'seriesLetter', 'date', fn.max('sequenceNumber').as('lastSequenceNumber')])
    .where('seriesLetter', '=', seriesLetter)
    .groupBy(['type', 'seriesLetter', 'financialYear'])
    .execute();
  return Object.fromEntries(rows.map((row) => [getSeriesKey(row), row.lastSequenceNumber + 1]));
}

export async function readPhoneState(executor: Executor): Promise<PhoneState> {
  const storedSettings = await readStoredSettings(executor);
  const device = parseSetting(DEVICE_SETTING, storedSettings[DEVICE_SETTING.key]);
  if (!device) return { storedSettings, shop: null };

  const ownerIds = (await listAllRecords(executor, 'staff')).flatMap(({ id, role }) => (role === 'owner' ? id : []));
  const shop = {
    id: (await getShop(executor)).id,
    device,
    hasReplicated:
      PUSHED_SEQUENCES_SETTING.key in storedSettings ||
      parseSetting(REPLICATION_SETTING, storedSettings[REPLICATION_SETTING.key]) !== null,
    ownerCredentials: await findRecords(executor, 'credential', [...ownerIds, RECOVERY_CREDENTIAL_ID]),
    nextSequenceNumbers: (await readNextSequenceNumbers(executor, device.seriesLetter).catch(ignoreCorruption)) ?? {},
  };
  return { storedSettings, shop };
}

/** A replicating shop cannot roll back, so its phone becomes a new device, as does the phone of another shop. */
export function keepsDeviceIdentity({ shop }: PhoneState, restoredShopId: string): boolean {
  return shop?.id === restoredShopId && !shop.hasReplicated;
}
