import type { Account } from '@pos/database';
import { formatRupees } from '@pos/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  Card,
  Column,
  FittedText,
  getMaxFontScale,
  Icon,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../ui';
import { getBalanceDisplay, useOverdueText } from '../balance-display';
import { OverdueSheet } from './overdue-sheet';

function CreditLimit({ balancePaise, limitPaise }: { balancePaise: number; limitPaise: number }) {
  const { t } = useTranslation('parties');
  const label = t('ledger.limit', { amountPaise: limitPaise });
  return (
    <Column gap="xs" style={{ width: '36%', paddingBottom: SPACING.sm }}>
      <Text variant="caption" color="onSurfaceVariant" align="right" maxFontSizeMultiplier={getMaxFontScale(label)}>
        {label}
      </Text>
      <ProgressBar
        label={label}
        fraction={balancePaise / Math.max(1, limitPaise)}
        color={balancePaise > limitPaise ? 'error' : 'primary'}
      />
    </Column>
  );
}

export function BalanceCard({ account }: { account: Account }) {
  const { t } = useTranslation('parties');
  const overdueSheet = useDisclosure();
  const overdueText = useOverdueText(account.overdue);
  const { balancePaise, creditLimitPaise } = account;
  const { labelKey, color } = getBalanceDisplay(account);
  const amountText = formatRupees(Math.abs(balancePaise));
  return (
    <Column paddingX="lg" style={{ paddingBottom: SPACING.lg }}>
      <Card>
        <Row align="flex-end" gap="sm" paddingX="lg" paddingY="md">
          <Column accessible aria-label={`${t(labelKey)} ${amountText}`} flex={1}>
            <Text variant="label" color={color}>
              {t(labelKey)}
            </Text>
            <FittedText variant="display">{amountText}</FittedText>
          </Column>
          {creditLimitPaise !== null && <CreditLimit balancePaise={balancePaise} limitPaise={creditLimitPaise} />}
        </Row>
        {overdueText !== null && (
          <Touchable feedback="fade" onPress={overdueSheet.open}>
            <Row background="errorContainer" gap="sm" paddingX="lg" style={{ minHeight: MIN_TOUCH_SIZE }}>
              <Icon icon={Clock} size={18} color="error" />
              <Text variant="bodySmall" weight="600" color="error" style={{ flex: 1 }}>
                {overdueText}
              </Text>
              <Icon icon={ChevronRight} color="error" />
            </Row>
          </Touchable>
        )}
      </Card>
      {overdueSheet.isOpen && <OverdueSheet partyId={account.id} onClose={overdueSheet.close} />}
    </Column>
  );
}
