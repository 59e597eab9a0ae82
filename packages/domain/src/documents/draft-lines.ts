import { calculateLineNetPaise, type GstRegistration } from '../gst/index.ts';
import type { DraftLine, Product } from '../records/index.ts';
import { createCustomLine, findLineProduct, refreshSaleLine, type PricingContext } from '../sales/index.ts';

/** The service code of goods transport. */
const FREIGHT_HSN = '9965';

/**
 * Like `refreshSaleLines`, except that a line copied from `agreedLines` (those of a quotation, or of the bill that
 * is being corrected) takes the agreed price as its list price, whatever the catalogue now says.
 */
export function refreshAgreedLines(
  lines: readonly DraftLine[],
  agreedLines: readonly DraftLine[],
  productsById: ReadonlyMap<string, Product>,
  pricing: PricingContext,
): DraftLine[] {
  const agreedLinesById = new Map(agreedLines.map((line) => [line.id, line]));
  return lines.map((line) => {
    const currentLine = refreshSaleLine(line, findLineProduct(line, productsById), pricing);
    const agreedLine = agreedLinesById.get(line.id);
    if (line.productId === null || agreedLine?.unit !== line.unit) return currentLine;
    return {
      ...currentLine,
      unit: line.unit,
      conversionFactor: line.conversionFactor,
      quantityMilli: line.quantityMilli,
      unitPricePaise: line.unitPricePaise,
      listPricePaise: agreedLine.unitPricePaise,
      taxInclusive: agreedLine.taxInclusive,
    };
  });
}

/** Returns an unpriced freight line at the GST rate of the largest of `lines`, which is the principal supply. */
export function createFreightLine(
  id: string,
  name: string,
  lines: readonly DraftLine[],
  registration: GstRegistration,
): DraftLine {
  const [largestLine] = [...lines].sort((a, b) => calculateLineNetPaise(b) - calculateLineNetPaise(a));
  const gstRateBasisPoints = largestLine?.gstRateBasisPoints ?? 0;
  return {
    ...createCustomLine(id, { name, unitPricePaise: 0, gstRateBasisPoints, taxInclusive: false }),
    kind: 'freight',
    hsn: registration === 'regular' ? FREIGHT_HSN : null,
  };
}
