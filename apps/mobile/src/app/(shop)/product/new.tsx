import { useLocalSearchParams } from 'expo-router';
import { NewProductScreen } from '../../../features/products';

export default function NewProductRoute() {
  const { name, barcode } = useLocalSearchParams<{ name?: string; barcode?: string }>();
  return <NewProductScreen name={name} barcode={barcode} />;
}
