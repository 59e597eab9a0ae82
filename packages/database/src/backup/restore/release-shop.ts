import { DomainError, getErrorDetails, hasPermission, type BackendServices, type SecureStore } from '@pos/domain';
import { findRecord } from '../../records/read-records.ts';
import { runReplicationCycle } from '../../replication/run-replication-cycle.ts';
import { NewerDatabaseError } from '../../schema/migrate-database.ts';
import type { Executor } from '../../sql/index.ts';
import { openDatabase } from '../../storage/open-database.ts';
import { API_KEY_SECRET_KEY } from '../../web-api-sync/settings.ts';
import { openShopDriver } from '../files/database-files.ts';
import type { StorageContext } from '../files/storage-context.ts';
import { keepsDeviceIdentity, readPhoneState, type PhoneState } from './phone-state.ts';

export type SyncServices = BackendServices & { secureStore: SecureStore };

/** A `catch` handler. A full disk and a newer release are not damage, so they stop the restore. */
function ignoreDamage(error: unknown): null {
  if (error instanceof NewerDatabaseError || getErrorDetails(error, 'storageFull')) throw error;
  return null;
}

async function assertMayRestore(executor: Executor, staffId: string | null): Promise<void> {
  const staff = staffId === null ? null : await findRecord(executor, 'staff', staffId);
  if (!staff || !hasPermission(staff, 'administerShop'))
    throw new DomainError({ code: 'permissionDenied', permission: 'administerShop' });
}

/**
 * Checks that `staffId` may replace the current shop, pushes its pending records if it can, and returns its state.
 * Returns null when the database cannot be read.
 */
export async function releaseShop(
  context: StorageContext,
  staffId: string | null,
  syncServices?: SyncServices,
): Promise<PhoneState | null> {
  const database = await openShopDriver(context)
    .then((driver) => openDatabase(driver, context.cryptography))
    .catch(ignoreDamage);
  if (!database) return null;
  try {
    const phone = await readPhoneState(database.executor).catch(ignoreDamage);
    if (!phone?.shop) return phone;
    await assertMayRestore(database.executor, staffId);
    // A restore must work offline. Records that are not pushed stay in the safety copy.
    if (syncServices) await runReplicationCycle({ ...context, ...syncServices, database }).catch(() => {});
    return phone;
  } finally {
    await database.close();
  }
}

/** Deletes the secrets of the connections that the restored database does not have. */
export async function deleteSyncSecrets(
  { secureStore, accountService }: SyncServices,
  phone: PhoneState,
  restoredShopId: string,
): Promise<void> {
  await secureStore.deleteSecret(API_KEY_SECRET_KEY);
  if (!keepsDeviceIdentity(phone, restoredShopId)) await accountService.signOut();
}
