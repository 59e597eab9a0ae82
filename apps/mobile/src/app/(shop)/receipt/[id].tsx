import { useLocalSearchParams } from 'expo-router';
import { ReceiptScreen } from '../../../features/receipt';

export default function ReceiptRoute() {
  return <ReceiptScreen documentId={useLocalSearchParams<{ id: string }>().id} />;
}
