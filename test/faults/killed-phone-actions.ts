/** A simulated phone that can also import, and report on its own consistency after a kill. */
import { flushCompileCache } from 'node:module';
import { importProducts, updateSummaries } from '@pos/database';
import { addNote } from '@pos/database/testing';
import { openPhone } from '../../apps/server/test/phone-actions.ts';
import { inspectConsistency } from './inspect-consistency.ts';

export async function createActions(options) {
  // Node writes this cache at exit, which a killed process never reaches.
  flushCompileCache();
  const { phone, actions } = await openPhone(options);
  return {
    ...actions,
    updateSummaries: () => updateSummaries(phone.database),
    returnInvoice: (invoice) => addNote(phone, invoice, { refundMode: 'cash' }),
    /** Creates or updates `rowCount` products, and sets the price of each to `rowCount` paise. */
    async importPriceList(rowCount) {
      const rows = Array.from({ length: rowCount }, (_, index) => ({
        rowNumber: index + 2,
        name: `Imported ${index}`,
        fields: { salePricePaise: rowCount },
        stockMilli: 5000,
      }));
      await importProducts(phone, { rows, options: { taxInclusive: true, updatesStock: true } });
    },
    inspectDatabase: async () => ({ ...(await actions.dumpShop()), ...(await inspectConsistency(phone.database)) }),
  };
}
