/** A simulated phone that restores archives, and reports on its own consistency after a kill. */
import { flushCompileCache } from 'node:module';
import { deleteLeftoverFiles } from '@pos/database';
import { openPhone, readShopData } from '../../packages/database/src/backup/test/backup-phone.ts';
import { inspectConsistency } from './inspect-consistency.ts';

export async function createActions({ rootDirectory }) {
  // Node writes this cache at exit, which a killed process never reaches.
  flushCompileCache();
  const phone = openPhone(rootDirectory);
  await deleteLeftoverFiles(phone.fileStore);
  return {
    restoreArchive: async (bytes) =>
      phone.restoreBytes(bytes, { staffId: await phone.withShop((shop) => shop.staffId) }),
    inspectShop: () =>
      phone.withShop(async ({ database, executor, fileStore }) => ({
        ...(await readShopData(executor, fileStore)),
        ...(await inspectConsistency(database)),
      })),
  };
}
