import { AutomaticBackup } from '../features/backup';
import { LicensePrompt } from '../features/license';
import { ApprovalPrompt, LockGate } from '../features/lock';
import { CartPrompts, CartProvider } from '../features/pos';
import { PrintPrompts, PrintQueueProvider } from '../features/printing';
import { ProductDraftRecovery } from '../features/products';
import { RestoredNumberingPrompt } from '../features/restore';
import { LowStockNotifier } from '../features/stock';
import { IdleSummaryUpdates } from '../features/summaries';
import { SyncProvider } from '../features/sync';
import { OverlayHost } from '../ui';
import { StackLayout } from './stack-layout';

/** Every screen of a shop. Its sheets have their own host inside `LockGate`, so that the lock covers them. */
export function ShopLayout() {
  return (
    <SyncProvider>
      <CartProvider>
        <PrintQueueProvider>
          <AutomaticBackup />
          <IdleSummaryUpdates />
          <LockGate>
            <OverlayHost>
              <StackLayout />
              <CartPrompts />
              <PrintPrompts />
              <RestoredNumberingPrompt />
              <ApprovalPrompt />
              <LicensePrompt />
              <LowStockNotifier />
              <ProductDraftRecovery />
            </OverlayHost>
          </LockGate>
        </PrintQueueProvider>
      </CartProvider>
    </SyncProvider>
  );
}
