/** A simulated phone that can also import, and report on its own consistency after a kill. */
import { flushCompileCache } from 'node:module';
import { importProducts, rebuildProjections } from '@pos/database';
import { dumpProjections } from '@pos/database/testing';
import { sql } from 'kysely';
import { openPhone } from '../../apps/server/test/phone-actions.ts';

export async function createActions(options) {
  // Node writes this cache at exit, which a killed process never reaches.
  flushCompileCache();
  const { phone, actions } = await openPhone(options);
  return {
    ...actions,
    /** Imports the same `rowCount` products each time, so that a partial import would leave two prices. */
    async importPriceList(rowCount, salePricePaise) {
      const rows = Array.from({ length: rowCount }, (_, index) => ({
        rowNumber: index + 2,
        name: `Imported ${index}`,
        fields: { salePricePaise },
      }));
      await importProducts(phone, { rows, options: { taxInclusive: true, updatesStock: true } });
    },
    async inspectDatabase() {
      const { records, projections } = await actions.dumpShop();
      const { rows } = await sql`PRAGMA integrity_check`.execute(phone.executor);
      await rebuildProjections(phone.database);
      return {
        records,
        projections,
        integrity: rows[0].integrity_check,
        rebuiltProjections: await dumpProjections(phone.executor),
      };
    },
  };
}
