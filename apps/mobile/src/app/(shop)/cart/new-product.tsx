import { useLocalSearchParams } from 'expo-router';
import { NewCartProductScreen } from '../../../features/pos';

export default function NewCartProductRoute() {
  const { name, barcode } = useLocalSearchParams<{ name?: string; barcode?: string }>();
  return <NewCartProductScreen name={name} barcode={barcode} />;
}
