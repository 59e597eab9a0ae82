import { useLocalSearchParams } from 'expo-router';
import { ProductsScreen } from '../../../features/products';

export default function ProductsRoute() {
  const { stock } = useLocalSearchParams<{ stock?: string }>();
  return <ProductsScreen isLowStock={stock === 'low'} />;
}
