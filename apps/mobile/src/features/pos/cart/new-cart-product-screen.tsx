import { getProduct } from '@pos/database';
import type { Product } from '@pos/domain';
import { useDeviceContext } from '../../../data';
import { useSnackbar } from '../../../ui';
import { NewProductScreen } from '../../products';
import { useCartActions } from './use-cart-actions';

/** Creates a product in the middle of a sale, and adds it to the cart. */
export function NewCartProductScreen(props: { name?: string; barcode?: string }) {
  const { executor } = useDeviceContext().database;
  const { addProduct } = useCartActions();
  const { showError } = useSnackbar();
  return (
    <NewProductScreen
      {...props}
      onSaved={({ id }: Product) => void getProduct(executor, id).then(addProduct, showError)}
    />
  );
}
