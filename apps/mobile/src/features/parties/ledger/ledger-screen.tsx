import { getAccount, type AccountDetail } from '@pos/database';
import { formatPhone, type PaymentKind } from '@pos/domain';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useDatabaseQuery, useToday } from '../../../data';
import { useServices } from '../../../services';
import { ActionBar, AppBar, Button, Divider, QueryScreen, Row, Screen, useSnackbar } from '../../../ui';
import { PermissionGate } from '../../lock';
import { PaymentSheet } from '../../payments';
import { RemindButton } from '../../reminders';
import { ShareStatementButton } from '../../sharing';
import { BalanceCard } from './balance-card';
import { LedgerList } from './ledger-list';
import { PartyMenu } from './party-menu';

function Ledger({ account, opensPayment }: { account: AccountDetail; opensPayment: boolean }) {
  const { t } = useTranslation(['parties', 'payments']);
  const [entryKind, setEntryKind] = useState<PaymentKind | null>(opensPayment ? 'payment' : null);
  const { type, phone, balancePaise } = account;
  const { messenger } = useServices();
  const { showFailure } = useSnackbar();
  const call = useAction(() => messenger.openDialer(`91${phone}`), {
    isErrorInline: true,
    onError: () => showFailure(t('ledger.callFailed')),
  });
  const target = {
    partyType: type,
    party: account,
    duePaise: balancePaise,
    oldDuesPaise: account.oldDuesPaise,
    refundablePaise: account.refundablePaise,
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
  const isClosed = account.archived && balancePaise === 0;
  const footer = !isClosed && (
    <ActionBar>
      {type === 'customer' && balancePaise > 0 && <RemindButton partyId={account.id} />}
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
      <Divider />
      <Row justify="space-between" paddingX="md" style={{ flexWrap: 'wrap' }}>
        <ShareStatementButton partyId={account.id} />
        {!isClosed && (
          <Button
            variant="text"
            icon={Plus}
            label={t(`payments:titles.${type}.charge`)}
            onPress={() => setEntryKind('charge')}
          />
        )}
      </Row>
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
