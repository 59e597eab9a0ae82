import { formatPhone, type PartyWithBalance } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, MoneyText, Text } from '../../ui';

function PartyBalance({ party }: { party: PartyWithBalance }) {
  const { t } = useTranslation('parties');
  const isReceivable = party.balancePaise > 0 === (party.type === 'customer');
  return (
    <>
      <MoneyText amountPaise={Math.abs(party.balancePaise)} />
      <Text variant="caption" color={isReceivable ? 'success' : 'error'}>
        {t(isReceivable ? 'youWillGet' : 'youWillGive')}
      </Text>
    </>
  );
}

export function PartyRow({ party, onPress }: { party: PartyWithBalance; onPress?: () => void }) {
  return (
    <ListRow
      leading={<Avatar name={party.name} />}
      title={party.name}
      subtitle={party.phone && formatPhone(party.phone)}
      trailing={party.balancePaise !== 0 && <PartyBalance party={party} />}
      onPress={onPress}
    />
  );
}
