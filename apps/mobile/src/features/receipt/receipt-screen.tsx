import { getRecord, PAPER_WIDTH_SETTING } from '@pos/database';
import type { BusinessDocument } from '@pos/domain';
import { createDocumentReceipt } from '@pos/formats';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDatabaseQuery, useSaveSetting, useSetting } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { ActionBar, AppBar, Button, Chip, QueryScreen, ReceiptPreview, Row, Screen, SPACING, Text } from '../../ui';
import { SaleSavedHeader } from './sale-saved-header';

const PAPER_WIDTHS = [58, 80] as const;

function ReceiptBody({ document }: { document: BusinessDocument }) {
  const { t } = useTranslation('receipt');
  const language = useLanguage();
  const paperWidth = useSetting(PAPER_WIDTH_SETTING);
  const savePaperWidth = useSaveSetting(PAPER_WIDTH_SETTING);
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: SPACING.lg }}>
      <Row gap="sm" paddingY="xs" style={{ minWidth: 276, alignSelf: 'center' }}>
        <Text variant="label" style={{ flexGrow: 1 }}>
          {t('title')}
        </Text>
        {PAPER_WIDTHS.map((width) => (
          <Chip
            key={width}
            label={t('paperWidth', { paperWidth: width })}
            isSelected={width === paperWidth}
            onPress={() => savePaperWidth(width)}
          />
        ))}
      </Row>
      <ReceiptPreview receipt={createDocumentReceipt(document, { paperWidth, language })} />
    </ScrollView>
  );
}

/** With `isNewSale`, it confirms the sale and shows the change until it is dismissed. */
export function ReceiptScreen({ documentId, isNewSale }: { documentId: string; isNewSale: boolean }) {
  const { t } = useTranslation('receipt');
  const query = useDatabaseQuery(['documents', 'record', documentId], (executor) =>
    getRecord(executor, 'document', documentId),
  );
  const footer = isNewSale && (
    <ActionBar>
      <Button flex={1} icon={Plus} label={t('newSale')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
  return (
    <QueryScreen title={t('title')} query={query}>
      {(document) => (
        <Screen
          header={isNewSale ? <SaleSavedHeader invoice={document} /> : <AppBar title={document.number} />}
          headerColor={isNewSale ? 'success' : 'surface'}
          background="outlineVariant"
          footer={footer}
        >
          <ReceiptBody document={document} />
        </Screen>
      )}
    </QueryScreen>
  );
}
