import { assignBarcodes, LABEL_OFFSET_SETTING, LABEL_PAPER_SETTING } from '@pos/database';
import { sumBy } from '@pos/domain';
import { createLabelPage, encodeLabels } from '@pos/formats';
import Barcode from 'lucide-react-native/icons/barcode';
import Info from 'lucide-react-native/icons/info';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useCommand, useSetting } from '../../data';
import { ActionBar, Banner, Button, Row } from '../../ui';
import { useIsPrinting, usePrintJob } from '../printing';
import { usePrintPdf, useSharePdf } from '../sharing';
import { MAX_LABEL_COUNT, type LabelItem } from './use-label-selection';

/** Receipts wait while a roll of labels prints. */
const MAX_ROLL_LABEL_COUNT = 100;

function CreateBarcodesBar({ productIds }: { productIds: string[] }) {
  const { t } = useTranslation('barcodeLabels');
  const assign = useCommand(assignBarcodes, { isErrorInline: true });
  const count = productIds.length;
  return (
    <ActionBar isStacked error={assign.error}>
      <Banner tone="warning" icon={Info} message={t('missingBarcodes', { count })} />
      <Button
        icon={Barcode}
        label={t('createBarcodes', { count })}
        isLoading={assign.isPending}
        onPress={() => assign.run(productIds)}
      />
    </ActionBar>
  );
}

export function LabelActions({ items, startIndex }: { items: LabelItem[]; startIndex: number }) {
  const { t } = useTranslation('barcodeLabels');
  const title = t('title');
  const paper = useSetting(LABEL_PAPER_SETTING);
  const offset = useSetting(LABEL_OFFSET_SETTING);
  const printJob = usePrintJob();
  const isPrinting = useIsPrinting(title);
  const printPdf = usePrintPdf();
  const sharePdf = useSharePdf();

  const uncodedIds = items.filter((item) => !item.label).map((item) => item.product.id);
  if (uncodedIds.length > 0) return <CreateBarcodesBar productIds={uncodedIds} />;

  const requests = items.flatMap(({ label, copyCount }) => (label ? { label, copyCount } : []));
  const count = sumBy(items, (item) => item.copyCount);
  const hasLongCode = items.some((item) => item.isTooLong);
  const maxCount = paper === 'roll' ? MAX_ROLL_LABEL_COUNT : MAX_LABEL_COUNT;
  const isDisabled = hasLongCode || count > maxCount;
  // The larger sheet holds every code that fits a roll.
  const labelsPerSheet = paper === 'roll' ? 24 : paper;
  const createPage = () => createLabelPage(requests, { title, labelsPerSheet, startIndex, offset });

  function printLabels() {
    if (paper !== 'roll') return printPdf.run(createPage);
    printJob({
      name: title,
      createPage,
      encodeBytes: (paperWidth, rasterizer) => encodeLabels(requests, paperWidth, rasterizer),
    });
  }

  return (
    <ActionBar isStacked>
      {isDisabled && (
        <Banner tone="warning" icon={Info} message={hasLongCode ? t('tooLongHint') : t('tooManyHint', { maxCount })} />
      )}
      <Row gap="sm" align="stretch">
        {paper !== 'roll' && (
          <Button
            variant="tonal"
            label="PDF"
            isDisabled={isDisabled}
            isLoading={sharePdf.isPending}
            onPress={() => sharePdf.run(createPage)}
          />
        )}
        <Button
          flex={1}
          icon={Printer}
          label={t('print', { count })}
          isDisabled={isDisabled}
          isLoading={isPrinting || printPdf.isPending}
          onPress={printLabels}
        />
      </Row>
    </ActionBar>
  );
}
