import { useLocalSearchParams } from 'expo-router';
import { SavedCloseScreen } from '../../../features/day-close';

export default function SavedCloseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedCloseScreen closeId={id} />;
}
