import { useLocalSearchParams } from 'expo-router';
import { DocumentScreen } from '../../../features/documents';

export default function DocumentRoute() {
  return <DocumentScreen documentId={useLocalSearchParams<{ id: string }>().id} />;
}
