import { useLocalSearchParams } from 'expo-router';
import { EditProductScreen } from '../../../features/products';

export default function EditProductRoute() {
  return <EditProductScreen productId={useLocalSearchParams<{ id: string }>().id} />;
}
