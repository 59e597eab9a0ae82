import { getAccount, type AccountDetail } from '@pos/database';
import { formatPhone, type PaymentKind } from '@pos/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useDatabaseQuery, useToday } from '../../../data';
import { useServices } from '../../../services';
import { AppBar, Column, QueryScreen, Screen, Skeleton, SkeletonList, SPACING, useSnackbar } from '../../../ui';
import { PermissionGate } from '../../lock';
import { PaymentSheet } from '../../payments';
import { BalanceCard } from './balance-card';
import { LedgerFooter } from './ledger-footer';
import { LedgerList } from './ledger-list';
import { PartyMenu } from './party-menu';

function Ledger({ account, opensPayment }: { account: AccountDetail; opensPayment: boolean }) {
  const { t } = useTranslation('parties');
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
        menu={<PartyMenu account={account} onRecord={setEntryKind} />}
      />
      <BalanceCard account={account} />
    </>
  );
  return (
    <Screen header={header} headerColor="header" footer={<LedgerFooter account={account} onRecord={setEntryKind} />}>
      <LedgerList partyId={account.id} />
      {entryKind && <PaymentSheet kind={entryKind} target={target} onClose={() => setEntryKind(null)} />}
    </Screen>
  );
}

function LedgerSkeleton() {
  return (
    <>
      <Column background="header" paddingX="lg" style={{ paddingBottom: SPACING.lg }}>
        <Skeleton height={92} color="headerVariant" />
      </Column>
      <SkeletonList />
    </>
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
    <QueryScreen title={t('ledger.title')} headerColor="header" skeleton={<LedgerSkeleton />} query={query}>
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
