import { useLocalSearchParams } from 'expo-router';
import { SavedDraftScreen } from '../../../features/document-editor';

export default function DraftRoute() {
  return <SavedDraftScreen draftId={useLocalSearchParams<{ id: string }>().id} />;
}
