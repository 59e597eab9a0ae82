import { setGstRates } from '@pos/database';
import { formatPercent } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCommand } from '../../../data';
import { ActionBar, Button, SwitchRow, useSnackbar } from '../../../ui';
import { GstRateControl } from '../gst-rate-control';

export function RateBar({ productIds, onSaved }: { productIds: string[]; onSaved: () => void }) {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [rate, setRate] = useState<number | null>(null);
  const [taxInclusive, setTaxInclusive] = useState(true);
  const save = useCommand(setGstRates, {
    isErrorInline: true,
    onSuccess() {
      onSaved();
      showSuccess(t('gstRates.saved'));
    },
  });

  // Together with the keyboard, the bar would cover the whole list.
  if (isKeyboardVisible) return null;
  return (
    <ActionBar isStacked error={save.error}>
      <GstRateControl value={rate} onChange={setRate} />
      <SwitchRow
        label={t('gst.includesGst')}
        description={t(taxInclusive ? 'gstRates.inclusiveHint' : 'gstRates.exclusiveHint')}
        value={taxInclusive}
        onChange={setTaxInclusive}
      />
      <Button
        label={
          rate === null
            ? t('gstRates.chooseRate')
            : t('gstRates.apply', { count: productIds.length, rate: formatPercent(rate) })
        }
        isDisabled={rate === null || productIds.length === 0}
        isLoading={save.isPending}
        onPress={() => save.run({ productIds, gstRateBasisPoints: rate ?? 0, taxInclusive })}
      />
    </ActionBar>
  );
}
