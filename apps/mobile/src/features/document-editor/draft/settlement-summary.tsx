import { sumAmounts, type SettlementPlan } from '@pos/database';
import { formatRupees, getCreditLimitExcess, getDraftDates } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data';
import { Card, ValueRow } from '../../../ui';
import { CreditLimitWarning } from '../../payments';
import type { DraftEditor } from './use-draft';

interface SettlementSummaryProps {
  editor: DraftEditor;
  plan: SettlementPlan;
  paidPaise: number;
  refundedPaise: number;
}

export function SettlementSummary({
  editor: { draft, resolved },
  plan,
  paidPaise,
  refundedPaise,
}: SettlementSummaryProps) {
  const { t } = useTranslation('documentEditor');
  const { dueDate } = getDraftDates(draft, useToday());
  const { party, totals } = resolved;
  const alreadyPaidPaise = totals.totalPaise - plan.duePaise + sumAmounts(plan.refundShares);
  const creditPaise = plan.duePaise - paidPaise;
  const isRefundToParty = plan.original?.summary.partyId === party?.id;
  const changePaise = plan.balanceChangePaise - paidPaise + (isRefundToParty ? refundedPaise : 0);
  const newBalancePaise = (party?.balancePaise ?? 0) + changePaise;
  const excessPaise = party ? getCreditLimitExcess(party, changePaise) : 0;
  return (
    <>
      <Card padding="md" gap="xs">
        <ValueRow label={t('settlement.total')} valueText={formatRupees(totals.totalPaise)} />
        {alreadyPaidPaise > 0 && (
          <ValueRow label={t('settlement.alreadyPaid')} valueText={formatRupees(alreadyPaidPaise)} />
        )}
        {creditPaise > 0 && (
          <ValueRow label={t('settlement.dueOn', { dueDate })} valueText={formatRupees(creditPaise)} />
        )}
        {party ? (
          <ValueRow
            isEmphasized
            label={t(newBalancePaise < 0 ? 'settlement.newAdvance' : 'settlement.newBalance')}
            valueText={formatRupees(Math.abs(newBalancePaise))}
          />
        ) : (
          <ValueRow isEmphasized label={t('settlement.payableNow')} valueText={formatRupees(paidPaise)} />
        )}
      </Card>
      {excessPaise > 0 && <CreditLimitWarning excessPaise={excessPaise} />}
    </>
  );
}
