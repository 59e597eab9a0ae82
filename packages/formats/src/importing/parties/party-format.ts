import { getSortKey, MAX_NOTE_LENGTH, type PartyImportRow } from '@pos/domain';
import { parseAmount, parseCode, parseSignedAmount, parseYesOrNo } from '../cell-parsers.ts';
import type { ImportFormat } from '../import-format.ts';
import type { RowReader } from '../row-reader.ts';
import { parseBalance, parseGstin, parsePartyType, parsePhone, parseState } from './party-cell-parsers.ts';

/** From this app's export, Vyapar, myBillBook, Zoho, Loyverse and hand-made sheets. */
const PARTY_HEADINGS = {
  name: `name, party name, display name, customer name, supplier name, vendor name, contact name, company name, party,
    customer, supplier, particulars, नाम, ग्राहक, ग्राहक का नाम`,
  phone: `mobile, mobile no, mobile number, mobile phone, mob no, mob, phone, phone no, phone number, contact no,
    contact number, contact, whatsapp, मोबाइल, फ़ोन, फोन`,
  type: 'party type, contact type, type',
  balance: `current balance, closing balance, balance, bal, outstanding, due, dues, amount due, pending, udhaar, udhar,
    amount, बकाया, उधार`,
  receivable: 'receivable balance, receivable, receivables, to collect, to receive',
  payable: 'payable balance, payable, payables, to pay',
  openingBalance: 'opening balance',
  gstin: 'gstin, gstin uin, gst identification number, gst no, gst number, gstin no, gst',
  state: 'state, billing state, state name, place of supply, place of contact, state code, राज्य',
  address: 'address, billing address, पता',
  city: 'city, billing city, शहर',
  postalCode: 'pincode, postal code, billing code, pin, zip',
  creditLimit: 'credit limit',
  isWholesale: 'wholesale',
  id: 'app id',
};

export type PartyImportField = keyof typeof PARTY_HEADINGS;
type PartyReader = RowReader<PartyImportField>;

function readAddress({ readCell, reportProblem }: PartyReader): string | undefined {
  const parts = [readCell('address', String), readCell('city', String), readCell('postalCode', parseCode)].filter(
    (part) => part !== undefined,
  );
  const address = parts.filter((part, index) => index === 0 || !parts[0]?.includes(part)).join(', ');
  return address.length > MAX_NOTE_LENGTH ? reportProblem('address', 'tooLong') : address || undefined;
}

function readBalance({ readCell, getHeading }: PartyReader): Pick<PartyImportRow, 'balancePaise' | 'receivablePaise'> {
  const receivablePaise = readCell('receivable', parseSignedAmount);
  const payablePaise = readCell('payable', parseSignedAmount);
  if (receivablePaise !== undefined || payablePaise !== undefined) {
    return { receivablePaise: (receivablePaise ?? 0) - Math.abs(payablePaise ?? 0) };
  }
  const balance = readCell('balance', parseBalance) ?? {};
  // myBillBook's "Bal." is negative when the shop owes it, for a supplier too.
  const isSignedByDirection = /^bal\.$/i.test(getHeading('balance'));
  return isSignedByDirection ? { receivablePaise: balance.receivablePaise ?? balance.balancePaise } : balance;
}

function readParty(reader: PartyReader, name: string): PartyImportRow {
  const { readCell } = reader;
  const openingBalance = readCell('openingBalance', parseBalance);
  const { balancePaise, receivablePaise } = readBalance(reader);
  const id = readCell('id', parseCode);
  const creditLimitPaise = readCell('creditLimit', parseAmount);
  return {
    rowNumber: reader.rowNumber,
    id,
    name,
    balancePaise,
    receivablePaise: receivablePaise ?? openingBalance?.receivablePaise,
    fields: {
      type: readCell('type', parsePartyType),
      phone: readCell('phone', parsePhone),
      address: readAddress(reader),
      gstin: readCell('gstin', parseGstin),
      stateCode: readCell('state', parseState),
      isWholesale: readCell('isWholesale', parseYesOrNo),
      // Other apps write 0 for "no limit".
      creditLimitPaise: creditLimitPaise === 0 && id === undefined ? undefined : creditLimitPaise,
      openingBalancePaise: openingBalance?.balancePaise,
    },
  };
}

function createRowParser() {
  const seenRowKeys = new Set<string>();
  return (reader: PartyReader): PartyImportRow | null => {
    const name = reader.readName();
    if (name === undefined) return null;
    const row = readParty(reader, name);
    const key = JSON.stringify({ ...row, rowNumber: 0, name: getSortKey(name) });
    if (seenRowKeys.has(key)) {
      reader.reportProblem('name', 'duplicateRow');
      return null;
    }
    seenRowKeys.add(key);
    return row;
  };
}

export const PARTY_IMPORT_FORMAT: ImportFormat<PartyImportField, PartyImportRow> = {
  headingsByField: PARTY_HEADINGS,
  createRowParser,
};
