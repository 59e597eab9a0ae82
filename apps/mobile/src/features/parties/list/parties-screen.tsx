import { getPartyTotals } from '@pos/database';
import type { PartyType } from '@pos/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePermission } from '../../../data';
import { ActionBar, AppBar, Button, EmptyState, Screen, SearchField } from '../../../ui';
import { AccountList } from './account-list';
import { PartyTotalsCard } from './party-totals-card';
import { PartyTypeTabs } from './party-type-tabs';

export function PartiesScreen() {
  const { t } = useTranslation(['parties', 'common', 'importing']);
  const [type, setType] = useState<PartyType>('customer');
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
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
  const linkActions = [
    { icon: MessageCircle, label: t('remindAll'), onPress: () => router.navigate('/reminders') },
    { icon: Download, label: t('importing:parties.title'), onPress: () => router.navigate('/import/parties') },
  ];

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
        actions={isArchived || totals?.archivedCount ? [archiveAction, ...linkActions] : linkActions}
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
      {isDenied ? (
        <EmptyState icon={LockKeyhole} title={t('suppliersDenied.title')} message={t('suppliersDenied.message')} />
      ) : (
        <AccountList
          type={type}
          searchText={searchText}
          isArchived={isArchived}
          onSelect={(partyId) => router.navigate(`/party/${partyId}`)}
        />
      )}
    </Screen>
  );
}
