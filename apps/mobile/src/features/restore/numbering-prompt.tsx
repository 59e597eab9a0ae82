import {
  DEVICE_SETTING,
  getNextDocumentNumber,
  listUnusedSeriesLetters,
  NUMBERING_UNCONFIRMED_SETTING,
} from '@pos/database';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop, useToday } from '../../data';
import { Column, Overlay, QueryContent } from '../../ui';
import { NumberingForm, type NumberingOptions } from './numbering-form';

function NumberingOverlay() {
  const { t } = useTranslation('restore');
  const shop = useShop();
  const date = useToday();
  const seriesLetter = useSetting(DEVICE_SETTING)?.seriesLetter ?? '';
  const query = useDatabaseQuery(
    ['documents', 'restoredNumbering', seriesLetter, date],
    async (executor): Promise<NumberingOptions> => {
      const { sequenceNumber } = await getNextDocumentNumber(executor, shop, { type: 'invoice', seriesLetter, date });
      return {
        seriesLetter,
        minSequenceNumber: sequenceNumber,
        unusedSeriesLetters: await listUnusedSeriesLetters(executor),
      };
    },
  );
  return (
    <Overlay label={t('numbering.title')} onClose={() => {}}>
      <Column flex={1} background="surface">
        <QueryContent query={query}>{(options) => <NumberingForm {...options} />}</QueryContent>
      </Column>
    </Overlay>
  );
}

/** Covers the app after a restore until the numbering is confirmed, so that no bill can repeat a number. */
export function RestoredNumberingPrompt() {
  return useSetting(NUMBERING_UNCONFIRMED_SETTING) && <NumberingOverlay />;
}
