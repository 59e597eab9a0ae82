import { formatRupeesWithPaise, MAX_ROUND_OFF_PAISE } from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { AmountField, AmountResult, Banner, BottomSheet, Button, Keypad, Row, useKeypadFields } from '../../../ui';
import type { DraftEditor } from './use-draft';

/** Takes the total of the supplier's bill, and saves the difference from the lines as the round-off. */
export function RoundOffSheet({ editor, onClose }: { editor: DraftEditor; onClose: () => void }) {
  const { t } = useTranslation(['documentEditor', 'labels', 'errors', 'common']);
  const { totals } = editor.resolved;
  const keypad = useKeypadFields({ total: { kind: 'amount', initialValue: totals.totalPaise } }, 'total');
  const roundOffPaise = keypad.getValue('total') - (totals.totalPaise - totals.roundOffPaise);
  const isTooLarge = Math.abs(roundOffPaise) > MAX_ROUND_OFF_PAISE;

  function saveRoundOff() {
    onClose();
    editor.changeDraft({ roundOffPaise });
  }

  return (
    <BottomSheet
      title={t('matchTotal')}
      footer={<Button label={t('common:save')} isDisabled={isTooLarge} onPress={saveRoundOff} />}
      onClose={onClose}
    >
      <Row gap="sm">
        <AmountField label={t('supplierTotal')} {...keypad.getFieldProps('total')} />
        <AmountResult
          label={t('labels:totals.roundOff')}
          tone={isTooLarge ? 'warning' : 'neutral'}
          text={formatRupeesWithPaise(roundOffPaise)}
        />
      </Row>
      <Banner
        tone={isTooLarge ? 'warning' : 'neutral'}
        icon={isTooLarge ? CircleAlert : Info}
        message={t(isTooLarge ? 'errors:roundOffTooLarge' : 'roundOffHint', { maxPaise: MAX_ROUND_OFF_PAISE })}
      />
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
