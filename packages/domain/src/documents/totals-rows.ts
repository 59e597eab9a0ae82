import {
  getStateTaxName,
  isLineTaxInclusive,
  sumTaxAmounts,
  type DocumentTotals,
  type PricedLine,
  type TaxAmounts,
} from '../gst/index.ts';

export interface TotalsRow {
  label: 'subtotal' | 'discount' | 'taxableValue' | 'cgst' | 'sgst' | 'utgst' | 'igst' | 'roundOff';
  amountPaise: number;
}

export function doPricesIncludeTax(lines: readonly PricedLine[]): boolean {
  return lines.every((line) => line.gstRateBasisPoints === 0 || isLineTaxInclusive(line));
}

/** Returns a row for each tax that is not zero. */
export function getTaxRows(totals: TaxAmounts, shopStateCode: string): TotalsRow[] {
  const rows: TotalsRow[] = [
    { label: 'cgst', amountPaise: totals.cgstPaise },
    { label: getStateTaxName(shopStateCode), amountPaise: totals.sgstPaise },
    { label: 'igst', amountPaise: totals.igstPaise },
  ];
  return rows.filter((row) => row.amountPaise !== 0);
}

/** Returns the rows that stand above the total, on screen and on paper. Taxes appear only when they add to it. */
export function getTotalsRows(
  lines: readonly PricedLine[],
  totals: DocumentTotals,
  shopStateCode: string,
): TotalsRow[] {
  const pricesIncludeTax = doPricesIncludeTax(lines);
  const hasDiscount = totals.discountPaise !== 0;
  const rows: TotalsRow[] = [];
  if (pricesIncludeTax || hasDiscount) rows.push({ label: 'subtotal', amountPaise: totals.subtotalPaise });
  if (hasDiscount) rows.push({ label: 'discount', amountPaise: -totals.discountPaise });
  if (!pricesIncludeTax) {
    rows.push({ label: 'taxableValue', amountPaise: totals.taxablePaise }, ...getTaxRows(totals, shopStateCode));
  }
  if (totals.roundOffPaise !== 0) rows.push({ label: 'roundOff', amountPaise: totals.roundOffPaise });
  return rows;
}

type RatedAmounts = TaxAmounts & { gstRateBasisPoints: number };

/** Returns one row per GST rate, in ascending order. */
export function summarizeTaxByRate(lines: readonly RatedAmounts[]): RatedAmounts[] {
  const rates = [...new Set(lines.map((line) => line.gstRateBasisPoints))].sort((a, b) => a - b);
  return rates.map((gstRateBasisPoints) => ({
    gstRateBasisPoints,
    ...sumTaxAmounts(lines.filter((line) => line.gstRateBasisPoints === gstRateBasisPoints)),
  }));
}
