/** The rows of last-write-wins records. Field names are the wire format of docs/sync-api.md. */
import {
  getPermissions,
  type Category,
  type PartyWithBalance,
  type Shop,
  type Staff,
  type StockedProduct,
} from '@pos/domain';
import { convertToPercent, convertToRupees, convertToUnits, type TableRow } from './row-values.ts';

export function createShopRows({ id, name, gstin, stateCode, upiId, address, numberPrefixes }: Shop): TableRow[] {
  return [
    {
      table: 'Shop',
      row: { id, name, gstin, stateCode, upiId, address, invoicePrefix: numberPrefixes.invoice, currency: 'INR' },
    },
  ];
}

export function createStaffRows(staff: Staff): TableRow[] {
  const { id, name, role, isActive } = staff;
  return [{ table: 'Staff', row: { id, name, role, permissions: [...getPermissions(staff)], active: isActive } }];
}

export function createCategoryRows({ id, name, sortOrder, archived }: Category): TableRow[] {
  return [{ table: 'Category', row: { id, name, sortOrder, deleted: archived } }];
}

export function createProductRows(product: StockedProduct): TableRow[] {
  const { id, name, categoryId, sku, barcode, hsn, unit, packSize, taxInclusive, images } = product;
  const row = {
    id,
    name,
    categoryId,
    sku,
    barcode,
    hsn,
    unit,
    unitQty: convertToUnits(packSize?.quantityMilli ?? null),
    unitQtyUnit: packSize?.unit ?? null,
    salePrice: convertToRupees(product.salePricePaise),
    purchasePrice: convertToRupees(product.unitCostPaise),
    mrp: convertToRupees(product.mrpPaise),
    gstRate: convertToPercent(product.gstRateBasisPoints ?? 0),
    taxInclusive,
    stock: convertToUnits(product.stockMilli),
    reorderLevel: convertToUnits(product.reorderLevelMilli),
    imageIds: images.map((image) => image.id),
    deleted: product.archived,
  };
  const imageRows = images.map((image): TableRow => ({
    table: 'ProductImage',
    row: { id: image.id, productId: id, width: image.width },
  }));
  return [{ table: 'Product', row }, ...imageRows];
}

export function createPartyRows(party: PartyWithBalance): TableRow[] {
  const { id, type, name, phone, gstin, stateCode } = party;
  const row = {
    id,
    type,
    name,
    phone,
    gstin,
    stateCode,
    creditLimit: convertToRupees(party.creditLimitPaise),
    openingBalance: convertToRupees(party.openingBalancePaise),
    balance: convertToRupees(party.balancePaise),
    deleted: party.archived,
  };
  return [{ table: 'Party', row }];
}
