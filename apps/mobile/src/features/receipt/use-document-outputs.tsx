import { PAPER_WIDTH_SETTING, type PrintableDocument } from '@pos/database';
import { summarizeCheckout, type BusinessDocument } from '@pos/domain';
import { createDocumentMessage, createDocumentReceipt, createReceiptPage, type PaperWidth } from '@pos/formats';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../data';
import { useServices } from '../../services';
import { OptionSheet } from '../../ui';
import { usePrintReceipt } from '../printing';
import {
  loadDocumentPage,
  SendMessageSheet,
  useBillLanguage,
  usePrintPdf,
  useSharePdf,
  type MessageChannel,
} from '../sharing';

export const OUTPUT_ICONS = {
  printReceipt: Printer,
  printA4: FileText,
  previewReceipt: Eye,
  shareA4: FileDown,
  shareReceipt: ReceiptText,
  whatsapp: MessageCircle,
  sms: MessageSquareText,
};
type Output = keyof typeof OUTPUT_ICONS;

const MENUS = {
  print: ['printReceipt', 'printA4', 'previewReceipt'],
  share: ['whatsapp', 'sms', 'shareA4', 'shareReceipt'],
  pdf: ['shareA4', 'shareReceipt', 'printA4'],
} satisfies Record<string, Output[]>;

/** Every way to hand a document over. Render `sheets`. Nothing happens until `printable` has loaded. */
export function useDocumentOutputs(printable: PrintableDocument | undefined, isNewSale = false) {
  const { t } = useTranslation('receipt');
  const { fileStore } = useServices();
  const language = useBillLanguage();
  const currentPaperWidth = useSetting(PAPER_WIDTH_SETTING);
  const printReceipt = usePrintReceipt();
  const sharePdf = useSharePdf();
  const printPdf = usePrintPdf();
  const [menu, setMenu] = useState<keyof typeof MENUS | null>(null);
  const [channel, setChannel] = useState<MessageChannel | null>(null);

  function getSavedMessage(document: BusinessDocument) {
    if (!isNewSale) return t('saved.document', { number: document.number });
    const { changePaise } = summarizeCheckout(document);
    return changePaise > 0 ? t('saved.saleWithChange', { changePaise }) : t('saved.sale');
  }

  function runOutput(output: Output) {
    if (!printable) return;
    const { document, isCancelled, outstandingPaise } = printable;
    const name = document.number;
    const createPage = () => loadDocumentPage(fileStore, printable, language);
    const createReceipt = (paperWidth: PaperWidth) =>
      createDocumentReceipt(document, { paperWidth, language, isCancelled, outstandingPaise });
    const handlers: Record<Output, () => void> = {
      printReceipt: () => printReceipt({ name, createReceipt, createPage, savedMessage: getSavedMessage(document) }),
      printA4: () => printPdf.run(createPage),
      previewReceipt: () => router.navigate(`/receipt/${document.id}`),
      shareA4: () => sharePdf.run(createPage),
      shareReceipt: () => sharePdf.run(() => createReceiptPage(createReceipt(currentPaperWidth), name)),
      whatsapp: () => setChannel('whatsapp'),
      sms: () => setChannel('sms'),
    };
    handlers[output]();
  }

  const sheets = printable && (
    <>
      {menu && (
        <OptionSheet
          title={t(`menuTitles.${menu}`, { number: printable.document.number })}
          options={MENUS[menu].map((value) => ({ value, label: t(`outputs.${value}`), icon: OUTPUT_ICONS[value] }))}
          onSelect={runOutput}
          onClose={() => setMenu(null)}
        />
      )}
      {channel && (
        <SendMessageSheet
          title={t('sendTitle', { number: printable.document.number })}
          recipient={printable.recipient}
          initialChannel={channel}
          createText={(messageLanguage) => createDocumentMessage(printable, messageLanguage)}
          attachment={{
            isDefault: false,
            createPage: (pageLanguage) => loadDocumentPage(fileStore, printable, pageLanguage),
          }}
          onClose={() => setChannel(null)}
        />
      )}
    </>
  );
  return { runOutput, openMenu: setMenu, isCreatingPdf: sharePdf.isPending || printPdf.isPending, sheets };
}
