import {
  addLine,
  createProductLine,
  getErrorDetails,
  setCartLines,
  type DraftLine,
  type StockedProduct,
} from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDeviceContext } from '../../../data';
import { useServices } from '../../../services';
import { useSnackbar } from '../../../ui';
import { useCartStore } from './cart-provider';
import type { CartChange } from './cart-store';

export function useCartActions() {
  const store = useCartStore();
  const { generateId } = useDeviceContext();
  const { haptics } = useServices();
  const { t } = useTranslation();
  const { showError, showSuccess } = useSnackbar();

  /** Opens the sheet that can fix `error`, and returns whether there is one. */
  function reportProblem(error: unknown, blockedChange?: CartChange): boolean {
    const details = getErrorDetails(error, 'insufficientStock') ?? getErrorDetails(error, 'priceAboveMrp');
    if (details) {
      haptics.playEffect('warning');
      store.setState({ problem: { details, blockedChange } });
    }
    return details !== null;
  }

  function changeCart(change: CartChange) {
    store.updateCart(change).catch((error: unknown) => {
      if (!reportProblem(error, change)) showError(error);
    });
  }

  function changeLines(change: (lines: DraftLine[]) => DraftLine[]) {
    changeCart((cart) => {
      const changedCart = setCartLines(cart, change(cart.lines));
      if (cart.billDiscount && !changedCart.billDiscount) showSuccess(t('billDiscountRemoved'));
      return changedCart;
    });
  }

  function addCartLine(line: DraftLine) {
    haptics.playEffect('lightImpact');
    changeLines((lines) => addLine(lines, line));
  }

  /** Adds one unit, after asking for the weight of a loose product or for a missing price. */
  function addProduct(product: StockedProduct) {
    const line = createProductLine(generateId(), product, store.getState().pricing);
    if (product.isLoose || line.listPricePaise === null) store.setState({ pendingItem: { line, product } });
    else addCartLine(line);
  }

  return { changeCart, changeLines, addCartLine, addProduct, reportProblem };
}
