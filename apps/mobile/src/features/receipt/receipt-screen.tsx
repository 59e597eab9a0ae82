import { PAPER_WIDTH_SETTING, type PrintableDocument } from '@pos/database';
import { isSaleType } from '@pos/domain';
import { createDocumentReceipt, PAPER_WIDTHS } from '@pos/formats';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSaveSetting, useSetting } from '../../data';
import { ActionBar, AppBar, Button, Chip, QueryScreen, ReceiptPreview, Row, Screen, SPACING, Text } from '../../ui';
import { PermissionGate } from '../lock';
import { useBillLanguage } from '../sharing';
import { ReceiptActions } from './receipt-actions';
import { SaleSavedHeader } from './sale-saved-header';
import { usePrintableDocument } from './use-printable-document';

function ReceiptBody({ printable: { document, isCancelled, outstandingPaise } }: { printable: PrintableDocument }) {
  const { t } = useTranslation(['receipt', 'printing']);
  const language = useBillLanguage();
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
            label={t('printing:paperWidth', { paperWidth: width })}
            isSelected={width === paperWidth}
            onPress={() => savePaperWidth(width)}
          />
        ))}
      </Row>
      <ReceiptPreview
        receipt={createDocumentReceipt(document, { paperWidth, language, isCancelled, outstandingPaise })}
      />
    </ScrollView>
  );
}

function ReceiptContent({ printable, isNewSale }: { printable: PrintableDocument; isNewSale: boolean }) {
  const { t } = useTranslation('receipt');
  const { document } = printable;
  const footer = (
    <ActionBar isStacked>
      <ReceiptActions printable={printable} isNewSale={isNewSale} />
      {isNewSale && <Button icon={Plus} label={t('newSale')} onPress={() => router.dismissTo('/')} />}
    </ActionBar>
  );
  const screen = (
    <Screen
      header={isNewSale ? <SaleSavedHeader invoice={document} /> : <AppBar title={document.number} />}
      headerColor={isNewSale ? 'success' : 'surface'}
      background="outlineVariant"
      footer={footer}
    >
      <ReceiptBody printable={printable} />
    </Screen>
  );
  if (isSaleType(document.type)) return screen;
  return (
    <PermissionGate permission="managePurchases" screenTitle={document.number}>
      {screen}
    </PermissionGate>
  );
}

/** With `isNewSale`, it confirms the sale and shows the change until it is dismissed. */
export function ReceiptScreen({ documentId, isNewSale }: { documentId: string; isNewSale: boolean }) {
  const { t } = useTranslation('receipt');
  return (
    <QueryScreen title={t('title')} query={usePrintableDocument(documentId)}>
      {(printable) => <ReceiptContent key={documentId} printable={printable} isNewSale={isNewSale} />}
    </QueryScreen>
  );
}
