import { useLocalSearchParams } from 'expo-router';
import { NewDocumentScreen } from '../../../features/document-editor';

export default function NewDocumentRoute() {
  const { type, partyId, billId } = useLocalSearchParams<{ type?: string; partyId?: string; billId?: string }>();
  return <NewDocumentScreen key={type} type={type} partyId={partyId} billId={billId} />;
}
