import { DOCUMENT_TYPE_RULES, formatPhone, formatState } from '@pos/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Avatar, Column, Icon, IconTile, Row, Text, Touchable, useFieldBoxStyle } from '../../../ui';
import { PartyPickerSheet } from '../../parties';
import type { DraftEditor } from './use-draft';

export function PartyField({ editor: { draft, resolved, changeDraft } }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'parties', 'common']);
  const picker = useDisclosure();
  const { party, isIntraState, pricing } = resolved;
  const { partyType } = DOCUMENT_TYPE_RULES[draft.type];
  const isCustomer = partyType === 'customer';
  const stateText = formatState(resolved.partyStateCode, useLanguage());

  function getSubtitle() {
    if (!isIntraState && (!isCustomer || pricing.registration === 'regular')) return t('stateWithIgst', { stateText });
    if (party) return party.phone ? formatPhone(party.phone) : stateText;
    return isCustomer ? t('common:walkInCustomer') : null;
  }

  const subtitle = getSubtitle();
  return (
    <>
      <Touchable feedback="fade" onPress={picker.open} style={useFieldBoxStyle('normal')}>
        <Row flex={1} gap="md" paddingY="sm">
          {party ? <Avatar name={party.name} /> : <IconTile icon={User} />}
          <Column flex={1}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {party?.name ?? t(`parties:choose.${partyType}`)}
            </Text>
            {subtitle !== null && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {subtitle}
              </Text>
            )}
          </Column>
          <Icon icon={ChevronDown} color="onSurfaceVariant" />
        </Row>
      </Touchable>
      {picker.isOpen && (
        <PartyPickerSheet
          type={partyType}
          allowsWalkIn={isCustomer}
          onSelect={(selectedParty) => changeDraft({ partyId: selectedParty?.id ?? null, partyStateCode: null })}
          onClose={picker.close}
        />
      )}
    </>
  );
}
