import { formatRupees, PAYMENT_BALANCE_SIGNS, type PaymentKind } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data';
import { AmountField, AmountResult, FormDateField, FormTextField, OptionTile, Row } from '../../ui';
import type { PaymentForm, PaymentTarget } from './use-payment-form';

interface FieldsProps {
  kind: PaymentKind;
  form: PaymentForm;
}

export function AmountFields({ kind, target, form }: FieldsProps & { target: PaymentTarget }) {
  const { t } = useTranslation('payments');
  const { keypad, amountPaise, fullPaise } = form;
  const { partyType, duePaise, oldDuesPaise = 0 } = target;
  const remainingPaise = duePaise + PAYMENT_BALANCE_SIGNS[kind] * amountPaise;
  const presets = [
    { key: 'oldDuesAmount', presetPaise: oldDuesPaise },
    { key: 'fullAmount', presetPaise: fullPaise },
  ] as const;

  function selectAmount() {
    keypad.selectField('amount');
    form.detailFields.close();
  }

  return (
    <>
      <Row gap="sm">
        <AmountField
          label={t(`amountLabels.${partyType}.${kind}`)}
          text={keypad.getText('amount')}
          isActive={!form.detailFields.isOpen}
          onPress={selectAmount}
        />
        <AmountResult
          label={t(remainingPaise < 0 ? 'advance' : `remaining.${partyType}`)}
          tone={remainingPaise < 0 ? 'primary' : 'neutral'}
          text={formatRupees(Math.abs(remainingPaise))}
        />
      </Row>
      {oldDuesPaise > 0 && oldDuesPaise < fullPaise && (
        <Row gap="sm">
          {presets.map(({ key, presetPaise }) => (
            <OptionTile
              key={key}
              label={t(key, { amountPaise: presetPaise })}
              isSelected={amountPaise === presetPaise}
              onPress={() => keypad.setValue('amount', presetPaise)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function DetailFields({ kind, form: { control, mode } }: FieldsProps) {
  const { t } = useTranslation('payments');
  const today = useToday();
  return (
    <>
      <Row gap="sm">
        <FormDateField control={control} name="date" label={t('date')} maxDate={today} flex={1} />
        {kind === 'charge' && <FormDateField control={control} name="dueDate" label={t('dueDate')} flex={1} />}
      </Row>
      {mode !== null && <FormTextField control={control} name="reference" label={t('reference')} kind="code" />}
      <FormTextField control={control} name="note" label={t('note')} isLast />
    </>
  );
}
