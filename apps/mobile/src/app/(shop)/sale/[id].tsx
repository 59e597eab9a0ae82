import { useLocalSearchParams } from 'expo-router';
import { ReceiptScreen } from '../../../features/receipt';

export default function CompletedSaleRoute() {
  return <ReceiptScreen documentId={useLocalSearchParams<{ id: string }>().id} isNewSale />;
}
