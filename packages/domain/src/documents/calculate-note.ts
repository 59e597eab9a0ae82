/** A note is a return, a credit note or a purchase return. See "Returns and notes" in docs/gst-rules.md. */
import { DomainError } from '../domain-error.ts';
import { isLineTaxInclusive, sumTaxAmounts, type DocumentTotals, type TaxAmounts } from '../gst/index.ts';
import { MILLI_PER_UNIT, multiplyAndDivide, roundToRupee, sumBy } from '../numbers/index.ts';
import type { BusinessDocument, DocumentLine, Product } from '../records/index.ts';
import { findLineProduct, getStockQuantity, isBulkLine } from '../sales/index.ts';

export type ReturnReason = NonNullable<BusinessDocument['returnReason']>;
export type NoteLine = Omit<DocumentLine, 'stockDeltaMilli'>;

export interface NoteAmounts {
  lines: NoteLine[];
  totals: DocumentTotals;
}

/** The part of `line` that no note has credited. */
export interface LineRemainder extends TaxAmounts {
  line: DocumentLine;
  /** In the stock unit, so that part of a carton can remain. */
  quantityMilli: number;
  /** The value of `quantityMilli` before discounts and price adjustments. */
  grossPaise: number;
}

export interface NoteRequest {
  reason: ReturnReason;
  /** Paise including tax for a `priceAdjustment`; otherwise thousandths of the stock unit. */
  valuesByLineId: Record<string, number>;
  productsById: ReadonlyMap<string, Product>;
}

type CitedAmounts = Pick<BusinessDocument, 'lines' | 'totals'>;

function clampToRange(value: number, maxValue: number): number {
  return Math.max(0, Math.min(maxValue, value));
}

/** Returns the one of `amounts` that is comparable with the price of `line`. */
function getNetAmount(line: NoteLine, amounts: TaxAmounts = line): number {
  return isLineTaxInclusive(line) ? amounts.totalPaise : amounts.taxablePaise;
}

/** A line in a bulk unit saves only its conversion factor, so its product names the stock unit. */
export function getStockUnit(line: DocumentLine, productsById: NoteRequest['productsById']): Product['unit'] {
  return isBulkLine(line) ? (findLineProduct(line, productsById)?.unit ?? 'piece') : line.unit;
}

export function getLineRemainders(cited: CitedAmounts, earlierNotes: readonly NoteAmounts[]): LineRemainder[] {
  const noteLines = earlierNotes.flatMap((note) => note.lines);
  return cited.lines.map((line) => {
    const creditedLines = noteLines.filter((noteLine) => noteLine.citedLineId === line.id);
    const returnedLines = creditedLines.filter((creditedLine) => creditedLine.quantityMilli > 0);
    const getRemaining = (field: keyof TaxAmounts) =>
      line[field] - sumBy(creditedLines, (creditedLine) => creditedLine[field]);
    return {
      line,
      quantityMilli: getStockQuantity(line) - sumBy(creditedLines, getStockQuantity),
      grossPaise: line.grossPaise - sumBy(returnedLines, (returnedLine) => returnedLine.grossPaise),
      taxablePaise: getRemaining('taxablePaise'),
      cgstPaise: getRemaining('cgstPaise'),
      sgstPaise: getRemaining('sgstPaise'),
      igstPaise: getRemaining('igstPaise'),
      totalPaise: getRemaining('totalPaise'),
    };
  });
}

function calculateShare(remainder: TaxAmounts, numerator: number, denominator: number): TaxAmounts {
  const scaleAmount = (amountPaise: number) => multiplyAndDivide([amountPaise, numerator], denominator);
  const cgstPaise = scaleAmount(remainder.cgstPaise);
  const sgstPaise = scaleAmount(remainder.sgstPaise);
  const igstPaise = scaleAmount(remainder.igstPaise);
  const taxPaise = cgstPaise + sgstPaise + igstPaise;
  const taxablePaise = clampToRange(scaleAmount(remainder.totalPaise) - taxPaise, remainder.taxablePaise);
  return { taxablePaise, cgstPaise, sgstPaise, igstPaise, totalPaise: taxablePaise + taxPaise };
}

function creditAmount(remainder: LineRemainder, amountPaise: number): NoteLine {
  const { line, totalPaise: remainingPaise } = remainder;
  if (amountPaise > remainingPaise)
    throw new DomainError({ code: 'creditExceedsAmount', itemName: line.name, remainingPaise });
  const amounts = calculateShare(remainder, amountPaise, remainingPaise);
  return {
    ...line,
    ...amounts,
    citedLineId: line.id,
    quantityMilli: 0,
    amountPaise: amounts.totalPaise,
    grossPaise: amounts.totalPaise,
    discountBasisPoints: 0,
    discountPaise: 0,
    costPaise: line.costPaise === null ? null : 0,
  };
}

/** Whole bulk units and whole lines keep the unit that was billed. Any other quantity is stated in the stock unit. */
function getQuantityFields(line: DocumentLine, stockQuantityMilli: number, { productsById }: NoteRequest) {
  const { conversionFactor } = line;
  const isWhole =
    stockQuantityMilli % (conversionFactor * MILLI_PER_UNIT) === 0 || stockQuantityMilli === getStockQuantity(line);
  if (isWhole || !isBulkLine(line)) return { quantityMilli: stockQuantityMilli / conversionFactor };
  return {
    quantityMilli: stockQuantityMilli,
    unit: getStockUnit(line, productsById),
    conversionFactor: 1,
    unitPricePaise: multiplyAndDivide([line.unitPricePaise], conversionFactor),
    listPricePaise: null,
  };
}

function creditQuantity(remainder: LineRemainder, quantityMilli: number, request: NoteRequest): NoteLine {
  const { line, quantityMilli: remainingMilli } = remainder;
  if (quantityMilli > remainingMilli)
    throw new DomainError({ code: 'returnExceedsQuantity', itemName: line.name, remainingMilli });
  const scaleAmount = (amountPaise: number) => multiplyAndDivide([amountPaise, quantityMilli], getStockQuantity(line));
  // Damaged goods cannot be sold again, so their cost is not recovered.
  const recoveredCostPaise = request.reason === 'damaged' ? 0 : scaleAmount(line.costPaise ?? 0);
  const amounts = calculateShare(remainder, quantityMilli, remainingMilli);
  // Scaling the gross amount itself would show the rounding of the taxes as a discount.
  const remainingDiscountPaise = Math.max(0, remainder.grossPaise - getNetAmount(line, remainder));
  return {
    ...line,
    ...amounts,
    ...getQuantityFields(line, quantityMilli, request),
    citedLineId: line.id,
    amountPaise: line.amountPaise === null ? null : scaleAmount(line.amountPaise),
    grossPaise:
      getNetAmount(line, amounts) + multiplyAndDivide([remainingDiscountPaise, quantityMilli], remainingMilli),
    discountPaise: scaleAmount(line.discountPaise),
    costPaise: line.costPaise === null ? null : recoveredCostPaise,
  };
}

/** Rounds the running sum of the notes and not each note, so that together they equal the cited total. */
function calculateNoteTotal(cited: CitedAmounts, earlierNotes: readonly NoteAmounts[], lines: NoteLine[]): number {
  const earlierPaise = sumBy(earlierNotes, (note) => note.totals.totalPaise);
  const remainingPaise = cited.totals.totalPaise - earlierPaise;
  const creditedPaise = sumTaxAmounts([...earlierNotes.flatMap((note) => note.lines), ...lines]).totalPaise;
  const isLastNote = creditedPaise === sumTaxAmounts(cited.lines).totalPaise;
  return clampToRange(isLastNote ? remainingPaise : roundToRupee(creditedPaise) - earlierPaise, remainingPaise);
}

/** Throws `returnExceedsQuantity` or `creditExceedsAmount`. `earlierNotes` must not include cancelled notes. */
export function calculateNote(
  cited: CitedAmounts,
  earlierNotes: readonly NoteAmounts[],
  request: NoteRequest,
): NoteAmounts {
  const { reason, valuesByLineId } = request;
  const lines = getLineRemainders(cited, earlierNotes).flatMap((remainder) => {
    const value = valuesByLineId[remainder.line.id];
    if (!value) return [];
    return reason === 'priceAdjustment' ? creditAmount(remainder, value) : creditQuantity(remainder, value, request);
  });
  const sums = sumTaxAmounts(lines);
  const subtotalPaise = sumBy(lines, (line) => line.grossPaise);
  const netPaise = sumBy(lines, (line) => getNetAmount(line));
  const totalPaise = calculateNoteTotal(cited, earlierNotes, lines);
  return {
    lines,
    totals: {
      ...sums,
      subtotalPaise,
      discountPaise: subtotalPaise - netPaise,
      roundOffPaise: totalPaise - sums.totalPaise,
      totalPaise,
    },
  };
}
