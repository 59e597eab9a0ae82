import { AUTO_PRINT_SETTING, PRINTER_SETTING, type PrintableDocument } from '@pos/database';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../data';
import { OptionTile, Row } from '../../ui';
import { useIsPrinting } from '../printing';
import { CHANNEL_OPTIONS, MissingPhoneBanner } from '../sharing';
import { OUTPUT_ICONS, useDocumentOutputs } from './use-document-outputs';

/** With auto-print on, a new sale starts printing when this mounts. */
export function ReceiptActions({ printable, isNewSale }: { printable: PrintableDocument; isNewSale: boolean }) {
  const { t } = useTranslation('receipt');
  const { runOutput, openMenu, isCreatingPdf, sheets } = useDocumentOutputs(printable, isNewSale);
  const isPrinting = useIsPrinting(printable.document.number);
  const hasPrinter = useSetting(PRINTER_SETTING) !== null;
  const isAutoPrintOn = useSetting(AUTO_PRINT_SETTING);
  const { recipient } = printable;
  const isPhoneMissing = recipient?.phone === null;

  // Kept in the route, because a switch of user mounts this screen again.
  const { isPrinted } = useLocalSearchParams();
  const printNewSale = useEffectEvent(() => {
    if (!isNewSale || !hasPrinter || !isAutoPrintOn || isPrinted) return;
    router.setParams({ isPrinted: 'true' });
    runOutput('printReceipt');
  });
  useEffect(() => printNewSale(), []);

  return (
    <>
      {isPhoneMissing && <MissingPhoneBanner party={recipient} />}
      <Row gap="xs">
        <OptionTile
          layout="stacked"
          icon={OUTPUT_ICONS.printReceipt}
          label={t(isPrinting ? 'printing' : 'print')}
          isDisabled={isPrinting}
          onPress={() => runOutput('printReceipt')}
        />
        {CHANNEL_OPTIONS.map(({ value, ...option }) => (
          <OptionTile
            key={value}
            layout="stacked"
            isDisabled={isPhoneMissing}
            onPress={() => runOutput(value)}
            {...option}
          />
        ))}
        <OptionTile
          layout="stacked"
          icon={OUTPUT_ICONS.shareA4}
          label="PDF"
          isDisabled={isCreatingPdf}
          onPress={() => openMenu('pdf')}
        />
      </Row>
      {sheets}
    </>
  );
}
