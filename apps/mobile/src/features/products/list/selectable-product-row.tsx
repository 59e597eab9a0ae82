import type { StockedProduct } from '@pos/domain';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../../../ui';
import { ProductRow } from './product-row';

interface SelectableProductRowProps {
  product: StockedProduct;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function SelectableProductRow({ product, isSelected, onChange }: SelectableProductRowProps) {
  return (
    <ProductRow
      product={product}
      isSelected={isSelected}
      trailing={<Icon icon={isSelected ? SquareCheck : Square} size={24} color={isSelected ? 'primary' : 'outline'} />}
      onPress={() => onChange(!isSelected)}
    />
  );
}
