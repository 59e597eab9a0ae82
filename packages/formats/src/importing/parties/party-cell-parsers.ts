import {
  getSearchWords,
  getStateName,
  gstinTextSchema,
  LANGUAGES,
  normalizePhone,
  STATE_CODES,
  type PartyType,
} from '@pos/domain';
import { CellProblem, parseCode, parseSignedAmount, type CellParser } from '../cell-parsers.ts';

/** The two-letter codes that Zoho writes, each followed by its GST state code. */
const STATE_ABBREVIATIONS = `JK01 HP02 PB03 CH04 UK05 HR06 DL07 RJ08 UP09 BR10 SK11 AR12 NL13 MN14 MZ15 TR16 ML17 AS18
  WB19 JH20 OD21 OR21 CG22 MP23 GJ24 DN26 DD26 MH27 KA29 GA30 LD31 KL32 TN33 PY34 AN35 TS36 TG36 AP37 AD37 LA38`;

const getStateKey = (text: string) => getSearchWords(text.replace('&', 'and')).join('');

const STATE_CODES_BY_KEY = new Map([
  ...STATE_ABBREVIATIONS.split(/\s+/).map((entry) => [getStateKey(entry.slice(0, 2)), entry.slice(2)] as const),
  ...STATE_CODES.flatMap((code) => [
    [code, code] as const,
    ...LANGUAGES.map((language) => [getStateKey(getStateName(code, language)), code] as const),
  ]),
]);

/** Reads "Madhya Pradesh", "23", "23-Madhya Pradesh" or "MP". */
export const parseState: CellParser<string> = (text) =>
  STATE_CODES_BY_KEY.get(getStateKey(text.replace(/\d/g, '')) || text.padStart(2, '0')) ??
  new CellProblem('unknownState');

/** Takes the first of several numbers, or one that a spreadsheet has formatted as "9,87,65,43,210". */
export const parsePhone: CellParser<string> = (text) => {
  const code = parseCode(text);
  if (typeof code !== 'string') return code;
  return (
    normalizePhone(code.replace(/[,/;].*/, '')) ??
    normalizePhone(code.replace(/,|\.0+$/g, '')) ??
    new CellProblem('phoneFormat')
  );
};

export const parseGstin: CellParser<string> = (text) =>
  gstinTextSchema.safeParse(text).data ?? new CellProblem('gstinFormat');

export const parsePartyType: CellParser<PartyType> = (text) => {
  if (/customer|client|debtor|ग्राहक/i.test(text)) return 'customer';
  return /supplier|vendor|creditor|सप्लायर/i.test(text) ? 'supplier' : new CellProblem('unknownPartyType');
};

/** Reads "1,200", or "1,200 Dr" and "1,200 Cr", which also say that the party or the shop owes it. */
export const parseBalance: CellParser<{ balancePaise?: number; receivablePaise?: number }> = (text) => {
  const [, numberText = text, side] = /^(.*?)\s*(dr|cr)\.?$/i.exec(text) ?? [];
  const amountPaise = parseSignedAmount(numberText);
  if (amountPaise instanceof CellProblem) return amountPaise;
  if (side === undefined) return { balancePaise: amountPaise };
  return { receivablePaise: side.toLowerCase() === 'dr' ? amountPaise : -amountPaise };
};
