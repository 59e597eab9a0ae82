import { AUTO_PRINT_SETTING, PAPER_WIDTH_SETTING, PRINTER_SETTING, type Printer } from '@pos/database';
import { createTestReceipt, PAPER_WIDTHS, type PaperWidth } from '@pos/formats';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Unlink from 'lucide-react-native/icons/unlink';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useSaveSetting, useSetting } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../../ui';
import { PermissionGate } from '../../lock';
import { useIsPrinting, usePrintReceipt } from '../queue/use-print';
import { PrinterSearchSheet } from './printer-search-sheet';

function PrinterOptions({ printer, onChangePrinter }: { printer: Printer; onChangePrinter: () => void }) {
  const { t } = useTranslation(['printing', 'common']);
  const savePrinter = useSaveSetting(PRINTER_SETTING);
  return (
    <ScrollContent>
      <RowCard>
        <ListRow
          leading={<IconTile icon={PrinterIcon} />}
          title={printer.name}
          subtitle={t(`transports.${printer.transport}`)}
          trailing={<Button variant="text" label={t('common:change')} onPress={onChangePrinter} />}
        />
        <ListRow icon={Unlink} title={t('setup.forget')} onPress={() => savePrinter(null)} />
      </RowCard>
      <Card padding="lg" gap="sm">
        <SectionTitle title={t('setup.paperWidth')} />
        <SegmentedControl
          label={t('setup.paperWidth')}
          options={PAPER_WIDTHS.map((value) => ({ value, label: t('paperWidth', { paperWidth: value }) }))}
          value={useSetting(PAPER_WIDTH_SETTING)}
          onChange={useSaveSetting(PAPER_WIDTH_SETTING)}
        />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('setup.paperWidthHint')}
        </Text>
      </Card>
      <Card padding="lg">
        <SwitchRow
          icon={Zap}
          label={t('setup.autoPrint')}
          description={t('setup.autoPrintHint')}
          value={useSetting(AUTO_PRINT_SETTING)}
          onChange={useSaveSetting(AUTO_PRINT_SETTING)}
        />
      </Card>
    </ScrollContent>
  );
}

function TestPageButton() {
  const { t } = useTranslation('printing');
  const printReceipt = usePrintReceipt();
  const name = t('testPage.title');
  const createReceipt = (paperWidth: PaperWidth) =>
    createTestReceipt(paperWidth, { title: name, rulerHint: t('testPage.rulerHint') });
  return (
    <Button
      flex={1}
      icon={PrinterIcon}
      label={t('testPage.print')}
      isLoading={useIsPrinting(name)}
      onPress={() => printReceipt({ name, createReceipt })}
    />
  );
}

export function PrinterSetupScreen() {
  const { t } = useTranslation('printing');
  const printer = useSetting(PRINTER_SETTING);
  const searchSheet = useDisclosure();
  const footer = (
    <ActionBar>
      {printer ? (
        <TestPageButton />
      ) : (
        <Button flex={1} icon={BluetoothSearching} label={t('setup.find')} onPress={searchSheet.open} />
      )}
    </ActionBar>
  );
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('setup.title')}>
      <Screen header={<AppBar title={t('setup.title')} />} background="background" footer={footer}>
        {printer ? (
          <PrinterOptions printer={printer} onChangePrinter={searchSheet.open} />
        ) : (
          <EmptyState icon={PrinterIcon} title={t('noPrinter')} message={t('setup.emptyMessage')} />
        )}
        {searchSheet.isOpen && <PrinterSearchSheet onClose={searchSheet.close} />}
      </Screen>
    </PermissionGate>
  );
}
