import { getPartyTotals } from '@pos/database';
import type { PartyType } from '@pos/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePermission } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, AppBar, Button, EmptyState, OptionSheet, Screen, SearchField } from '../../../ui';
import { AccountList } from './account-list';
import { PartyTotalsCard } from './party-totals-card';
import { PartyTypeTabs } from './party-type-tabs';
import { SortedAccountList } from './sorted-account-list';

const SORT_FIELDS = ['due', 'balance', 'name'] as const;

export function PartiesScreen() {
  const { t } = useTranslation(['parties', 'common', 'importing']);
  const [type, setType] = useState<PartyType>('customer');
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const [sortField, setSortField] = useState<(typeof SORT_FIELDS)[number]>('due');
  const sortSheet = useDisclosure();
  const includesSuppliers = usePermission('managePurchases');
  const { data: totals } = useDatabaseQuery(['parties', 'totals', includesSuppliers], (executor) =>
    getPartyTotals(executor, { includesSuppliers }),
  );
  const isDenied = type === 'supplier' && !includesSuppliers;
  const isTabEmpty = totals?.[`${type}Count`] === 0 && !isArchived && searchText === '';
  const archiveAction = {
    icon: isArchived ? ArchiveX : Archive,
    label: t(isArchived ? 'archive.hide' : 'archive.show'),
    onPress: () => setIsArchived(!isArchived),
  };
  const sortAction = { icon: ArrowUpDown, label: t('sort.title'), onPress: sortSheet.open };
  const listActions = [
    ...(isTabEmpty || isDenied ? [] : [sortAction]),
    { icon: MessageCircle, label: t('remindAll'), onPress: () => router.navigate('/reminders') },
    { icon: Download, label: t('importing:parties.title'), onPress: () => router.navigate('/import/parties') },
    ...(totals?.archivedCount ? [archiveAction] : []),
  ];

  function renderList() {
    if (isDenied)
      return (
        <EmptyState icon={LockKeyhole} title={t('suppliersDenied.title')} message={t('suppliersDenied.message')} />
      );
    const props = { type, searchText, isArchived, onSelect: (partyId: string) => router.navigate(`/party/${partyId}`) };
    return sortField === 'due' || isArchived ? (
      <AccountList {...props} />
    ) : (
      <SortedAccountList {...props} sortField={sortField} />
    );
  }

  function addParty() {
    router.navigate({ pathname: '/party/new', params: { type, searchText } });
    setSearchText('');
    setIsArchived(false);
  }

  const header = (
    <>
      <AppBar
        title={t(isArchived ? 'archive.label' : 'common:tabs.parties')}
        navigation="none"
        actions={isArchived ? [archiveAction] : listActions}
      />
      {searchText === '' && <PartyTotalsCard totals={totals} />}
    </>
  );
  const footer = !isDenied && (
    <ActionBar>
      {!isTabEmpty && (
        <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      )}
      <Button flex={isTabEmpty ? 1 : undefined} isCompact icon={Plus} label={t('common:add')} onPress={addParty} />
    </ActionBar>
  );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      <PartyTypeTabs
        value={type}
        totals={isArchived ? undefined : totals}
        canOpenSuppliers={includesSuppliers}
        onChange={setType}
      />
      {renderList()}
      {sortSheet.isOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={SORT_FIELDS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortField}
          onSelect={setSortField}
          onClose={sortSheet.close}
        />
      )}
    </Screen>
  );
}
