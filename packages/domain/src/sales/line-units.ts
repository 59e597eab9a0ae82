import { multiplyAndDivide } from '../numbers/index.ts';
import { getListPrice } from '../products/index.ts';
import type { DraftLine, Product } from '../records/index.ts';

export function isBulkLine(line: Pick<DraftLine, 'conversionFactor'>): boolean {
  return line.conversionFactor > 1;
}

/** Returns `line` in the product's `bulkUnit` or stock unit, with its price scaled by the conversion factor. */
export function setLineUnit(line: DraftLine, product: Product, isBulk: boolean): DraftLine {
  if (!product.bulkUnit || isBulk === isBulkLine(line)) return line;
  const { unit, conversionFactor } = isBulk ? product.bulkUnit : { unit: product.unit, conversionFactor: 1 };
  const unitPricePaise = multiplyAndDivide([line.unitPricePaise, conversionFactor], line.conversionFactor);
  return { ...line, unit, conversionFactor, unitPricePaise, amountPaise: null };
}

/** Like `setLineUnit`, but takes the catalogue price of the new unit when there is one. */
export function setSaleLineUnit(line: DraftLine, product: Product, isBulk: boolean): DraftLine {
  const convertedLine = setLineUnit(line, product, isBulk);
  if (convertedLine === line) return line;
  const retailPricePaise = getListPrice(product, { isWholesale: false, isBulk: !isBulk });
  const listPricePaise = getListPrice(product, { isWholesale: line.listPricePaise !== retailPricePaise, isBulk });
  return { ...convertedLine, listPricePaise, unitPricePaise: listPricePaise ?? convertedLine.unitPricePaise };
}
