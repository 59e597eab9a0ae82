import {
  DomainError,
  getBusinessDate,
  hasPermission,
  isLicenseExpired,
  type Approval,
  type BusinessDate,
  type Permission,
  type Shop,
  type Staff,
} from '@pos/domain';
import type { Transaction } from '../database.ts';
import { getLicenseDates, LICENSE_SETTING } from '../license/license-cache.ts';
import { findRecords, parseRecord } from '../records/read-records.ts';
import { DEVICE_SETTING, parseSetting, type Device } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';
import type { CommandContext } from './command-context.ts';
import { createRecordWriter, type RecordWriter } from './record-writer.ts';

/** One running command: its transaction, and the state that was read when it began. */
export interface Command extends RecordWriter, Pick<Transaction, 'executor' | 'publishChange'> {
  shop: Shop;
  staff: Staff;
  device: Device;
  timestamp: number;
  today: BusinessDate;
  generateId: () => string;
  /** Throws `permissionDenied` unless the staff member or an approver has `permission`. */
  assertPermission(permission: Permission): void;
  /** Throws `licenseExpired`. Only the creation of a document needs a license. */
  assertLicense(): void;
}

async function readCommandState(executor: Executor, staffId: string) {
  const [row] = await executor.executeSql<Record<'shop' | 'staff' | 'device' | 'license', string | null>>(
    `SELECT
      (SELECT data FROM shopRecords) AS shop,
      (SELECT data FROM staffRecords WHERE id = ?) AS staff,
      (SELECT value FROM settings WHERE key = ?) AS device,
      (SELECT value FROM settings WHERE key = ?) AS license`,
    [staffId, DEVICE_SETTING.key, LICENSE_SETTING.key],
  );
  const device = parseSetting(DEVICE_SETTING, row?.device);
  if (!row?.shop || !device) throw new Error('A command cannot run before setUpShop');

  const staff = row.staff === null ? null : parseRecord<'staff'>(row.staff);
  if (!staff?.isActive) throw new DomainError({ code: 'staffInactive' });
  return {
    shop: parseRecord<'shop'>(row.shop),
    staff,
    device,
    licenseCache: parseSetting(LICENSE_SETTING, row.license),
  };
}

/** Runs `callback` in one transaction. A null `permission` admits every active staff member. */
export function runCommand<Result>(
  context: CommandContext,
  permission: Permission | null,
  callback: (command: Command) => Promise<Result>,
): Promise<Result> {
  const { database, clock, generateId, staffId, approverIds = [] } = context;

  return database.runTransaction(async (transaction) => {
    const { executor, publishChange } = transaction;
    const { shop, staff, device, licenseCache } = await readCommandState(executor, staffId);
    const approvers = approverIds.length > 0 ? await findRecords(executor, 'staff', approverIds) : [];
    const approvals: Approval[] = [];
    const timestamp = clock.getTimestamp();
    const today = getBusinessDate(timestamp);

    function assertPermission(requiredPermission: Permission) {
      if (hasPermission(staff, requiredPermission)) return;
      const approver = approvers.find((candidate) => hasPermission(candidate, requiredPermission));
      if (!approver) throw new DomainError({ code: 'permissionDenied', permission: requiredPermission });
      approvals.push({ permission: requiredPermission, staffId: approver.id });
    }

    function assertLicense() {
      if (isLicenseExpired(getLicenseDates(shop, licenseCache, today)))
        throw new DomainError({ code: 'licenseExpired' });
    }

    if (permission) assertPermission(permission);
    return callback({
      ...createRecordWriter(transaction, timestamp, { deviceId: device.id, staffId, approvals }),
      executor,
      publishChange,
      shop,
      staff,
      device,
      timestamp,
      today,
      generateId,
      assertPermission,
      assertLicense,
    });
  });
}
