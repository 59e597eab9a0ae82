import { useLocalSearchParams } from 'expo-router';
import { SaleSavedScreen } from '../../../features/receipt';

export default function CompletedSaleRoute() {
  return <SaleSavedScreen invoiceId={useLocalSearchParams<{ id: string }>().id} />;
}
