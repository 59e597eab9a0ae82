import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, AppBar, Screen, SearchField } from '../../../ui';
import { AccountList } from './account-list';

/** Picks a customer, and opens that ledger with its payment sheet. */
export function CollectScreen() {
  const { t } = useTranslation(['parties', 'payments']);
  const [searchText, setSearchText] = useState('');
  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
    </ActionBar>
  );
  return (
    <Screen
      header={<AppBar title={t('payments:titles.customer.payment')} subtitle={t('choose.customer')} />}
      footer={footer}
    >
      <AccountList
        type="customer"
        searchText={searchText}
        isArchived={false}
        onSelect={(partyId) => router.replace(`/party/${partyId}?action=collect`)}
      />
    </Screen>
  );
}
