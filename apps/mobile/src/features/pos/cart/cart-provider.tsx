import type { ChangeTopic } from '@pos/database';
import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDeviceContext } from '../../../data';
import { useRequiredContext } from '../../../lib/use-required-context';
import { QueryFallback, Screen } from '../../../ui';
import { loadCartStore, type CartState, type CartStore } from './cart-store';

const CART_TOPICS: ChangeTopic[] = ['shop', 'products', 'parties'];
const CartStoreContext = createContext<CartStore | null>(null);

export function CartProvider({ children }: { children: ReactNode }) {
  const deviceContext = useDeviceContext();
  const query = useQuery({ queryKey: ['cartStore'], queryFn: () => loadCartStore(deviceContext) });
  const store = query.data;

  useEffect(
    () =>
      deviceContext.database.subscribeToChanges((topics) => {
        // A failed refresh is safe: checkout prices the cart again.
        if (topics.some((topic) => CART_TOPICS.includes(topic))) store?.refreshCart().catch(console.warn);
      }),
    [deviceContext, store],
  );

  if (!store)
    return (
      <Screen header={null}>
        <QueryFallback query={query} />
      </Screen>
    );
  return <CartStoreContext value={store}>{children}</CartStoreContext>;
}

export function useCartStore(): CartStore {
  return useRequiredContext(CartStoreContext, 'CartProvider');
}

export function useCart<Value>(selectValue: (state: CartState) => Value): Value {
  return useStore(useCartStore(), selectValue);
}
