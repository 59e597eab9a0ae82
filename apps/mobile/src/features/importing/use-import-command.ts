import type { CommandContext } from '@pos/database';
import { useCommand } from '../../data';
import { useServices } from '../../services';
import type { ImportKind, ImportTypes, KindPlan } from './import-kind';
import { useProgress } from './use-progress';

/** Saves an import with progress. Leaving the screen cancels it. */
export function useImportCommand<Types extends ImportTypes>(
  kind: ImportKind<Types>,
  onImported: (plan: KindPlan<Types>) => void,
) {
  const { haptics } = useServices();
  const { fraction, startTask, cancel } = useProgress();

  function importRows(context: CommandContext, input: { rows: Types['row'][]; options: Types['options'] }) {
    return kind.importRows(context, { ...input, ...startTask() });
  }

  const command = useCommand(importRows, {
    isErrorInline: true,
    onSuccess(plan) {
      haptics.playEffect('success');
      onImported(plan);
    },
  });
  return { ...command, fraction, cancel };
}
