import { useLocalSearchParams } from 'expo-router';
import { NewPartyScreen } from '../../../features/parties';

export default function NewPartyRoute() {
  const { type, searchText = '' } = useLocalSearchParams<{ type?: string; searchText?: string }>();
  return <NewPartyScreen type={type === 'supplier' ? type : 'customer'} searchText={searchText} />;
}
