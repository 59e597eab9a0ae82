import type { DraftLine } from '@pos/domain';
import { useDisclosure } from '../../../lib/use-disclosure';
import { CustomItemSheet } from '../../line-items';
import { useCartActions } from '../cart/use-cart-actions';

export function useCustomItem() {
  const { addCartLine } = useCartActions();
  const { isOpen, open, close } = useDisclosure();

  function handleSave(line: DraftLine) {
    close();
    addCartLine(line);
  }

  return { openCustomItem: open, customItemSheet: isOpen && <CustomItemSheet onSave={handleSave} onClose={close} /> };
}
