import { formatQuantity, getUnitLabel, MILLI_PER_UNIT, type Category, type StockedProduct } from '@pos/domain';
import type { SpreadsheetCell } from '../../spreadsheet/sheet.ts';
import { createExportRows, createRupeesCell, createYesOrNoCell, type ExportColumns } from '../export-columns.ts';

const ZERO_RATE_CELLS = { nilRated: 0, exempt: 'Exempt', nonGst: 'Non-GST' };

function createGstRateCell({ gstRateBasisPoints, zeroRateType }: StockedProduct): SpreadsheetCell {
  if (gstRateBasisPoints === null) return null;
  return gstRateBasisPoints === 0 ? ZERO_RATE_CELLS[zeroRateType] : gstRateBasisPoints / 100;
}

function createStockCell({ stockMilli }: StockedProduct): SpreadsheetCell {
  return stockMilli === null ? null : stockMilli / MILLI_PER_UNIT;
}

/** Returns the headings and a row for each product, in a form that `PRODUCT_IMPORT_FORMAT` reads back. */
export function createProductExportRows(
  products: readonly StockedProduct[],
  categories: readonly Category[],
): SpreadsheetCell[][] {
  const categoryNames = new Map<string | null, string>(categories.map(({ id, name }) => [id, name]));
  const columns: ExportColumns<StockedProduct> = {
    Name: (product) => product.name,
    'Pack size': ({ packSize }) =>
      packSize && `${formatQuantity(packSize.quantityMilli)} ${getUnitLabel(packSize.unit, 'en', 0)}`,
    Category: (product) => categoryNames.get(product.categoryId),
    'Sale price': (product) => createRupeesCell(product.salePricePaise),
    MRP: (product) => createRupeesCell(product.mrpPaise),
    'Purchase price': (product) => createRupeesCell(product.purchasePricePaise),
    'Wholesale price': (product) => createRupeesCell(product.wholesalePricePaise),
    'GST rate': createGstRateCell,
    'Price includes GST': (product) => createYesOrNoCell(product.taxInclusive),
    Stock: createStockCell,
    'Low-stock alert': (product) => product.reorderLevelMilli / MILLI_PER_UNIT,
    Unit: (product) => getUnitLabel(product.unit, 'en', 0),
    Barcode: (product) => product.barcode,
    SKU: (product) => product.sku,
    HSN: (product) => product.hsn,
    Type: (product) => (product.isService ? 'Service' : 'Goods'),
    'Sold loose': (product) => createYesOrNoCell(product.isLoose),
    'Bulk unit': ({ bulkUnit }) => bulkUnit && getUnitLabel(bulkUnit.unit, 'en'),
    'Units in one bulk unit': ({ bulkUnit }) => bulkUnit?.conversionFactor,
    'Bulk unit price': ({ bulkUnit }) => createRupeesCell(bulkUnit?.salePricePaise),
    'Stock at export (do not edit)': createStockCell,
    'App ID (do not edit)': (product) => product.id,
  };
  return createExportRows(columns, products);
}
