import { saveDraft } from '@pos/database';
import { getErrorDetails } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { navigateBack } from '../../../lib/navigate-back';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, Button, useSnackbar } from '../../../ui';
import { SettlementSheet } from './settlement-sheet';
import type { DraftEditor } from './use-draft';
import { FinalizationProblem, useFinalization } from './use-finalization';

export function EditorFooter({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const { showSuccess } = useSnackbar();
  const { draft, resolved } = editor;
  const { type } = draft;
  const settlementSheet = useDisclosure();
  const finalization = useFinalization(editor);
  const save = useCommand(saveDraft, {
    onSuccess() {
      showSuccess(t('draftSaved'));
      navigateBack();
    },
  });
  // A purchase without a supplier is finalized directly, so that the command's refusal is shown at once.
  const needsSettlement = type === 'invoice' || (type === 'purchase' && resolved.party !== null);
  const isSupplierErrorFixed =
    resolved.party !== null && getErrorDetails(finalization.error, 'supplierRequired') !== null;

  function startFinalization() {
    finalization.clearError();
    if (needsSettlement) settlementSheet.open();
    else finalization.run({ payment: null, refundMode: null });
  }

  return (
    <ActionBar error={needsSettlement || isSupplierErrorFixed ? null : finalization.error}>
      <Button variant="tonal" label={t('saveDraft')} isLoading={save.isPending} onPress={() => save.run(draft)} />
      <Button
        flex={1}
        label={t('finalize', { totalPaise: resolved.totals.totalPaise })}
        isDisabled={draft.lines.length === 0}
        isLoading={finalization.isPending}
        onPress={startFinalization}
      />
      {needsSettlement && settlementSheet.isOpen && (
        <SettlementSheet type={type} editor={editor} finalization={finalization} onClose={settlementSheet.close} />
      )}
      <FinalizationProblem finalization={finalization} />
    </ActionBar>
  );
}
