import {
  bulkConversionFactorSchema,
  MAX_QUANTITY_MILLI,
  MILLI_PER_UNIT,
  PAISE_PER_RUPEE,
  type ProductImportRow,
  type Unit,
} from '@pos/domain';
import { parsePrice, parseQuantity } from '../cell-parsers.ts';
import type { RowReader } from '../row-reader.ts';
import type { ProductImportField } from './product-columns.ts';
import { parseUnit } from './unit-parsers.ts';

/** Returns `row`, whose prices and quantities are per larger unit, with them per `unit`. */
function convertToSmallerUnit(
  row: ProductImportRow,
  bulkUnit: Unit,
  unit: Unit,
  conversionFactor: number,
): ProductImportRow {
  const { fields } = row;
  const dividePrice = (pricePaise: number | null | undefined, round = Math.round) =>
    pricePaise ? Math.max(1, round(pricePaise / conversionFactor)) : undefined;
  const multiplyQuantity = (quantityMilli: number | undefined) => quantityMilli && quantityMilli * conversionFactor;
  return {
    ...row,
    stockMilli: multiplyQuantity(row.stockMilli),
    fields: {
      ...fields,
      unit,
      bulkUnit: { unit: bulkUnit, conversionFactor, salePricePaise: fields.salePricePaise ?? null },
      salePricePaise: dividePrice(fields.salePricePaise),
      wholesalePricePaise: dividePrice(fields.wholesalePricePaise),
      purchasePricePaise: dividePrice(fields.purchasePricePaise),
      mrpPaise: dividePrice(fields.mrpPaise, Math.ceil),
      reorderLevelMilli: multiplyQuantity(fields.reorderLevelMilli),
    },
  };
}

/**
 * Returns `row` with its second unit. This app's files count in the smaller unit and name a bulk unit; Vyapar and
 * myBillBook count in the larger one and name a secondary unit.
 */
export function readSecondUnit(reader: RowReader<ProductImportField>, row: ProductImportRow): ProductImportRow {
  const bulkUnit = reader.readCell('bulkUnit', parseUnit);
  const secondUnit = bulkUnit ?? reader.readCell('secondaryUnit', parseUnit);
  const { unit = 'piece', reorderLevelMilli = 0 } = row.fields;
  // A kilogram or a litre already sells in thousandths, and a price per gram would lose paise.
  const isThousandth =
    (unit === 'kilogram' && secondUnit === 'gram') || (unit === 'litre' && secondUnit === 'millilitre');
  if (!secondUnit || secondUnit === unit || isThousandth) return row;

  const conversionFactor = (reader.readCell('conversionFactor', parseQuantity) ?? 0) / MILLI_PER_UNIT;
  if (!bulkConversionFactorSchema.safeParse(conversionFactor).success) {
    reader.reportProblem('conversionFactor', 'conversionFactor');
    return row;
  }
  if (bulkUnit) {
    const salePricePaise = reader.readCell('bulkPrice', parsePrice) ?? null;
    return { ...row, fields: { ...row.fields, bulkUnit: { unit: bulkUnit, conversionFactor, salePricePaise } } };
  }
  if (Math.max(Math.abs(row.stockMilli ?? 0), reorderLevelMilli) * conversionFactor > MAX_QUANTITY_MILLI) {
    reader.reportProblem('conversionFactor', 'tooLarge');
    return row;
  }
  // Shops often enter the price of one piece against the box.
  const hasLowUnitPrice = (row.fields.salePricePaise ?? Infinity) / conversionFactor < PAISE_PER_RUPEE;
  if (hasLowUnitPrice) reader.reportProblem('salePrice', 'lowConvertedPrice');
  return convertToSmallerUnit({ ...row, hasLowUnitPrice }, unit, secondUnit, conversionFactor);
}
