import { PartyPickerSheet } from '../../parties';
import { useCart } from './cart-provider';
import { useCartActions } from './use-cart-actions';

export function CustomerPicker({ onClose }: { onClose: () => void }) {
  const { changeCart } = useCartActions();
  const hasCustomer = useCart((state) => state.customer !== null);
  return (
    <PartyPickerSheet
      type="customer"
      allowsWalkIn={hasCustomer}
      onSelect={(customer) => changeCart((cart) => ({ ...cart, customerId: customer?.id ?? null }))}
      onClose={onClose}
    />
  );
}
