import { getStateName, type PartyWithBalance } from '@pos/domain';
import type { SpreadsheetCell } from '../../spreadsheet/sheet.ts';
import { createExportRows, createRupeesCell, createYesOrNoCell, type ExportColumns } from '../export-columns.ts';

const COLUMNS: ExportColumns<PartyWithBalance> = {
  Name: (party) => party.name,
  'Party type': (party) => (party.type === 'customer' ? 'Customer' : 'Supplier'),
  Phone: (party) => party.phone,
  Address: (party) => party.address || null,
  GSTIN: (party) => party.gstin,
  State: ({ stateCode }) => stateCode && getStateName(stateCode, 'en'),
  Wholesale: (party) => createYesOrNoCell(party.isWholesale),
  'Credit limit': (party) => createRupeesCell(party.creditLimitPaise),
  'Opening balance': (party) => createRupeesCell(party.openingBalancePaise),
  'Current balance (do not edit)': (party) => createRupeesCell(party.balancePaise),
  'App ID (do not edit)': (party) => party.id,
};

/** Returns the headings and a row for each party, in a form that `PARTY_IMPORT_FORMAT` reads back. */
export function createPartyExportRows(parties: readonly PartyWithBalance[]): SpreadsheetCell[][] {
  return createExportRows(COLUMNS, parties);
}
