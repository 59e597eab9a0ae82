import type { Language } from './language.ts';
import { formatQuantity, MILLI_PER_UNIT } from './numbers/index.ts';

/** `uqc` is the GST portal's unit quantity code. `en` holds the singular and the plural label. */
const UNITS = {
  piece: { uqc: 'PCS', en: ['pc', 'pcs'], hi: 'नग' },
  kilogram: { uqc: 'KGS', en: ['kg', 'kg'], hi: 'किलो' },
  gram: { uqc: 'GMS', en: ['g', 'g'], hi: 'ग्राम' },
  litre: { uqc: 'LTR', en: ['L', 'L'], hi: 'लीटर' },
  millilitre: { uqc: 'MLT', en: ['ml', 'ml'], hi: 'मि.ली.' },
  metre: { uqc: 'MTR', en: ['m', 'm'], hi: 'मीटर' },
  pack: { uqc: 'PAC', en: ['pack', 'packs'], hi: 'पैकेट' },
  box: { uqc: 'BOX', en: ['box', 'boxes'], hi: 'डिब्बा' },
  carton: { uqc: 'CTN', en: ['carton', 'cartons'], hi: 'कार्टन' },
  bag: { uqc: 'BAG', en: ['bag', 'bags'], hi: 'बोरी' },
  bottle: { uqc: 'BTL', en: ['bottle', 'bottles'], hi: 'बोतल' },
  can: { uqc: 'CAN', en: ['can', 'cans'], hi: 'कैन' },
  dozen: { uqc: 'DOZ', en: ['dozen', 'dozen'], hi: 'दर्जन' },
  pair: { uqc: 'PRS', en: ['pair', 'pairs'], hi: 'जोड़ी' },
  set: { uqc: 'SET', en: ['set', 'sets'], hi: 'सेट' },
  bundle: { uqc: 'BDL', en: ['bundle', 'bundles'], hi: 'बंडल' },
  roll: { uqc: 'ROL', en: ['roll', 'rolls'], hi: 'रोल' },
  tablet: { uqc: 'TBS', en: ['tablet', 'tablets'], hi: 'गोली' },
  quintal: { uqc: 'QTL', en: ['quintal', 'quintals'], hi: 'क्विंटल' },
  tonne: { uqc: 'TON', en: ['tonne', 'tonnes'], hi: 'टन' },
  squareFoot: { uqc: 'SQF', en: ['sq ft', 'sq ft'], hi: 'वर्ग फ़ुट' },
  number: { uqc: 'NOS', en: ['no', 'nos'], hi: 'संख्या' },
  unit: { uqc: 'UNT', en: ['unit', 'units'], hi: 'यूनिट' },
  hour: { uqc: 'OTH', en: ['hour', 'hours'], hi: 'घंटा' },
} as const;

export type Unit = keyof typeof UNITS;
export const ALL_UNITS = Object.keys(UNITS) as Unit[];
export const PACK_SIZE_UNITS: Unit[] = ['gram', 'kilogram', 'millilitre', 'litre', 'piece', 'metre'];

/** The amount in one pack, such as 500 ml. It describes the product and does not affect stock. */
export interface PackSize {
  quantityMilli: number;
  unit: Unit;
}

const THOUSANDTH_UNITS: Partial<Record<Unit, Unit>> = { kilogram: 'gram', litre: 'millilitre' };

export function getUnitQuantityCode(unit: Unit): string {
  return UNITS[unit].uqc;
}

export function getUnitLabel(unit: Unit, language: Language, quantityMilli = MILLI_PER_UNIT): string {
  if (language === 'hi') return UNITS[unit].hi;
  const [singular, plural] = UNITS[unit].en;
  return Math.abs(quantityMilli) === MILLI_PER_UNIT ? singular : plural;
}

/** "3 pcs", "1.5 kg". A fraction of a kilogram or litre is shown in grams or millilitres: "750 g". */
export function formatQuantityWithUnit(quantityMilli: number, unit: Unit, language: Language): string {
  const thousandthUnit = THOUSANDTH_UNITS[unit];
  if (thousandthUnit && quantityMilli !== 0 && Math.abs(quantityMilli) < MILLI_PER_UNIT) {
    return `${quantityMilli} ${getUnitLabel(thousandthUnit, language)}`;
  }
  return `${formatQuantity(quantityMilli)} ${getUnitLabel(unit, language, quantityMilli)}`;
}

export function formatPackSize(packSize: PackSize, language: Language): string {
  return formatQuantityWithUnit(packSize.quantityMilli, packSize.unit, language);
}

/** "Chakki Atta 5 kg" */
export function formatItemName(item: { name: string; packSize: PackSize | null }, language: Language): string {
  return item.packSize ? `${item.name} ${formatPackSize(item.packSize, language)}` : item.name;
}
