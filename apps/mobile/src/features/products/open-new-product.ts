import { isNumericBarcode } from '@pos/domain';
import { router } from 'expo-router';

/** Opens the editor with `searchText` as the barcode when it is a long number, else as the name. */
export function openNewProduct(
  searchText: string,
  pathname: '/product/new' | '/cart/new-product' = '/product/new',
): void {
  const text = searchText.trim();
  router.navigate({ pathname, params: isNumericBarcode(text) ? { barcode: text } : { name: text } });
}
