import type { DraftLine } from '@pos/domain';
import { LineEditorSheet, LooseItemSheet } from '../../line-items';
import { useCart, useCartStore } from './cart-provider';
import { InsufficientStockSheet } from './insufficient-stock-sheet';
import { PriceAboveMrpSheet } from './price-above-mrp-sheet';
import { useCartActions } from './use-cart-actions';

function PendingItemPrompt() {
  const store = useCartStore();
  const { addCartLine } = useCartActions();
  const pendingItem = useCart((state) => state.pendingItem);
  if (!pendingItem) return null;

  const closeSheet = () => store.setState({ pendingItem: null });
  function handleSave(line: DraftLine) {
    closeSheet();
    addCartLine(line);
  }

  const Sheet = pendingItem.line.listPricePaise === null ? LineEditorSheet : LooseItemSheet;
  return <Sheet key={pendingItem.line.id} {...pendingItem} onSave={handleSave} onClose={closeSheet} />;
}

function ProblemPrompt() {
  const store = useCartStore();
  const { changeCart } = useCartActions();
  const problem = useCart((state) => state.problem);
  if (!problem) return null;

  const { details, blockedChange } = problem;
  const closeSheet = () => store.setState({ problem: null });
  function handleFixed() {
    closeSheet();
    if (blockedChange) changeCart(blockedChange);
  }

  if (details.code === 'priceAboveMrp')
    return <PriceAboveMrpSheet details={details} onFixed={handleFixed} onClose={closeSheet} />;
  return <InsufficientStockSheet details={details} onFixed={handleFixed} onClose={closeSheet} />;
}

/** The sheets that a change of the cart can need, on whichever screen it was made. */
export function CartPrompts() {
  return (
    <>
      <PendingItemPrompt />
      <ProblemPrompt />
    </>
  );
}
