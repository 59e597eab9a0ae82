import { formatQuantityWithUnit, type Language, type Unit } from '@pos/domain';

/** "+3 pcs" or "−1.5 kg". */
export function formatStockDelta(stockDeltaMilli: number, unit: Unit, language: Language): string {
  return (stockDeltaMilli < 0 ? '−' : '+') + formatQuantityWithUnit(Math.abs(stockDeltaMilli), unit, language);
}
