import { getActiveDocument, getProductsById, listActiveNotes } from '@pos/database';
import { getBillType, getNotePermission, getProductIds, type NoteType } from '@pos/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../data';
import { ActionBar, AppBar, QueryScreen, Screen, SearchField } from '../../../ui';
import { DocumentList, NoDocuments, useDocumentList } from '../../documents';
import { PermissionGate } from '../../lock';
import { NoteForm } from './note-form';

function BillPicker({ type, initialSearchText }: { type: NoteType; initialSearchText: string }) {
  const { t } = useTranslation(['documents', 'documentEditor']);
  const [searchText, setSearchText] = useState(initialSearchText);
  const query = useDocumentList({ type: getBillType(type), searchText, omitsCancelled: true });
  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
    </ActionBar>
  );
  return (
    <Screen
      header={<AppBar title={t(`types.${type}`)} subtitle={t('documentEditor:note.chooseBill')} navigation="close" />}
      footer={footer}
    >
      <DocumentList
        query={query}
        emptyState={<NoDocuments searchText={searchText} onClear={() => setSearchText('')} />}
        onSelect={(billId) => router.setParams({ billId })}
      />
    </Screen>
  );
}

function NoteEditor({ type, billId }: { type: NoteType; billId: string }) {
  const { t } = useTranslation('documents');
  const query = useDatabaseQuery(['documents', 'returnable', type, billId], async (executor) => {
    const { document: bill } = await getActiveDocument(executor, billId, [getBillType(type)]);
    return {
      bill,
      earlierNotes: await listActiveNotes(executor, billId),
      productsById: await getProductsById(executor, getProductIds(bill.lines)),
    };
  });
  return (
    <QueryScreen title={t(`types.${type}`)} navigation="close" query={query}>
      {(data) => <NoteForm type={type} {...data} />}
    </QueryScreen>
  );
}

/** Without `billId`, it first lists the bills that match `searchText`. */
export function NewNoteScreen({
  type,
  billId,
  searchText = '',
}: {
  type: NoteType;
  billId?: string;
  searchText?: string;
}) {
  const { t } = useTranslation('documents');
  return (
    <PermissionGate permission={getNotePermission(type)} screenTitle={t(`types.${type}`)}>
      {billId ? <NoteEditor type={type} billId={billId} /> : <BillPicker type={type} initialSearchText={searchText} />}
    </PermissionGate>
  );
}
