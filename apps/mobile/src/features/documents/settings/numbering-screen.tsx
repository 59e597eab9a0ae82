import { DEVICE_SETTING, getNextDocumentNumber, MIN_SEQUENCE_NUMBERS_SETTING } from '@pos/database';
import { DOCUMENT_TYPES, type DocumentType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop, useToday } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { AppBar, ErrorBanner, ListRow, RowCard, Screen, ScrollContent, Text } from '../../../ui';
import { PermissionGate } from '../../lock';
import { DOCUMENT_ICONS } from '../document-display';
import { NumberingSheet } from './numbering-sheet';

function SeriesRow({ type }: { type: DocumentType }) {
  const { t } = useTranslation('documents');
  const sheet = useDisclosure();
  const shop = useShop();
  const minimums = useSetting(MIN_SEQUENCE_NUMBERS_SETTING);
  const series = { type, seriesLetter: useSetting(DEVICE_SETTING)?.seriesLetter ?? '', date: useToday() };
  const { data: nextNumber, error } = useDatabaseQuery(
    ['documents', 'series', series, shop.numberPrefixes, minimums],
    (executor) => getNextDocumentNumber(executor, shop, series),
    { keepsPreviousData: true },
  );
  return (
    <>
      <ListRow
        icon={DOCUMENT_ICONS[type]}
        title={t(`types.${type}`)}
        valueText={nextNumber?.number}
        hasChevron
        onPress={sheet.open}
      />
      <ErrorBanner error={error} />
      {sheet.isOpen && nextNumber && <NumberingSheet type={type} {...nextNumber} onClose={sheet.close} />}
    </>
  );
}

export function NumberingScreen() {
  const { t } = useTranslation('documents');
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('numbering.title')}>
      <Screen header={<AppBar title={t('numbering.title')} />} background="background">
        <ScrollContent>
          <Text color="onSurfaceVariant">{t('numbering.hint')}</Text>
          <RowCard>
            {DOCUMENT_TYPES.map((type) => (
              <SeriesRow key={type} type={type} />
            ))}
          </RowCard>
        </ScrollContent>
      </Screen>
    </PermissionGate>
  );
}
