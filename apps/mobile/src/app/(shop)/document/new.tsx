import { useLocalSearchParams } from 'expo-router';
import { NewDocumentScreen, type NewDocumentParams } from '../../../features/document-editor';

export default function NewDocumentRoute() {
  const { type, partyId, billId, searchText } = useLocalSearchParams<NewDocumentParams>();
  return <NewDocumentScreen key={type} type={type} partyId={partyId} billId={billId} searchText={searchText} />;
}
