import type { CommandContext } from '@pos/database';
import { useEffect, useRef, useState } from 'react';
import { useCommand } from '../../data';
import { useServices } from '../../services';
import type { ImportKind, ImportTypes, KindPlan } from './import-kind';

/** Saves an import with progress. Leaving the screen cancels it. */
export function useImportCommand<Types extends ImportTypes>(
  kind: ImportKind<Types>,
  onImported: (plan: KindPlan<Types>) => void,
) {
  const { haptics } = useServices();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function importRows(context: CommandContext, input: { rows: Types['row'][]; options: Types['options'] }) {
    controllerRef.current = new AbortController();
    setFraction(0);
    return kind.importRows(context, { ...input, signal: controllerRef.current.signal, onProgress: setFraction });
  }

  const command = useCommand(importRows, {
    isErrorInline: true,
    onSuccess(plan) {
      haptics.playEffect('success');
      onImported(plan);
    },
  });
  return { ...command, fraction, cancel: () => controllerRef.current?.abort() };
}
