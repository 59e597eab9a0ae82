import { resolveDraft, saveDraft, type ResolvedDraft } from '@pos/database';
import type { DocumentDraft, DraftLine } from '@pos/domain';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useDatabaseQuery, useDeviceContext } from '../../../data';
import { useSnackbar } from '../../../ui';

export interface DraftEditor {
  draft: DocumentDraft;
  resolved: ResolvedDraft;
  changeDraft: (changes: Partial<DocumentDraft>) => void;
  changeLines: (change: (lines: DraftLine[]) => DraftLine[]) => void;
}

/** Holds a draft and saves every change at once, so that no way of leaving the editor loses it. */
export function useDraft(initialDraft: DocumentDraft) {
  const deviceContext = useDeviceContext();
  const { showError } = useSnackbar();
  const [store] = useState(() => createStore(() => initialDraft));
  const draft = useStore(store);
  const { id, partyId, partyStateCode, lines, billDiscount, roundOffPaise } = draft;
  // `reports` is the one topic that the shop, products and parties all publish.
  const query = useDatabaseQuery(
    ['reports', 'draft', { id, partyId, partyStateCode, lines, billDiscount, roundOffPaise }],
    (executor) => resolveDraft(executor, draft),
    { keepsPreviousData: true },
  );

  function changeDraft(changes: Partial<DocumentDraft>) {
    store.setState(changes);
    saveDraft(deviceContext, store.getState()).catch(showError);
  }

  function changeLines(change: (lines: DraftLine[]) => DraftLine[]) {
    changeDraft({ lines: change(store.getState().lines), roundOffPaise: null });
  }

  return { draft, query, changeDraft, changeLines };
}
