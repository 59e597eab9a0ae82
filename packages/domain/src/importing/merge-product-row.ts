import type { GstRegistration } from '../gst/index.ts';
import {
  calculateUnitPriceAmounts,
  DEFAULT_PRODUCT_FIELDS,
  getSaleGstRate,
  type StockedProduct,
} from '../products/index.ts';
import type { ProductFields } from '../records/index.ts';
import { getSortKey } from '../search/index.ts';
import { formatItemName } from '../units.ts';
import { mergeDefined } from './import-plan.ts';
import type { ProductImportRow } from './import-rows.ts';
import { getImportedProductName } from './match-products.ts';

export interface ProductImportOptions {
  /** For the new products whose row has neither this value nor an MRP. */
  taxInclusive: boolean;
  /** Whether the file's stock replaces that of the existing products. */
  updatesStock: boolean;
  /** Whether to save the prices of a row with `hasLowUnitPrice`. By default the POS asks for them. */
  keepsLowUnitPrices?: boolean;
}

/** Returns the fields of `row` without the prices that would make the product sell at a wrong one. */
function omitUnreliablePrices(
  { fields, hasLowUnitPrice, isPriceFromMrp }: ProductImportRow,
  previous: StockedProduct | null,
  options: ProductImportOptions,
): ProductImportRow['fields'] {
  if (hasLowUnitPrice && !options.keepsLowUnitPrices) {
    const bulkUnit = previous?.bulkUnit ?? fields.bulkUnit;
    return { ...fields, bulkUnit, salePricePaise: undefined, wholesalePricePaise: undefined, mrpPaise: undefined };
  }
  const hasOwnPrice = previous && previous.salePricePaise !== null && previous.salePricePaise !== previous.mrpPaise;
  return isPriceFromMrp && hasOwnPrice ? { ...fields, salePricePaise: undefined } : fields;
}

function getNewProductFields({ name, fields }: ProductImportRow, options: ProductImportOptions): ProductFields {
  return {
    ...DEFAULT_PRODUCT_FIELDS,
    name,
    unit: fields.isLoose ? 'kilogram' : 'piece',
    isLoose: (fields.unit === 'kilogram' || fields.unit === 'litre') && !fields.packSize,
    taxInclusive: options.taxInclusive || fields.mrpPaise !== undefined,
  };
}

/** Returns the fields that the product has after `row`. */
export function mergeProductRow(
  row: ProductImportRow,
  previous: StockedProduct | null,
  registration: GstRegistration,
  options: ProductImportOptions,
): ProductFields {
  const rowFields = omitUnreliablePrices(row, previous, options);
  const fields = mergeDefined<ProductFields>(previous ?? getNewProductFields(row, options), rowFields);
  const name = getImportedProductName(row);
  // "Chakki Atta 5 kg" is the existing "Chakki Atta" with its pack size, not a new name for it.
  const isNameWithSize = previous?.packSize && getSortKey(name) === getSortKey(formatItemName(previous, 'en'));
  if (!isNameWithSize) fields.name = name;

  // A spreadsheet that has opened a CSV file saves its codes without their leading zeros.
  for (const key of ['barcode', 'sku'] as const) {
    if (previous && fields[key] === previous[key]?.replace(/^0+/, '')) fields[key] = previous[key];
  }
  if (row.isPurchaseTaxInclusive && row.fields.purchasePricePaise) {
    fields.purchasePricePaise = calculateUnitPriceAmounts({
      unitPricePaise: row.fields.purchasePricePaise,
      gstRateBasisPoints: getSaleGstRate(fields, registration),
      taxInclusive: true,
    }).taxablePaise;
  }
  return fields;
}

/** Returns the stock that the product has after `row`. A row's stock replaces the current one and never adds to it. */
export function mergeProductStock(
  row: ProductImportRow,
  previous: StockedProduct | null,
  options: ProductImportOptions,
): number | null {
  if (!previous) return row.stockMilli ?? null;
  // An unedited export must not undo the sales that were made since.
  const isEdited = row.stockMilli !== row.exportedStockMilli;
  // A service hides the stock that it had as goods, so there is no figure to correct.
  const mayChange = options.updatesStock && !previous.isService;
  return mayChange && isEdited ? (row.stockMilli ?? previous.stockMilli) : previous.stockMilli;
}
