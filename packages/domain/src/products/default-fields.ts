import type { ProductFields } from '../records/index.ts';

export const DEFAULT_PRODUCT_FIELDS: Omit<ProductFields, 'name'> = {
  categoryId: null,
  sku: null,
  barcode: null,
  hsn: null,
  isService: false,
  isLoose: false,
  packSize: null,
  unit: 'piece',
  bulkUnit: null,
  salePricePaise: null,
  wholesalePricePaise: null,
  purchasePricePaise: null,
  mrpPaise: null,
  gstRateBasisPoints: null,
  zeroRateType: 'nilRated',
  taxInclusive: false,
  reorderLevelMilli: 0,
  images: [],
};
