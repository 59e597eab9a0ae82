import { useLocalSearchParams } from 'expo-router';
import { StockHistoryScreen } from '../../../features/stock';

export default function StockHistoryRoute() {
  return <StockHistoryScreen productId={useLocalSearchParams<{ id: string }>().id} />;
}
