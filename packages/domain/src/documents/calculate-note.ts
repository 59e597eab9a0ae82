/** A note is a return, a credit note or a purchase return. See "Returns and notes" in docs/gst-rules.md. */
import { DomainError } from '../domain-error.ts';
import { isLineTaxInclusive, sumTaxAmounts, type DocumentTotals, type TaxAmounts } from '../gst/index.ts';
import { multiplyAndDivide, roundToRupee, sumBy } from '../numbers/index.ts';
import type { BusinessDocument, DocumentLine } from '../records/index.ts';

export type ReturnReason = NonNullable<BusinessDocument['returnReason']>;
export type NoteLine = Omit<DocumentLine, 'stockDeltaMilli'>;

export interface NoteAmounts {
  lines: NoteLine[];
  totals: DocumentTotals;
}

/** The part of `line` that no note has credited. */
export interface LineRemainder extends TaxAmounts {
  line: DocumentLine;
  quantityMilli: number;
}

export interface NoteRequest {
  reason: ReturnReason;
  /** Paise including tax for a `priceAdjustment`; otherwise the quantity in thousandths. */
  valuesByLineId: Record<string, number>;
}

type CitedAmounts = Pick<BusinessDocument, 'lines' | 'totals'>;

function clampToRange(value: number, maxValue: number): number {
  return Math.max(0, Math.min(maxValue, value));
}

export function getLineRemainders(cited: CitedAmounts, earlierNotes: readonly NoteAmounts[]): LineRemainder[] {
  const noteLines = earlierNotes.flatMap((note) => note.lines);
  return cited.lines.map((line) => {
    const creditedLines = noteLines.filter((noteLine) => noteLine.citedLineId === line.id);
    const getRemaining = (field: keyof TaxAmounts | 'quantityMilli') =>
      line[field] - sumBy(creditedLines, (creditedLine) => creditedLine[field]);
    return {
      line,
      quantityMilli: getRemaining('quantityMilli'),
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

function creditQuantity(remainder: LineRemainder, quantityMilli: number, reason: ReturnReason): NoteLine {
  const { line, quantityMilli: remainingMilli } = remainder;
  if (quantityMilli > remainingMilli)
    throw new DomainError({ code: 'returnExceedsQuantity', itemName: line.name, remainingMilli });
  const scaleAmount = (amountPaise: number) => multiplyAndDivide([amountPaise, quantityMilli], line.quantityMilli);
  // Damaged goods cannot be sold again, so their cost is not recovered.
  const recoveredCostPaise = reason === 'damaged' ? 0 : scaleAmount(line.costPaise ?? 0);
  return {
    ...line,
    ...calculateShare(remainder, quantityMilli, remainingMilli),
    citedLineId: line.id,
    quantityMilli,
    amountPaise: line.amountPaise === null ? null : scaleAmount(line.amountPaise),
    grossPaise: scaleAmount(line.grossPaise),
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
  { reason, valuesByLineId }: NoteRequest,
): NoteAmounts {
  const lines = getLineRemainders(cited, earlierNotes).flatMap((remainder) => {
    const value = valuesByLineId[remainder.line.id];
    if (!value) return [];
    return reason === 'priceAdjustment' ? creditAmount(remainder, value) : creditQuantity(remainder, value, reason);
  });
  const sums = sumTaxAmounts(lines);
  const subtotalPaise = sumBy(lines, (line) => line.grossPaise);
  const netPaise = sumBy(lines, (line) => (isLineTaxInclusive(line) ? line.totalPaise : line.taxablePaise));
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
