import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { ActionBar, AppBar, Button, Screen, SearchField } from '../../ui';
import { PartyList } from './party-list';
import { QuickPartySheet } from './quick-party-sheet';

export function PartiesScreen() {
  const { t } = useTranslation(['parties', 'common']);
  const [searchText, setSearchText] = useState('');
  const sheet = useDisclosure();
  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <Button isCompact icon={Plus} label={t('common:add')} onPress={sheet.open} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('common:tabs.parties')} navigation="none" />} headerColor="header" footer={footer}>
      <PartyList type="customer" searchText={searchText} />
      {sheet.isOpen && (
        <QuickPartySheet type="customer" searchText={searchText} onSaved={sheet.close} onClose={sheet.close} />
      )}
    </Screen>
  );
}
