import {
  findActiveCart,
  resolveCart,
  resumeCart,
  saveActiveCart,
  suspendCart,
  type DeviceContext,
  type ResolvedCart,
} from '@pos/database';
import {
  assertLineChangesAllowed,
  createEmptyCart,
  type Cart,
  type DetailsOfCode,
  type DraftLine,
  type StockedProduct,
} from '@pos/domain';
import { createStore } from 'zustand';

export type CartChange = (cart: Cart) => Cart;

/** A change or a checkout that stock or the MRP refused. */
export interface CartProblem {
  details: DetailsOfCode<'insufficientStock' | 'priceAboveMrp'>;
  /** Applied again once the cause is fixed. */
  blockedChange?: CartChange;
}

export interface CartState extends ResolvedCart {
  problem: CartProblem | null;
  /** A line that needs its weight or its price before it is added. */
  pendingItem: { line: DraftLine; product: StockedProduct } | null;
}

/** Loads the saved cart. Its operations run one at a time, in the order of the calls, and each is saved at once. */
export async function loadCartStore(context: DeviceContext) {
  const { database, generateId } = context;
  const { executor } = database;
  const savedCart = (await findActiveCart(executor)) ?? createEmptyCart(generateId());
  const initialState = await resolveCart(executor, savedCart);
  const store = createStore<CartState>(() => ({ ...initialState, problem: null, pendingItem: null }));

  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: (cart: Cart) => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(() => operation(store.getState().cart));
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function showCart(cart: Cart) {
    store.setState(await resolveCart(executor, cart));
  }

  /** Starts a new cart once `consumeCart` has sold or suspended the current one. */
  function finishCart<Result>(consumeCart: (cart: Cart) => Promise<Result>): Promise<Result> {
    return enqueueOperation(async (cart) => {
      // Resolved first, so that nothing can fail after a sale has been saved.
      const emptyState = await resolveCart(executor, createEmptyCart(generateId()));
      const result = await consumeCart(cart);
      store.setState(emptyState);
      return result;
    });
  }

  function updateCart(change: CartChange): Promise<void> {
    return enqueueOperation(async (cart) => {
      const state = await resolveCart(executor, change(cart));
      assertLineChangesAllowed(cart.lines, state.cart.lines, state);
      store.setState(state);
      await saveActiveCart(context, state.cart);
    });
  }

  return {
    ...store,
    updateCart,
    finishCart,
    refreshCart: () => enqueueOperation(showCart),
    suspendCart: () => finishCart((cart) => suspendCart(context, cart)),
    resumeCart: (cartId: string) =>
      enqueueOperation(async (activeCart) => showCart(await resumeCart(context, { cartId, activeCart }))),
  };
}

export type CartStore = Awaited<ReturnType<typeof loadCartStore>>;
