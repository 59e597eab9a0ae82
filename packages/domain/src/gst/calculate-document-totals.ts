import {
  allocateProportionally,
  BASIS_POINTS_PER_WHOLE,
  MILLI_PER_UNIT,
  multiplyAndDivide,
  roundToRupee,
  sumBy,
} from '../numbers/index.ts';

export interface PricedLine {
  quantityMilli: number;
  unitPricePaise: number;
  discountBasisPoints: number;
  gstRateBasisPoints: number;
  taxInclusive: boolean;
  /** A rupee discount on the whole line. It includes tax when the price does. */
  discountPaise?: number;
  /** A tax-inclusive amount that replaces quantity × price, for "₹20 worth". */
  amountPaise?: number | null;
}

export interface TaxAmounts {
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
  totalPaise: number;
}

export interface LineTotals extends TaxAmounts {
  /** Quantity × price, before any discount. */
  grossPaise: number;
}

export interface DocumentTotals extends TaxAmounts {
  /** The sum of the lines' `grossPaise`. */
  subtotalPaise: number;
  /** What line and bill discounts together take off `subtotalPaise`. */
  discountPaise: number;
  roundOffPaise: number;
}

export interface DocumentTotalsInput<Line extends PricedLine> {
  lines: readonly Line[];
  isIntraState: boolean;
  /** Includes tax. A value above the sum of the line totals is capped at that sum. */
  billDiscountPaise?: number;
}

export function isLineTaxInclusive(line: Pick<PricedLine, 'taxInclusive' | 'amountPaise'>): boolean {
  return line.taxInclusive || typeof line.amountPaise === 'number';
}

export function getTaxPaise(amounts: Pick<TaxAmounts, 'cgstPaise' | 'sgstPaise' | 'igstPaise'>): number {
  return amounts.cgstPaise + amounts.sgstPaise + amounts.igstPaise;
}

/** An inclusive taxable value is `netPaise` minus the rounded taxes, so that the total equals the price. */
export function calculateTaxAmounts(
  netPaise: number,
  options: { gstRateBasisPoints: number; taxInclusive: boolean; isIntraState: boolean },
): TaxAmounts {
  const { gstRateBasisPoints, taxInclusive, isIntraState } = options;
  const divisor = BASIS_POINTS_PER_WHOLE + (taxInclusive ? gstRateBasisPoints : 0);
  const cgstPaise = isIntraState ? multiplyAndDivide([netPaise, gstRateBasisPoints], 2 * divisor) : 0;
  const igstPaise = isIntraState ? 0 : multiplyAndDivide([netPaise, gstRateBasisPoints], divisor);
  const taxPaise = 2 * cgstPaise + igstPaise;
  const taxablePaise = taxInclusive ? netPaise - taxPaise : netPaise;
  return { taxablePaise, cgstPaise, sgstPaise: cgstPaise, igstPaise, totalPaise: taxablePaise + taxPaise };
}

/** Returns the line's amount after its own discount. It includes tax when the price does. */
export function calculateLineNetPaise(line: PricedLine): number {
  const grossFactors =
    typeof line.amountPaise === 'number'
      ? [MILLI_PER_UNIT, line.amountPaise]
      : [line.quantityMilli, line.unitPricePaise];
  const netPaise = multiplyAndDivide(
    [...grossFactors, BASIS_POINTS_PER_WHOLE - line.discountBasisPoints],
    MILLI_PER_UNIT * BASIS_POINTS_PER_WHOLE,
  );
  return Math.max(0, netPaise - (line.discountPaise ?? 0));
}

/** Returns the line's totals before any bill discount. */
export function calculateLineTotals(line: PricedLine, isIntraState: boolean): LineTotals {
  return {
    grossPaise: line.amountPaise ?? multiplyAndDivide([line.quantityMilli, line.unitPricePaise], MILLI_PER_UNIT),
    ...calculateTaxAmounts(calculateLineNetPaise(line), {
      gstRateBasisPoints: line.gstRateBasisPoints,
      taxInclusive: isLineTaxInclusive(line),
      isIntraState,
    }),
  };
}

/** `lines` of the result holds each input line together with its totals. */
export function calculateDocumentTotals<Line extends PricedLine>(
  input: DocumentTotalsInput<Line>,
): DocumentTotals & { lines: (Line & LineTotals)[] } {
  const { isIntraState, billDiscountPaise = 0 } = input;
  const undiscountedLines = input.lines.map((line) => ({ ...line, ...calculateLineTotals(line, isIntraState) }));
  const discountShares = allocateProportionally(
    Math.min(
      billDiscountPaise,
      sumBy(undiscountedLines, (line) => line.totalPaise),
    ),
    undiscountedLines.map((line) => line.totalPaise),
  );
  const lines = undiscountedLines.map((line, index) => {
    const sharePaise = discountShares[index];
    if (!sharePaise) return line;
    const taxOptions = { gstRateBasisPoints: line.gstRateBasisPoints, taxInclusive: true, isIntraState };
    return { ...line, ...calculateTaxAmounts(line.totalPaise - sharePaise, taxOptions) };
  });

  const subtotalPaise = sumBy(lines, (line) => line.grossPaise);
  const netPaise = sumBy(lines, (line) => (isLineTaxInclusive(line) ? line.totalPaise : line.taxablePaise));
  const sums = sumTaxAmounts(lines);
  const totalPaise = roundToRupee(sums.totalPaise);
  return {
    ...sums,
    subtotalPaise,
    discountPaise: subtotalPaise - netPaise,
    roundOffPaise: totalPaise - sums.totalPaise,
    totalPaise,
    lines,
  };
}

export function sumTaxAmounts(amounts: readonly TaxAmounts[]): TaxAmounts {
  return {
    taxablePaise: sumBy(amounts, (amount) => amount.taxablePaise),
    cgstPaise: sumBy(amounts, (amount) => amount.cgstPaise),
    sgstPaise: sumBy(amounts, (amount) => amount.sgstPaise),
    igstPaise: sumBy(amounts, (amount) => amount.igstPaise),
    totalPaise: sumBy(amounts, (amount) => amount.totalPaise),
  };
}
