import { useLocalSearchParams } from 'expo-router';
import { LedgerScreen } from '../../../features/parties';

export default function LedgerRoute() {
  const { id, action } = useLocalSearchParams<{ id: string; action?: string }>();
  return <LedgerScreen key={id} partyId={id} opensPayment={action === 'collect'} />;
}
