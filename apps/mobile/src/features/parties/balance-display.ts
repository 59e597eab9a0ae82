import type { Account } from '@pos/database';
import { countDaysBetween, type PartyWithBalance } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';

/** Returns the translation key and the colour that say who owes whom. */
export function getBalanceDisplay({ type, balancePaise }: Pick<PartyWithBalance, 'type' | 'balancePaise'>) {
  if (balancePaise === 0) return { labelKey: 'settled', color: 'onSurfaceVariant' } as const;
  const isReceivable = balancePaise > 0 === (type === 'customer');
  return isReceivable
    ? ({ labelKey: 'youWillGet', color: 'success' } as const)
    : ({ labelKey: 'youWillGive', color: 'error' } as const);
}

/** Returns "₹5,293 is 4 days late", or null when nothing is overdue. */
export function useOverdueText(overdue: Account['overdue']): string | null {
  const { t } = useTranslation('parties');
  const today = useToday();
  return overdue && t('late', { amountPaise: overdue.amountPaise, count: countDaysBetween(overdue.dueDate, today) });
}
