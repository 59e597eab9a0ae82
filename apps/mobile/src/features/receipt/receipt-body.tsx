import { PAPER_WIDTH_SETTING, type PrintableDocument } from '@pos/database';
import { createDocumentReceipt, PAPER_WIDTHS } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSaveSetting, useSetting } from '../../data';
import { Chip, Column, ReceiptPreview, Row, Skeleton, SkeletonGroup, SPACING, Text } from '../../ui';
import { useBillLanguage } from '../sharing';

const NARROW_PAPER_WIDTH = 276;

export function ReceiptBody({
  printable: { document, isCancelled, outstandingPaise },
}: {
  printable: PrintableDocument;
}) {
  const { t } = useTranslation(['receipt', 'printing']);
  const language = useBillLanguage();
  const paperWidth = useSetting(PAPER_WIDTH_SETTING);
  const savePaperWidth = useSaveSetting(PAPER_WIDTH_SETTING);
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: SPACING.lg }}>
      <Row gap="sm" paddingY="xs" style={{ minWidth: NARROW_PAPER_WIDTH, alignSelf: 'center' }}>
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

export function ReceiptSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center" style={{ paddingTop: 56 }}>
        <Skeleton width={NARROW_PAPER_WIDTH} height={360} color="surface" />
      </Column>
    </SkeletonGroup>
  );
}
