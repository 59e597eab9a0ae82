/** A simulated phone that restores archives, and reports on its own consistency after a kill. */
import { flushCompileCache } from 'node:module';
import { deleteLeftoverFiles } from '@pos/database';
import { sql } from 'kysely';
import { openPhone, readShopData } from '../../packages/database/src/backup/test/backup-phone.ts';

export async function createActions({ rootDirectory }) {
  // Node writes this cache at exit, which a killed process never reaches.
  flushCompileCache();
  const phone = openPhone(rootDirectory);
  await deleteLeftoverFiles(phone.fileStore);
  return {
    restoreArchive: async (bytes) =>
      phone.restoreBytes(bytes, { staffId: await phone.withShop((shop) => shop.staffId) }),
    inspectShop: () =>
      phone.withShop(async ({ executor, fileStore }) => {
        const { rows } = await sql`PRAGMA integrity_check`.execute(executor);
        return { ...(await readShopData(executor, fileStore)), integrity: rows[0].integrity_check };
      }),
  };
}
