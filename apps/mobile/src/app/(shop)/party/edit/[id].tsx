import { useLocalSearchParams } from 'expo-router';
import { EditPartyScreen } from '../../../../features/parties';

export default function EditPartyRoute() {
  return <EditPartyScreen partyId={useLocalSearchParams<{ id: string }>().id} />;
}
