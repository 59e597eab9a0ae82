import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button, Column, SPACING } from '../../../ui';
import { TotalsSummary } from '../../line-items';
import { RoundOffSheet } from './round-off-sheet';
import type { DraftEditor } from './use-draft';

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
