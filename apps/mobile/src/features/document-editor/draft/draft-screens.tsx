import { createLowStockDraft, getDraft } from '@pos/database';
import { createEmptyDraft, getDraftPermission, type DocumentDraft, type DraftType } from '@pos/domain';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDeviceContext, useNewId } from '../../../data';
import { AppBar, Banner, EmptyState, FormScreen, QueryScreen, Screen } from '../../../ui';
import { PermissionGate } from '../../lock';
import { BuyerDetailsWarning } from './buyer-details-warning';
import { DateFields } from './date-fields';
import { DraftLines } from './draft-lines';
import { DraftTotals } from './draft-totals';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { FiledMonthBar, useFiledDate } from './filed-month-bar';
import { OptionalFields } from './optional-fields';
import { PartyField } from './party-field';
import { SupplierBillFields } from './supplier-bill-fields';
import { useDraft, type DraftEditor } from './use-draft';

function DraftForm({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const { draft, resolved } = editor;
  const filedDate = useFiledDate(editor);
  const footer = filedDate ? <FiledMonthBar editor={editor} filedDate={filedDate} /> : <EditorFooter editor={editor} />;
  return (
    <FormScreen header={<EditorHeader editor={editor} />} footer={footer}>
      {draft.replacesDocumentId !== null && (
        <Banner tone="primary" icon={Info} message={t('correctionHint', { number: resolved.copiedDocument?.number })} />
      )}
      <PartyField editor={editor} />
      <BuyerDetailsWarning editor={editor} />
      <DateFields editor={editor} />
      {draft.type === 'purchase' && <SupplierBillFields editor={editor} />}
      <DraftLines editor={editor} />
      <OptionalFields editor={editor} />
      <DraftTotals editor={editor} />
    </FormScreen>
  );
}

function DraftScreen({ initialDraft }: { initialDraft: DocumentDraft }) {
  const { t } = useTranslation('documentEditor');
  const { query, ...editor } = useDraft(initialDraft);
  const title = t(`titles.${initialDraft.type}`);
  return (
    <PermissionGate permission={getDraftPermission(initialDraft.type)} screenTitle={title}>
      <QueryScreen title={title} navigation="close" query={query}>
        {(resolved) => <DraftForm editor={{ ...editor, resolved }} />}
      </QueryScreen>
    </PermissionGate>
  );
}

/** Nothing is stored until the first change. */
export function NewDraftScreen({ type, partyId }: { type: DraftType; partyId: string | null }) {
  return <DraftScreen initialDraft={{ ...createEmptyDraft(useNewId(), type), partyId }} />;
}

export function SavedDraftScreen({ draftId }: { draftId: string }) {
  const { t } = useTranslation('documents');
  const query = useDatabaseQuery(['drafts', 'detail', draftId], (executor) => getDraft(executor, draftId));
  return (
    <QueryScreen title={t('statuses.draft')} navigation="close" query={query}>
      {(draft) => <DraftScreen initialDraft={draft} />}
    </QueryScreen>
  );
}

export function LowStockOrderScreen() {
  const { t } = useTranslation(['documentEditor', 'documents']);
  const { database, generateId } = useDeviceContext();
  const title = t('documents:create.lowStock');
  // Read once: a later change of stock must not replace an order that is being edited.
  const query = useQuery({
    queryKey: ['lowStockDraft'],
    queryFn: () => createLowStockDraft(database.executor, generateId),
  });
  return (
    <PermissionGate permission="managePurchases" screenTitle={title}>
      <QueryScreen title={title} navigation="close" query={query}>
        {(draft) =>
          draft.lines.length > 0 ? (
            <DraftScreen initialDraft={draft} />
          ) : (
            <Screen header={<AppBar title={title} />}>
              <EmptyState
                icon={PackageCheck}
                tone="success"
                title={t('lowStock.emptyTitle')}
                message={t('lowStock.emptyMessage')}
              />
            </Screen>
          )
        }
      </QueryScreen>
    </PermissionGate>
  );
}
