import { useLocalSearchParams } from 'expo-router';
import { StaffMemberScreen } from '../../../../features/staff';

export default function StaffMemberRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffMemberScreen staffId={id} />;
}
