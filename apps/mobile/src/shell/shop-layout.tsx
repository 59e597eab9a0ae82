import { PortalProvider } from '@gorhom/portal';
import { LicensePrompt } from '../features/license';
import { ApprovalPrompt, LockGate } from '../features/lock';
import { CartPrompts, CartProvider } from '../features/pos';
import { StackLayout } from './stack-layout';

/** Every screen of a shop. Its sheets have their own portal inside `LockGate`, so that the lock covers them. */
export function ShopLayout() {
  return (
    <CartProvider>
      <LockGate>
        <PortalProvider>
          <StackLayout />
          <CartPrompts />
          <ApprovalPrompt />
          <LicensePrompt />
        </PortalProvider>
      </LockGate>
    </CartProvider>
  );
}
