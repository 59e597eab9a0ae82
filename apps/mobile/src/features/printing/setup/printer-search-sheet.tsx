import { PRINTER_SETTING, saveSetting, type Printer } from '@pos/database';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useState } from 'react';
import { useAction, useDeviceContext } from '../../../data';
import { useServices } from '../../../services';
import { Banner, BottomSheet, Button, Column, IconTile, ListRow, useColors, useSnackbar } from '../../../ui';
import { getFailureReason } from '../connection/printer-error';
import { useSettingsShortcut } from '../failures/use-settings-shortcut';
import { usePrintQueue } from '../queue/print-queue-provider';
import { usePrintJob } from '../queue/use-print';
import { usePrinterSearch } from './use-printer-search';

function PairingHint({ title }: { title: string }) {
  const { t } = useTranslation('printing');
  const { bluetoothRadio, classicTransport } = useServices();
  const openSettings = useAction(() => bluetoothRadio.openSettings());
  return (
    <Column gap="xs" paddingX="lg" paddingY="sm">
      <Banner
        tone="neutral"
        icon={Info}
        title={title}
        message={t(classicTransport ? 'search.pairingHint' : 'search.bleHint')}
      />
      {classicTransport && (
        <Button variant="text" label={t('search.pairInSettings')} onPress={() => openSettings.run()} />
      )}
    </Column>
  );
}

/** Saves the chosen printer once it has connected, and prints the jobs that failed without it. */
export function PrinterSearchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('printing');
  const colors = useColors();
  const { database } = useDeviceContext();
  const { showSuccess } = useSnackbar();
  const testConnection = usePrintQueue((queue) => queue.testConnection);
  const failures = usePrintQueue((queue) => queue.failures);
  const printJob = usePrintJob();
  const search = usePrinterSearch();
  const [chosenAddress, setChosenAddress] = useState<string | null>(null);

  async function choosePrinter(printer: Printer) {
    search.stopSearch();
    setChosenAddress(printer.address);
    await testConnection(printer);
    await saveSetting(database, PRINTER_SETTING, printer);
    showSuccess(t('search.connected', { name: printer.name }));
    for (const { job } of failures) printJob(job);
    onClose();
  }
  const connect = useAction(choosePrinter, { isErrorInline: true });
  const failureReason = connect.error ? getFailureReason(connect.error) : search.failureReason;
  const settingsShortcut = useSettingsShortcut(failureReason);

  function restartSearch() {
    connect.clearError();
    search.restartSearch();
  }

  const footer = (
    <>
      {failureReason && <Banner tone="error" icon={BluetoothOff} message={t(`reasons.${failureReason}`)} />}
      {settingsShortcut && <Button {...settingsShortcut} />}
      <Button
        variant="tonal"
        label={t(search.isSearching ? 'search.searching' : 'search.again')}
        isLoading={search.isSearching}
        isDisabled={connect.isPending}
        onPress={restartSearch}
      />
    </>
  );
  const hasNoResults = !search.isSearching && search.printers.length === 0;
  return (
    <BottomSheet layout="rows" title={t('search.title')} footer={footer} onClose={onClose}>
      {search.printers.map((printer) => {
        const isConnecting = connect.isPending && printer.address === chosenAddress;
        return (
          <ListRow
            key={printer.address}
            leading={<IconTile icon={Bluetooth} />}
            title={printer.name}
            subtitle={isConnecting ? t('search.connecting') : t(`transports.${printer.transport}`)}
            trailing={isConnecting && <ActivityIndicator color={colors.primary} />}
            hasChevron={!isConnecting}
            onPress={() => connect.run(printer)}
          />
        );
      })}
      {!search.failureReason && <PairingHint title={t(hasNoResults ? 'search.noResults' : 'search.notListed')} />}
    </BottomSheet>
  );
}
