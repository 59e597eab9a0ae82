import { useLocalSearchParams } from 'expo-router';
import { LabelsScreen } from '../../features/barcode-labels';

export default function LabelsRoute() {
  return <LabelsScreen productId={useLocalSearchParams<{ productId?: string }>().productId} />;
}
