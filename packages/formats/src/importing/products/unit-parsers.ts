import { ALL_UNITS, getUnitLabel, getUnitQuantityCode, PACK_SIZE_UNITS, type PackSize, type Unit } from '@pos/domain';
import { CellProblem, parsePrice, parseSignedQuantity, type CellParser } from '../cell-parsers.ts';

const OTHER_SPELLINGS: Partial<Record<Unit, string[]>> = {
  piece: ['each', 'ea', 'nag', 'पीस'],
  kilogram: ['kilo', 'kilogramme', 'किग्रा', 'किलोग्राम'],
  gram: ['gm', 'gr', 'grm', 'gramme'],
  litre: ['liter', 'lt', 'lit'],
  millilitre: ['milliliter', 'mililitre'],
  metre: ['meter'],
  pack: ['packet', 'pkt', 'pk', 'pouch', 'sachet', 'strip'],
  carton: ['case', 'peti', 'पेटी'],
  bag: ['sack', 'bori', 'katta'],
  dozen: ['dzn', 'dz'],
  tablet: ['tab'],
  squareFoot: ['square feet'],
};

function getSpellingKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/\(.*\)|[\s.]/g, '')
    .replace(/s$/, '');
}

const UNITS_BY_SPELLING = new Map(
  ALL_UNITS.flatMap((unit) => {
    const labels = [getUnitLabel(unit, 'en'), getUnitLabel(unit, 'en', 0), getUnitLabel(unit, 'hi')];
    const spellings = [unit, getUnitQuantityCode(unit), ...labels, ...(OTHER_SPELLINGS[unit] ?? [])];
    // OTH is the GST code of every unit that has none of its own.
    return spellings.filter((text) => text !== 'OTH').map((text) => [getSpellingKey(text), unit] as const);
  }),
);

export const parseUnit: CellParser<Unit> = (text) =>
  /^none$/i.test(text) ? undefined : (UNITS_BY_SPELLING.get(getSpellingKey(text)) ?? new CellProblem('unknownUnit'));

/** Reads "12", "12.0 PCS" or "500g". */
export function parseMeasure(text: string): { quantityMilli: number; unit: Unit | undefined } | CellProblem {
  const [, numberText = text, unitText = ''] = /^(\P{L}+)(\p{L}.*)$/u.exec(text) ?? [];
  const quantityMilli = parseSignedQuantity(numberText);
  const unit = unitText === '' ? undefined : parseUnit(unitText);
  if (quantityMilli instanceof CellProblem) return quantityMilli;
  return unit instanceof CellProblem ? unit : { quantityMilli, unit };
}

/** Reads "44", "44/kg" or "₹44 per kg". */
export function parsePriceWithUnit(text: string): { pricePaise?: number; unit?: Unit } | CellProblem {
  const [, priceText = text, unitText = ''] = /^(.+?)\s*(?:\/|\bper\b|प्रति)\s*(\p{L}.*)$/iu.exec(text) ?? [];
  const pricePaise = parsePrice(priceText);
  const unit = unitText === '' ? undefined : parseUnit(unitText);
  if (pricePaise instanceof CellProblem) return pricePaise;
  return unit instanceof CellProblem ? unit : { pricePaise, unit };
}

/** Returns undefined for a size that is not an amount in a unit, such as "XL" or "4 x 25 g". */
export function findPackSize(text: string): PackSize | undefined {
  const measure = parseMeasure(text);
  if (measure instanceof CellProblem) return undefined;
  const { quantityMilli, unit } = measure;
  return unit && PACK_SIZE_UNITS.includes(unit) && quantityMilli > 0 ? { quantityMilli, unit } : undefined;
}
