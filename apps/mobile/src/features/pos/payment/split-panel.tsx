import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { AmountField, Banner, Keypad, Row } from '../../../ui';
import { CreditLimitWarning } from '../../payments';
import type { CheckoutForm } from './use-checkout-form';

function SplitStatus({ form: { plan, limitExcessPaise } }: { form: CheckoutForm }) {
  const { t } = useTranslation('pos');
  const creditMessage = t('payment.splitCredit', { amountPaise: plan.creditPaise });
  if (plan.excessPaise > 0)
    return (
      <Banner tone="error" icon={CircleAlert} message={t('payment.splitExcess', { amountPaise: plan.excessPaise })} />
    );
  if (limitExcessPaise > 0) return <CreditLimitWarning excessPaise={limitExcessPaise} message={creditMessage} />;
  if (plan.creditPaise > 0) return <Banner tone="primary" icon={NotebookText} message={creditMessage} />;
  const message =
    plan.changePaise > 0 ? t('payment.splitChange', { amountPaise: plan.changePaise }) : t('payment.splitComplete');
  return <Banner tone="success" icon={CircleCheck} message={message} />;
}

export function SplitPanel({ form }: { form: CheckoutForm }) {
  const { t } = useTranslation('labels');
  const { splitKeypad, plan } = form;
  const modes = useShop().upiId ? (['cash', 'upi', 'card'] as const) : (['cash', 'card'] as const);

  function selectMode(mode: (typeof modes)[number]) {
    splitKeypad.selectField(mode);
    // Once one share is entered, the next is normally the remainder.
    if (splitKeypad.getValue(mode) === 0 && plan.payments.length > 0) splitKeypad.setValue(mode, plan.creditPaise);
  }

  return (
    <>
      <Row gap="sm">
        {modes.map((mode) => (
          <AmountField
            key={mode}
            label={t(`paymentModes.${mode}`)}
            {...splitKeypad.getFieldProps(mode)}
            onPress={() => selectMode(mode)}
          />
        ))}
      </Row>
      <SplitStatus form={form} />
      <Keypad
        onKeyPress={splitKeypad.pressKey}
        cornerKey={{ label: '00', onPress: () => splitKeypad.pressKey('00') }}
      />
    </>
  );
}
