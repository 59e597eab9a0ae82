import { formatRupeesWithPaise, MAX_ROUND_OFF_PAISE } from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  AmountField,
  AmountResult,
  Banner,
  BottomSheet,
  Button,
  Column,
  Keypad,
  Row,
  SPACING,
  useKeypadFields,
} from '../../../ui';
import { TotalsSummary } from '../../line-items';
import type { DraftEditor } from './use-draft';

/** Takes the total of the supplier's bill, and saves the difference from the lines as the round-off. */
function RoundOffSheet({ editor, onClose }: { editor: DraftEditor; onClose: () => void }) {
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
        icon={CircleAlert}
        message={t('errors:roundOffTooLarge', { maxPaise: MAX_ROUND_OFF_PAISE })}
      />
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}

export function DraftTotals({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const { stateCode } = useShop();
  const roundOffSheet = useDisclosure();
  const { lines, totals } = editor.resolved;
  if (lines.length === 0) return null;
  return (
    <Column
      background="background"
      style={{ marginTop: 'auto', marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md }}
    >
      <TotalsSummary lines={lines} totals={totals} shopStateCode={stateCode} />
      {editor.draft.type === 'purchase' && (
        <Button variant="text" icon={Pencil} label={t('matchTotal')} onPress={roundOffSheet.open} />
      )}
      {roundOffSheet.isOpen && <RoundOffSheet editor={editor} onClose={roundOffSheet.close} />}
    </Column>
  );
}
