import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePermission, useToday } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, AppBar, Button, Screen, SearchField } from '../../../ui';
import { OfflineNote } from '../../sync';
import { DocumentFigures } from './document-figures';
import { DocumentList } from './document-list';
import { DraftRows, useMatchingDrafts } from './draft-rows';
import { FilterChips } from './filter-chips';
import { EMPTY_LIST_FILTER, setListFilter, type ListFilter } from './list-filter';
import { NewDocumentSheet } from './new-document-sheet';
import { NoDocuments } from './no-documents';

export function DocumentsScreen({ filter }: { filter: ListFilter }) {
  const { t } = useTranslation(['documents', 'common']);
  const today = useToday();
  const isSalesOnly = !usePermission('managePurchases');
  const [searchText, setSearchText] = useState('');
  const newDocumentSheet = useDisclosure();
  const drafts = useMatchingDrafts(filter, searchText, isSalesOnly);
  const { status } = filter;

  function clearFilters() {
    setSearchText('');
    setListFilter(EMPTY_LIST_FILTER);
  }

  const header = (
    <>
      <AppBar title={t('common:tabs.documents')} navigation="none" />
      {searchText === '' && <DocumentFigures range={filter.range} />}
    </>
  );
  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <Button isCompact icon={Plus} label={t('create.action')} onPress={newDocumentSheet.open} />
    </ActionBar>
  );
  const draftRows = <DraftRows summaries={drafts} />;
  const draftsOrEmptyState =
    drafts.length > 0 ? (
      <ScrollView keyboardShouldPersistTaps="handled">{draftRows}</ScrollView>
    ) : (
      <NoDocuments searchText={searchText} hasFilter={Object.values(filter).some(Boolean)} onClear={clearFilters} />
    );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      <FilterChips filter={filter} isSalesOnly={isSalesOnly} />
      <OfflineNote />
      {status === 'draft' ? (
        draftsOrEmptyState
      ) : (
        <DocumentList
          filter={{ ...filter, status: status && { name: status, today }, searchText, isSalesOnly }}
          header={draftRows}
          emptyState={draftsOrEmptyState}
          onSelect={(documentId) => router.navigate(`/document/${documentId}`)}
        />
      )}
      {newDocumentSheet.isOpen && <NewDocumentSheet onClose={newDocumentSheet.close} />}
    </Screen>
  );
}
