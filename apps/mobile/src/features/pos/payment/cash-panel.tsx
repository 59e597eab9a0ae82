import { formatRupees, suggestCashAmounts } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { AmountField, AmountResult, Keypad, OptionTile, Row } from '../../../ui';
import type { CheckoutForm } from './use-checkout-form';

// Above ₹1 lakh, a suggestion would not fit its tile.
const MAX_SUGGESTION_PAISE = 99_999_00;

export function CashPanel({ form: { cashKeypad, payablePaise, plan } }: { form: CheckoutForm }) {
  const { t } = useTranslation('pos');
  const receivedPaise = cashKeypad.getValue('received');
  return (
    <>
      <Row gap="sm">
        <AmountField label={t('payment.cashReceived')} variant="headline" {...cashKeypad.getFieldProps('received')} />
        {plan.creditPaise > 0 ? (
          <AmountResult
            label={t('payment.stillToPay')}
            variant="headline"
            tone="warning"
            text={formatRupees(plan.creditPaise)}
          />
        ) : (
          <AmountResult
            label={t('payment.changeToReturn')}
            variant="headline"
            tone={plan.changePaise > 0 ? 'success' : 'neutral'}
            text={formatRupees(plan.changePaise)}
          />
        )}
      </Row>
      <Row gap="sm">
        <OptionTile
          label={t('payment.exact')}
          isSelected={receivedPaise === payablePaise}
          onPress={() => cashKeypad.setValue('received', undefined)}
        />
        {suggestCashAmounts(payablePaise)
          .filter((amountPaise) => amountPaise <= MAX_SUGGESTION_PAISE)
          .map((amountPaise) => (
            <OptionTile
              key={amountPaise}
              label={formatRupees(amountPaise)}
              isSelected={receivedPaise === amountPaise}
              onPress={() => cashKeypad.setValue('received', amountPaise)}
            />
          ))}
      </Row>
      <Keypad onKeyPress={cashKeypad.pressKey} cornerKey={{ label: '00', onPress: () => cashKeypad.pressKey('00') }} />
    </>
  );
}
