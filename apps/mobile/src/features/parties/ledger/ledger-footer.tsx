import type { Account } from '@pos/database';
import type { PaymentKind } from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Divider, Row } from '../../../ui';
import { RemindButton } from '../../reminders';
import { ShareStatementButton } from '../../sharing';

export function LedgerFooter({ account, onRecord }: { account: Account; onRecord: (kind: PaymentKind) => void }) {
  const { t } = useTranslation('payments');
  const { id, type, balancePaise } = account;
  const isOpen = !account.archived || balancePaise !== 0;
  return (
    <>
      <Divider />
      <Row justify="space-between" paddingX="md" style={{ flexWrap: 'wrap' }}>
        <ShareStatementButton partyId={id} />
        {isOpen && (
          <Button variant="text" icon={Plus} label={t(`titles.${type}.charge`)} onPress={() => onRecord('charge')} />
        )}
      </Row>
      {isOpen && (
        <ActionBar>
          {type === 'customer' && balancePaise > 0 && <RemindButton partyId={id} />}
          <Button
            flex={1}
            label={balancePaise > 0 ? t(`settle.${type}`, { amountPaise: balancePaise }) : t(`titles.${type}.payment`)}
            onPress={() => onRecord('payment')}
          />
        </ActionBar>
      )}
    </>
  );
}
