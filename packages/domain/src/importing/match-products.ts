import { getBarcodeKey, type StockedProduct } from '../products/index.ts';
import type { Product } from '../records/index.ts';
import { getSortKey } from '../search/index.ts';
import { formatItemName, formatPackSize } from '../units.ts';
import { MAX_NAME_LENGTH } from '../validation/index.ts';
import { mapInChunks } from './chunks.ts';
import type { ProductImportRow } from './import-rows.ts';
import { areCompatible, matchRecords, type MatchRule } from './match-records.ts';

type Identity = Pick<Product, 'name' | 'packSize'> &
  Partial<Pick<Product, 'id' | 'barcode' | 'sku' | 'salePricePaise'>>;

const getCodeKey = (code: string | null | undefined) => code && getBarcodeKey(code);
const getNameKey = (identity: Identity) => getSortKey(formatItemName(identity, 'en'));
const getSizeKey = ({ packSize }: Identity) => packSize && formatPackSize(packSize, 'en');
const haveCompatibleBarcodes = (row: Identity, product: Identity) =>
  areCompatible(getCodeKey(row.barcode), getCodeKey(product.barcode));

const MATCH_RULES: MatchRule<Identity>[] = [
  // A row that was copied to make a new product repeats the id, so the row that kept the name is tried first.
  { getKey: (identity) => identity.id && `${identity.id} ${identity.name} ${getSizeKey(identity)}` },
  { getKey: (identity) => identity.id },
  { getKey: (identity) => getCodeKey(identity.barcode) },
  { getKey: (identity) => getCodeKey(identity.sku) },
  {
    getKey: (identity) => `${getNameKey(identity)} ${identity.salePricePaise ?? ''}`,
    isCompatible: haveCompatibleBarcodes,
  },
  { getKey: getNameKey, isCompatible: haveCompatibleBarcodes },
];

export function getImportedProductName({ name, variant }: ProductImportRow): string {
  return variant ? `${name} (${variant})`.slice(0, MAX_NAME_LENGTH).trim() : name;
}

/** Matches by id, barcode, SKU, name with size, and last by a name that only one product has. */
export async function matchProducts(rows: readonly ProductImportRow[], products: readonly StockedProduct[]) {
  const productCountsByName = new Map<string, number>();
  for (const name of await mapInChunks(products, (product) => getSortKey(product.name))) {
    productCountsByName.set(name, (productCountsByName.get(name) ?? 0) + 1);
  }
  const uniqueNameRule: MatchRule<Identity> = {
    getKey: ({ name }) => (productCountsByName.get(getSortKey(name)) === 1 ? getSortKey(name) : null),
    isCompatible: (row, product) =>
      haveCompatibleBarcodes(row, product) && areCompatible(getSizeKey(row), getSizeKey(product)),
  };
  const identities = rows.map((row): Identity => {
    const { barcode, sku, salePricePaise, packSize = null } = row.fields;
    return { id: row.id, name: getImportedProductName(row), barcode, sku, salePricePaise, packSize };
  });
  return matchRecords(identities, products, [...MATCH_RULES, uniqueNameRule]);
}
