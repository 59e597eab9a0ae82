import type { ColumnMapping, ImportTable } from '../import-format.ts';

/** From this app's export, Vyapar, myBillBook, Zoho, Loyverse and hand-made sheets. */
export const PRODUCT_HEADINGS = {
  name: `item name, product name, name, name of item, name of product, item, items, product, products, particulars,
    item description, product description, description of goods, title, description, नाम, सामान, सामान का नाम, आइटम, वस्तु`,
  salePrice: `sale price, sales price, selling price, sell price, retail price, price retail, sale rate, sales rate,
    selling rate, discounted price, offer price, our price, sp, unit price, price, default price, rate, बिक्री का दाम,
    बिक्री मूल्य, दाम, कीमत, मूल्य, रेट, भाव`,
  mrp: 'mrp, default mrp, maximum retail price, एमआरपी',
  purchasePrice: `purchase price, purchase rate, purchase cost, cost price, buying price, buy price, unit cost, cost,
    cost manufacturer price, purchase, cp, खरीद का दाम, खरीद मूल्य, खरीद, लागत`,
  wholesalePrice: 'wholesale price, wholesale rate, price wholesale, wholesale, थोक दाम, थोक भाव',
  gstRate:
    'gst rate, gst tax rate, tax rate, intra state tax rate, inter state tax rate, gst percent, gst slab, gst, igst, tax, जीएसटी',
  taxInclusive: 'price includes gst, inclusive of tax, sales tax inclusive, tax inclusive, gst inclusive, tax included',
  stock: `stock, current stock quantity, current stock, stock on hand, closing stock, in stock, stock quantity, stock qty,
    qty in stock, available stock, available quantity, opening stock quantity, opening stock, opening qty, quantity, qty,
    स्टॉक, मात्रा`,
  reorderLevel: `low stock alert, minimum stock quantity, low stock alert quantity, reorder level, reorder point,
    low stock, minimum stock, min stock, min qty`,
  barcode: 'barcode, barcode no, barcode number, ean, ean13, ean code, upc, gtin, बारकोड',
  sku: 'sku, sku code, item code, product code, code, कोड',
  hsn: 'hsn, hsn code, hsn sac, hsn sac code, hsn no, sac, sac code',
  category: 'category, category name, item category, item category name, product category, item group, group, श्रेणी',
  packSize: 'pack size, size, packing, net weight, net quantity, weight, साइज़, वज़न',
  unit: 'unit, base unit, usage unit, primary unit, unit name, units, uom, unit of measure, यूनिट, इकाई',
  isLoose: 'sold loose, sold by weight, loose',
  type: 'product type, item type, type',
  secondaryUnit: 'secondary unit, alternate unit',
  bulkUnit: 'bulk unit',
  conversionFactor: 'units in one bulk unit, conversion rate, conversion factor',
  bulkPrice: 'bulk unit price',
  purchaseTaxInclusive: 'purchase tax inclusive',
  tracksStock: 'track stock, track inventory',
  status: 'status',
  batch: 'batch no, batch number, batch',
  variantGroup: 'handle',
  option1: 'option 1 value, variant',
  option2: 'option 2 value',
  option3: 'option 3 value',
  exportedStock: 'stock at export',
  id: 'app id',
};

export type ProductImportField = keyof typeof PRODUCT_HEADINGS;

const SMALL_MEASURE_PATTERN = /\d\s*(g|gms?|grams?|ml)$/i;

export function refineProductColumns(table: ImportTable<ProductImportField>): ColumnMapping<ProductImportField> {
  const columns = { ...table.columns };
  const hasHeading = (field: ProductImportField, pattern: RegExp) =>
    pattern.test(table.headings[columns[field] ?? -1] ?? '');

  // In a retailer's price list, "Price" beside a discounted price is the MRP, and "Quantity" is the size of the pack.
  const priceIndex = table.headings.findIndex((heading) => /^price$/i.test(heading));
  const isPriceList = hasHeading('salePrice', /discount/i) && priceIndex !== -1;
  const listsSizes = table.rows.some(({ cells }) => SMALL_MEASURE_PATTERN.test(cells[columns.stock ?? -1] ?? ''));
  if (isPriceList) columns.mrp ??= priceIndex;
  if ((isPriceList || listsSizes) && hasHeading('stock', /^(quantity|qty)$/i) && columns.packSize === undefined) {
    columns.packSize = columns.stock;
    delete columns.stock;
  }
  if (columns.mrp !== undefined) columns.salePrice ??= columns.mrp;
  return columns;
}
