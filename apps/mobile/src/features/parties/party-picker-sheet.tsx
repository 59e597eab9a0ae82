import type { Party, PartyType } from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Button, Column, IconTile, ListRow, SearchField, SPACING } from '../../ui';
import { PartyList } from './party-list';
import { QuickPartySheet } from './quick-party-sheet';

interface PartyPickerSheetProps {
  type: PartyType;
  /** Offers "Walk-in customer", which selects null. */
  allowsWalkIn?: boolean;
  onSelect: (party: Party | null) => void;
  onClose: () => void;
}

/** Closes when a party is chosen or added. */
export function PartyPickerSheet({ type, allowsWalkIn, onSelect, onClose }: PartyPickerSheetProps) {
  const { t } = useTranslation(['parties', 'common']);
  const [searchText, setSearchText] = useState('');
  const quickPartySheet = useDisclosure();

  function selectParty(party: Party | null) {
    onClose();
    onSelect(party);
  }

  if (quickPartySheet.isOpen)
    return (
      <QuickPartySheet type={type} searchText={searchText} onSaved={selectParty} onClose={quickPartySheet.close} />
    );
  return (
    <BottomSheet
      layout="list"
      title={t(`choose.${type}`)}
      onClose={onClose}
      footer={<Button icon={Plus} label={t(`create.${type}`)} onPress={quickPartySheet.open} />}
    >
      <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <SearchField placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </Column>
      {allowsWalkIn && searchText === '' && (
        <ListRow
          leading={<IconTile icon={User} tone="neutral" />}
          title={t('common:walkInCustomer')}
          onPress={() => selectParty(null)}
        />
      )}
      <PartyList type={type} searchText={searchText} onSelect={selectParty} />
    </BottomSheet>
  );
}
