import { DEVICE_SETTING, getNextDocumentNumber, MIN_SEQUENCE_NUMBERS_SETTING } from '@pos/database';
import { DOCUMENT_TYPES, type DocumentType } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop, useToday } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { AppBar, ListRow, QueryContent, RowCard, Screen, ScrollContent, SkeletonCards, Text } from '../../../ui';
import { PermissionGate } from '../../lock';
import { DOCUMENT_ICONS } from '../document-display';
import { NumberingSheet } from './numbering-sheet';

interface SeriesRowProps {
  type: DocumentType;
  number: string;
  seriesLetter: string;
  sequenceNumber: number;
}

function SeriesRow({ number, ...series }: SeriesRowProps) {
  const { t } = useTranslation('documents');
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={DOCUMENT_ICONS[series.type]}
        title={t(`types.${series.type}`)}
        valueText={number}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <NumberingSheet {...series} onClose={sheet.close} />}
    </>
  );
}

function useNextNumbers() {
  const shop = useShop();
  const minSequenceNumbers = useSetting(MIN_SEQUENCE_NUMBERS_SETTING);
  const series = { seriesLetter: useSetting(DEVICE_SETTING)?.seriesLetter ?? '', date: useToday() };
  return useDatabaseQuery(
    ['documents', 'nextNumbers', series, shop.numberPrefixes, minSequenceNumbers],
    (executor) =>
      Promise.all(
        DOCUMENT_TYPES.map(async (type) => ({
          ...(await getNextDocumentNumber(executor, shop, { ...series, type })),
          type,
        })),
      ),
    { keepsPreviousData: true },
  );
}

export function NumberingScreen() {
  const { t } = useTranslation('documents');
  const query = useNextNumbers();
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('numbering.title')}>
      <Screen header={<AppBar title={t('numbering.title')} />} background="background">
        <QueryContent query={query} skeleton={<SkeletonCards heights={[40, 358]} />}>
          {(nextNumbers) => (
            <ScrollContent>
              <Text color="onSurfaceVariant">{t('numbering.hint')}</Text>
              <RowCard>
                {nextNumbers.map((nextNumber) => (
                  <SeriesRow key={nextNumber.type} {...nextNumber} />
                ))}
              </RowCard>
            </ScrollContent>
          )}
        </QueryContent>
      </Screen>
    </PermissionGate>
  );
}
