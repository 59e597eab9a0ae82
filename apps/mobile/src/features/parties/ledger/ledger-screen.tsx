import { getAccount, type Account } from '@pos/database';
import { formatPhone, type PaymentKind } from '@pos/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction, useDatabaseQuery, useToday } from '../../../data';
import { ActionBar, AppBar, Button, QueryScreen, Screen } from '../../../ui';
import { PermissionGate } from '../../lock';
import { PaymentSheet } from '../../payments';
import { BalanceCard } from './balance-card';
import { LedgerList } from './ledger-list';
import { PartyMenu } from './party-menu';

function Ledger({ account, opensPayment }: { account: Account; opensPayment: boolean }) {
  const { t } = useTranslation(['parties', 'payments']);
  const [entryKind, setEntryKind] = useState<PaymentKind | null>(opensPayment ? 'payment' : null);
  const { type, phone, balancePaise } = account;
  const call = useAction(() => Linking.openURL(`tel:+91${phone}`));
  const target = {
    partyType: type,
    party: account,
    duePaise: balancePaise,
    overduePaise: account.overdue?.amountPaise,
  };

  const header = (
    <>
      <AppBar
        title={account.name}
        subtitle={phone === null ? t(`types.${type}`) : `${t(`types.${type}`)} · ${formatPhone(phone)}`}
        actions={phone === null ? [] : [{ icon: Phone, label: t('ledger.call'), onPress: call.run }]}
        trailing={<PartyMenu account={account} onRecord={setEntryKind} />}
      />
      <BalanceCard account={account} />
    </>
  );
  const footer = (
    <ActionBar>
      <Button variant="tonal" label={t(`payments:titles.${type}.charge`)} onPress={() => setEntryKind('charge')} />
      <Button
        flex={1}
        label={
          balancePaise > 0
            ? t(`payments:settle.${type}`, { amountPaise: balancePaise })
            : t(`payments:titles.${type}.payment`)
        }
        onPress={() => setEntryKind('payment')}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      <LedgerList partyId={account.id} />
      {entryKind && <PaymentSheet kind={entryKind} target={target} onClose={() => setEntryKind(null)} />}
    </Screen>
  );
}

export function LedgerScreen({ partyId, opensPayment }: { partyId: string; opensPayment: boolean }) {
  const { t } = useTranslation('parties');
  const today = useToday();
  const query = useDatabaseQuery(
    ['parties', 'account', partyId, today],
    (executor) => getAccount(executor, partyId, today),
    { keepsPreviousData: true },
  );
  return (
    <QueryScreen title={t('ledger.title')} query={query}>
      {(account) => {
        const ledger = <Ledger account={account} opensPayment={opensPayment} />;
        if (account.type === 'customer') return ledger;
        return (
          <PermissionGate permission="managePurchases" screenTitle={t('tabs.supplier')}>
            {ledger}
          </PermissionGate>
        );
      }}
    </QueryScreen>
  );
}
