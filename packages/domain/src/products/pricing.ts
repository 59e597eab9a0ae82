import { DomainError } from '../domain-error.ts';
import { calculateTaxAmounts, type GstRegistration, type TaxAmounts } from '../gst/index.ts';
import type { Product, ProductFields } from '../records/index.ts';

/** Returns the rate that a shop with `registration` charges on `product`. */
export function getSaleGstRate(product: Pick<Product, 'gstRateBasisPoints'>, registration: GstRegistration): number {
  return registration === 'regular' ? (product.gstRateBasisPoints ?? 0) : 0;
}

interface UnitPrice {
  unitPricePaise: number;
  gstRateBasisPoints: number;
  taxInclusive: boolean;
}

/** Returns the tax split of one unit. Its `totalPaise` is what the customer pays. */
export function calculateUnitPriceAmounts({ unitPricePaise, gstRateBasisPoints, taxInclusive }: UnitPrice): TaxAmounts {
  return calculateTaxAmounts(unitPricePaise, { gstRateBasisPoints, taxInclusive, isIntraState: true });
}

/** Returns the catalogue price of one stock unit, or of one `bulkUnit` when `isBulk`. */
export function getListPrice(product: Product, options: { isWholesale: boolean; isBulk: boolean }): number | null {
  const wholesalePricePaise = options.isWholesale ? product.wholesalePricePaise : null;
  const pricePaise = wholesalePricePaise ?? product.salePricePaise;
  if (!options.isBulk || !product.bulkUnit) return pricePaise;

  const { salePricePaise: bulkPricePaise, conversionFactor } = product.bulkUnit;
  if (pricePaise === null) return bulkPricePaise;
  if (bulkPricePaise === null) return pricePaise * conversionFactor;
  return wholesalePricePaise === null
    ? bulkPricePaise
    : Math.min(bulkPricePaise, wholesalePricePaise * conversionFactor);
}

/** Throws `priceAboveMrp`. `price` is for `conversionFactor` stock units. */
export function assertWithinMrp(
  product: Pick<Product, 'id' | 'name' | 'mrpPaise'>,
  price: UnitPrice & { conversionFactor: number },
): void {
  if (product.mrpPaise === null) return;
  const pricePaise = Math.ceil(calculateUnitPriceAmounts(price).totalPaise / price.conversionFactor);
  if (pricePaise <= product.mrpPaise) return;
  throw new DomainError({
    code: 'priceAboveMrp',
    productId: product.id,
    productName: product.name,
    mrpPaise: product.mrpPaise,
    pricePaise,
  });
}

/** Throws `priceAboveMrp` for the product's sale, wholesale or bulk price. */
export function assertCataloguePricesWithinMrp(
  product: ProductFields & { id: string },
  registration: GstRegistration,
): void {
  const { salePricePaise, wholesalePricePaise, bulkUnit, taxInclusive } = product;
  const tax = { gstRateBasisPoints: getSaleGstRate(product, registration), taxInclusive };
  const unitPricePaise = Math.max(salePricePaise ?? 0, wholesalePricePaise ?? 0);
  assertWithinMrp(product, { ...tax, unitPricePaise, conversionFactor: 1 });
  if (bulkUnit) {
    const { conversionFactor } = bulkUnit;
    assertWithinMrp(product, { ...tax, unitPricePaise: bulkUnit.salePricePaise ?? 0, conversionFactor });
  }
}
