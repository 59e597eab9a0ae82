import {
  MAX_AMOUNT_PAISE,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY_MILLI,
  MAX_UNIT_PRICE_PAISE,
  PAISE_DECIMAL_COUNT,
  parseDecimal,
  QUANTITY_DECIMAL_COUNT,
  type ImportProblemCode,
} from '@pos/domain';

export class CellProblem {
  readonly code: ImportProblemCode;

  constructor(code: ImportProblemCode) {
    this.code = code;
  }
}

/** Receives text that is not empty. Undefined means that the text stands for no value. */
export type CellParser<Value> = (text: string) => Value | CellProblem | undefined;

/** Other apps export more decimals than a paisa has, so the rest is rounded. */
function parseRoundedDecimal(text: string, decimalCount: number): number | null {
  const exactResult = parseDecimal(text, decimalCount);
  if (exactResult.isValid) return exactResult.value;
  const shortenedText = text.replace(/\.\d+(?=\D*$)/, (fraction) => fraction.slice(0, decimalCount + 2));
  const result = parseDecimal(shortenedText, decimalCount + 1);
  return result.isValid ? Math.round(result.value / 10) : null;
}

/** "(50)" and "50-", as accountants write them, → "-50"; "50 Rs" → "50"; "1 200" → "1,200". */
function removeNotation(text: string): string {
  return text
    .replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2')
    .replace(/\s*(rs|inr|rupees|रु)\.?$/i, '')
    .replace(/(\d)\s(?=\d)/g, '$1,');
}

function createNumberParser(decimalCount: number, maxMagnitude: number, sign: 'signed' | 'unsigned') {
  return (text: string): number | CellProblem => {
    const value = /^\d+$/.test(text)
      ? Number(text) * 10 ** decimalCount
      : parseRoundedDecimal(removeNotation(text), decimalCount);
    if (value === null) return new CellProblem('notANumber');
    if (value < 0 && sign === 'unsigned') return new CellProblem('negative');
    return Math.abs(value) > maxMagnitude ? new CellProblem('tooLarge') : value;
  };
}

export const parseAmount = createNumberParser(PAISE_DECIMAL_COUNT, MAX_AMOUNT_PAISE, 'unsigned');
export const parseSignedAmount = createNumberParser(PAISE_DECIMAL_COUNT, MAX_AMOUNT_PAISE, 'signed');
export const parseQuantity = createNumberParser(QUANTITY_DECIMAL_COUNT, MAX_QUANTITY_MILLI, 'unsigned');
export const parseSignedQuantity = createNumberParser(QUANTITY_DECIMAL_COUNT, MAX_QUANTITY_MILLI, 'signed');
const parseUnitPrice = createNumberParser(PAISE_DECIMAL_COUNT, MAX_UNIT_PRICE_PAISE, 'unsigned');

/** Vyapar writes 0, and Loyverse "variable", for a price that was never set. */
export const parsePrice: CellParser<number> = (text) =>
  /^variable$/i.test(text) ? undefined : parseUnitPrice(text) || undefined;

export const parseYesOrNo: CellParser<boolean> = (text) => {
  if (/^(y|yes|true|1|हाँ|हां|incl\w*\.?|with tax)$/i.test(text)) return true;
  return /^(n|no|false|0|नहीं|excl\w*\.?|without tax)$/i.test(text) ? false : new CellProblem('notYesOrNo');
};

/** Returns `text` on one line, without control characters. */
export function normalizeLabel(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export const parseLabel: CellParser<string> = (text) =>
  text.length > MAX_NAME_LENGTH ? new CellProblem('tooLong') : normalizeLabel(text) || undefined;

/** Reads an identifier, without the wrapping that keeps a spreadsheet from taking it for a number: '0713, ="0713". */
export function parseCode(text: string): string | CellProblem | undefined {
  const code = text.replace(/^="(.*)"$|^'(.*)$|^(\d{3,})\.0+$/, '$1$2$3').trim();
  if (/^\d([.,]\d+e\+?|e\+)\d+$/i.test(code)) return new CellProblem('codeDestroyed');
  return code.length > MAX_CODE_LENGTH ? new CellProblem('tooLong') : code || undefined;
}
