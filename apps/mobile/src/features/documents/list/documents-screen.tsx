import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePermission, useToday } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, AppBar, Button, Screen, SearchField } from '../../../ui';
import { OfflineNote } from '../../sync';
import { DocumentFigures } from './document-figures';
import { DocumentList, useDocumentList } from './document-list';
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
  const showsOnlyDrafts = filter.status === 'draft';
  const status = filter.status === null || filter.status === 'draft' ? null : { name: filter.status, today };
  const query = useDocumentList({ ...filter, status, searchText, isSalesOnly });
  const hasFilter = Object.values(filter).some(Boolean);
  const hasNoResults = query.data?.length === 0 && !query.isPlaceholderData && drafts.length === 0;
  const isShopEmpty = hasNoResults && !hasFilter && searchText === '';

  function clearFilters() {
    setSearchText('');
    setListFilter(EMPTY_LIST_FILTER);
  }

  const exportAction = {
    icon: Download,
    label: t('exportSales'),
    onPress: () => router.navigate({ pathname: '/reports/sales', params: { ...filter.range } }),
  };
  const header = (
    <>
      <AppBar title={t('common:tabs.documents')} navigation="none" actions={isShopEmpty ? [] : [exportAction]} />
      {searchText === '' && <DocumentFigures range={filter.range} />}
    </>
  );
  const footer = (
    <ActionBar>
      {!isShopEmpty && (
        <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      )}
      <Button
        flex={isShopEmpty ? 1 : undefined}
        isCompact
        icon={Plus}
        label={t('create.action')}
        onPress={newDocumentSheet.open}
      />
    </ActionBar>
  );
  const draftRows = <DraftRows summaries={drafts} />;
  const draftsOrEmptyState =
    drafts.length > 0 ? (
      <ScrollView keyboardShouldPersistTaps="handled">{draftRows}</ScrollView>
    ) : (
      <NoDocuments searchText={searchText} hasFilter={hasFilter} onClear={clearFilters} />
    );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      {!isShopEmpty && <FilterChips filter={filter} isSalesOnly={isSalesOnly} />}
      <OfflineNote />
      {showsOnlyDrafts ? (
        draftsOrEmptyState
      ) : (
        <DocumentList
          query={query}
          header={draftRows}
          emptyState={draftsOrEmptyState}
          onSelect={(documentId) => router.navigate(`/document/${documentId}`)}
        />
      )}
      {newDocumentSheet.isOpen && <NewDocumentSheet onClose={newDocumentSheet.close} />}
    </Screen>
  );
}
