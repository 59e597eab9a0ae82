import type { Account } from '@pos/database';
import { formatPhone, type PartyWithBalance } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, MoneyText, Text } from '../../ui';
import { getBalanceDisplay, useOverdueText } from './balance-display';

function PartyBalance({ party }: { party: PartyWithBalance }) {
  const { t } = useTranslation('parties');
  const { labelKey, color } = getBalanceDisplay(party);
  return (
    <>
      <MoneyText amountPaise={Math.abs(party.balancePaise)} />
      <Text variant="caption" color={color}>
        {t(labelKey)}
      </Text>
    </>
  );
}

interface PartyRowProps {
  party: PartyWithBalance;
  overdue?: Account['overdue'];
  /** Replaces the phone number. `overdue` replaces both. */
  subtitle?: string;
  onPress: () => void;
}

export function PartyRow({ party, overdue = null, subtitle, onPress }: PartyRowProps) {
  const overdueText = useOverdueText(overdue);
  return (
    <ListRow
      leading={<Avatar name={party.name} />}
      title={party.name}
      subtitle={overdueText ?? subtitle ?? (party.phone && formatPhone(party.phone))}
      subtitleColor={overdue ? 'error' : undefined}
      trailing={party.balancePaise !== 0 && <PartyBalance party={party} />}
      onPress={onPress}
    />
  );
}
