import {
  calculateUnitPriceAmounts,
  formatItemName,
  getSaleGstRate,
  getUnitLabel,
  type GstRegistration,
  type Language,
  type Product,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';

/** What one barcode label says. */
export interface ProductLabel {
  name: string;
  barcode: string;
  /** What the customer pays, including GST. */
  pricePaise: number | null;
  /** "/kg" for loose goods; else ''. */
  priceSuffix: string;
  mrpPaise: number | null;
  mrpSuffix: string;
}

export interface LabelRequest {
  label: ProductLabel;
  copyCount: number;
}

export function createProductLabel(
  product: Product & { barcode: string },
  registration: GstRegistration,
  language: Language,
): ProductLabel {
  const { barcode, salePricePaise, mrpPaise, taxInclusive } = product;
  const gstRateBasisPoints = getSaleGstRate(product, registration);
  return {
    name: formatItemName(product, language),
    barcode,
    pricePaise:
      salePricePaise === null
        ? null
        : calculateUnitPriceAmounts({ unitPricePaise: salePricePaise, gstRateBasisPoints, taxInclusive }).totalPaise,
    priceSuffix: product.isLoose ? `/${getUnitLabel(product.unit, language)}` : '',
    mrpPaise,
    mrpSuffix: DOCUMENT_LABELS[language].inclusiveOfTaxes,
  };
}
