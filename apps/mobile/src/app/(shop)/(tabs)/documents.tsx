import { useLocalSearchParams } from 'expo-router';
import { DocumentsScreen, parseListFilter } from '../../../features/documents';

export default function DocumentsRoute() {
  return <DocumentsScreen filter={parseListFilter(useLocalSearchParams())} />;
}
