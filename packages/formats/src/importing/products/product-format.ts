import { getBarcodeKey, getSortKey, type ProductImportRow, type Unit } from '@pos/domain';
import {
  parseCode,
  parseLabel,
  parsePrice,
  parseQuantity,
  parseSignedQuantity,
  parseYesOrNo,
} from '../cell-parsers.ts';
import type { ImportFormat } from '../import-format.ts';
import type { RowReader } from '../row-reader.ts';
import { createBatchMerger } from './merge-batches.ts';
import { parseBarcode, parseGstRate, parseHsn, parseIsService } from './product-cell-parsers.ts';
import { PRODUCT_HEADINGS, refineProductColumns, type ProductImportField } from './product-columns.ts';
import { readSecondUnit } from './read-second-unit.ts';
import { findPackSize, parseMeasure, parsePriceWithUnit, parseUnit } from './unit-parsers.ts';

type ProductReader = RowReader<ProductImportField>;
const OPTION_FIELDS = ['option1', 'option2', 'option3'] as const;

function readCodes({ readCell, getText, getHeading, reportProblem }: ProductReader) {
  // Vyapar and myBillBook have no barcode column: they keep the barcode as the item code.
  const isCodeBarcode =
    getHeading('barcode') === '' && /^(\d{8}|\d{12,14})$/.test(getText('sku')) && !/sku/i.test(getHeading('sku'));
  const { hsn, isZeroRestored } = readCell('hsn', parseHsn) ?? {};
  if (isZeroRestored) reportProblem('hsn', 'hsnZeroRestored');
  return {
    barcode: readCell('barcode', parseBarcode) ?? (isCodeBarcode ? readCell('sku', parseBarcode) : undefined),
    sku: isCodeBarcode ? undefined : readCell('sku', parseCode),
    hsn,
  };
}

function readPrices({ readCell, getHeading }: ProductReader) {
  const taxRemark = /\b(incl|excl)/i.exec(getHeading('salePrice'))?.[0].toLowerCase();
  return {
    wholesalePricePaise: readCell('wholesalePrice', parsePrice),
    purchasePricePaise: readCell('purchasePrice', parsePrice),
    mrpPaise: readCell('mrp', parsePrice),
    taxInclusive: readCell('taxInclusive', parseYesOrNo) ?? (taxRemark ? taxRemark === 'incl' : undefined),
    ...readCell('gstRate', parseGstRate),
  };
}

function readStock({ readCell, reportProblem }: ProductReader) {
  const unit = readCell('unit', parseUnit);
  const stock = readCell('tracksStock', parseYesOrNo) === false ? undefined : readCell('stock', parseMeasure);
  if (unit && stock?.unit && stock.unit !== unit) {
    reportProblem('stock', 'unitMismatch');
    return { unit, stockMilli: undefined };
  }
  return { unit: unit ?? stock?.unit, stockMilli: stock?.quantityMilli };
}

function readSalePrice({ readCell, reportProblem }: ProductReader, unit: Unit | undefined) {
  const price = readCell('salePrice', parsePriceWithUnit);
  const isPerOtherUnit = unit && price?.unit && price.unit !== unit;
  return {
    unit: unit ?? price?.unit,
    salePricePaise: isPerOtherUnit ? reportProblem('salePrice', 'unitMismatch') : price?.pricePaise,
  };
}

function readProduct(reader: ProductReader, name: string): ProductImportRow {
  const { readCell, getHeading } = reader;
  const { unit, stockMilli } = readStock(reader);
  const sizeText = readCell('packSize', parseLabel);
  const packSize = sizeText === undefined ? undefined : findPackSize(sizeText);
  const variantParts = [...OPTION_FIELDS.map((field) => readCell(field, parseLabel)), packSize ? undefined : sizeText];
  return readSecondUnit(reader, {
    rowNumber: reader.rowNumber,
    id: readCell('id', parseCode),
    name,
    variant: variantParts.filter(Boolean).join(' / ') || undefined,
    categoryName: readCell('category', parseCategory),
    isPurchaseTaxInclusive: readCell('purchaseTaxInclusive', parseYesOrNo),
    isPriceFromMrp: getHeading('mrp') !== '' && getHeading('mrp') === getHeading('salePrice'),
    stockMilli,
    exportedStockMilli: readCell('exportedStock', parseSignedQuantity),
    fields: {
      ...readCodes(reader),
      ...readSalePrice(reader, unit),
      ...readPrices(reader),
      packSize,
      isService: readCell('type', parseIsService),
      isLoose: readCell('isLoose', parseYesOrNo),
      reorderLevelMilli: readCell('reorderLevel', parseQuantity),
    },
  });
}

/** Vyapar joins several categories with "<>". A product here has one. */
function parseCategory(text: string) {
  const firstName = text.split('<>')[0]?.trim();
  return firstName ? parseLabel(firstName) : undefined;
}

function getItemKey({ name, variant, fields }: ProductImportRow): string {
  return getSortKey([name, variant, fields.packSize?.quantityMilli].join());
}

function createRowParser() {
  const rowsByVariantGroup = new Map<string, ProductImportRow>();
  const rowsByBarcodeKey = new Map<string, ProductImportRow>();
  const mergeBatch = createBatchMerger();

  /** Returns null for a repeat of an earlier row, and drops a barcode that an earlier row gave another product. */
  function claimBarcode(reader: ProductReader, row: ProductImportRow): ProductImportRow | null {
    if (!row.fields.barcode) return row;
    const key = getBarcodeKey(row.fields.barcode);
    const earlierRow = rowsByBarcodeKey.get(key);
    if (!earlierRow) {
      rowsByBarcodeKey.set(key, row);
      return row;
    }
    const isRepeat = getItemKey(earlierRow) === getItemKey(row);
    reader.reportProblem(reader.getText('barcode') ? 'barcode' : 'sku', isRepeat ? 'duplicateRow' : 'duplicateBarcode');
    row.fields.barcode = undefined;
    return isRepeat ? null : row;
  }

  return (reader: ProductReader): ProductImportRow | null => {
    if (/^inactive$/i.test(reader.getText('status'))) {
      reader.reportProblem('status', 'inactive');
      return null;
    }
    // Loyverse gives the name and category only on the first of an item's variants.
    const variantGroup = reader.getText('variantGroup');
    const previousVariant = rowsByVariantGroup.get(variantGroup);
    const name = reader.readName(previousVariant?.name);
    if (name === undefined) return null;

    const row = readProduct(reader, name);
    row.categoryName ??= previousVariant?.categoryName;
    if (variantGroup !== '') rowsByVariantGroup.set(variantGroup, row);
    return mergeBatch(reader, row) ? null : claimBarcode(reader, row);
  };
}

export const PRODUCT_IMPORT_FORMAT: ImportFormat<ProductImportField, ProductImportRow> = {
  headingsByField: PRODUCT_HEADINGS,
  refineColumns: refineProductColumns,
  createRowParser,
};
