import type { GstRegistration } from '../gst/index.ts';
import { MILLI_PER_UNIT, multiplyAndDivide } from '../numbers/index.ts';
import { calculateUnitPriceAmounts, getListPrice, getSaleGstRate } from '../products/index.ts';
import type { DraftLine, Product } from '../records/index.ts';
import { isBulkLine } from './line-units.ts';

export interface PricingContext {
  registration: GstRegistration;
  isWholesale: boolean;
}

function getCatalogueFields(product: Product, pricing: PricingContext, isBulk: boolean) {
  const bulkUnit = isBulk ? product.bulkUnit : null;
  return {
    productId: product.id,
    kind: product.isService ? 'service' : 'goods',
    name: product.name,
    packSize: product.packSize,
    hsn: product.hsn,
    isLoose: product.isLoose,
    unit: bulkUnit?.unit ?? product.unit,
    conversionFactor: bulkUnit?.conversionFactor ?? 1,
    listPricePaise: getListPrice(product, { isWholesale: pricing.isWholesale, isBulk }),
    gstRateBasisPoints: getSaleGstRate(product, pricing.registration),
    zeroRateType: product.zeroRateType,
    taxInclusive: product.taxInclusive,
  } satisfies Partial<DraftLine>;
}

const SINGLE_UNIT_FIELDS = {
  quantityMilli: MILLI_PER_UNIT,
  amountPaise: null,
  discountBasisPoints: 0,
  discountPaise: 0,
};

/** Returns a line for one unit of `product` at its catalogue price, or at 0 when it has none. */
export function createProductLine(id: string, product: Product, pricing: PricingContext, isBulk = false): DraftLine {
  const fields = getCatalogueFields(product, pricing, isBulk);
  return { id, ...fields, ...SINGLE_UNIT_FIELDS, unitPricePaise: fields.listPricePaise ?? 0 };
}

export type CustomItem = Pick<DraftLine, 'name' | 'unitPricePaise' | 'gstRateBasisPoints' | 'taxInclusive'>;

export function createCustomLine(id: string, item: CustomItem): DraftLine {
  return {
    id,
    productId: null,
    kind: 'goods',
    packSize: null,
    hsn: null,
    isLoose: false,
    unit: 'piece',
    conversionFactor: 1,
    listPricePaise: null,
    zeroRateType: 'nilRated',
    ...SINGLE_UNIT_FIELDS,
    ...item,
  };
}

export function isPriceOverridden(line: Pick<DraftLine, 'listPricePaise' | 'unitPricePaise'>): boolean {
  return line.listPricePaise !== null && line.unitPricePaise !== line.listPricePaise;
}

/** Returns `line` sold for the tax-inclusive `amountPaise`, with the nearest quantity of at least 0.001. */
export function setLineAmount(line: DraftLine, amountPaise: number): DraftLine {
  const pricePaise = calculateUnitPriceAmounts(line).totalPaise;
  if (pricePaise === 0) return { ...line, amountPaise };
  const quantityMilli = Math.max(1, multiplyAndDivide([amountPaise, MILLI_PER_UNIT], pricePaise));
  return { ...line, amountPaise, quantityMilli };
}

/**
 * Returns `line` with the current details of `product`, which is undefined for a custom item.
 * The price follows the catalogue unless the user entered it.
 */
export function refreshSaleLine(line: DraftLine, product: Product | undefined, pricing: PricingContext): DraftLine {
  if (!product) return { ...line, gstRateBasisPoints: getSaleGstRate(line, pricing.registration) };

  const fields = getCatalogueFields(product, pricing, isBulkLine(line));
  const followsCatalogue = line.unitPricePaise === line.listPricePaise;
  const unitPricePaise = followsCatalogue ? (fields.listPricePaise ?? line.unitPricePaise) : line.unitPricePaise;
  const refreshedLine = { ...line, ...fields, unitPricePaise };
  return line.amountPaise === null ? refreshedLine : setLineAmount(refreshedLine, line.amountPaise);
}

export function refreshSaleLines(
  lines: readonly DraftLine[],
  productsById: ReadonlyMap<string, Product>,
  pricing: PricingContext,
): DraftLine[] {
  return lines.map((line) => refreshSaleLine(line, findLineProduct(line, productsById), pricing));
}

export function findLineProduct<Value>(line: Pick<DraftLine, 'productId'>, productsById: ReadonlyMap<string, Value>) {
  return line.productId === null ? undefined : productsById.get(line.productId);
}

export function getProductIds(lines: readonly Pick<DraftLine, 'productId'>[]): string[] {
  return [...new Set(lines.flatMap((line) => line.productId ?? []))];
}

/** Returns the line's quantity in the product's stock unit. */
export function getStockQuantity(line: Pick<DraftLine, 'quantityMilli' | 'conversionFactor'>): number {
  return line.quantityMilli * line.conversionFactor;
}
