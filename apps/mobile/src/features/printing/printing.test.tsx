import { AUTO_PRINT_SETTING, PRINTER_SETTING, saveSetting } from '@pos/database';
import { addProduct } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { getPrintedText } from '../../../../../dev/fakes/printing/decode-esc-pos';
import { CLASSIC_PRINTER } from '../../../../../dev/fakes/printing/fake-bluetooth';
import { advanceTimers, expectLabel, expectText, openShop, pressControl } from '../../../test';

async function openCounter({ printer = CLASSIC_PRINTER, isAutoPrintOn = false } = {}) {
  const phone = await openShop(async (shop) => {
    await addProduct(shop, { gstRateBasisPoints: 500, taxInclusive: true, hsn: '0902' });
    await saveSetting(shop.database, PRINTER_SETTING, printer);
    await saveSetting(shop.database, AUTO_PRINT_SETTING, isAutoPrintOn);
  });
  return phone.services;
}

async function completeSale() {
  await pressControl(/^Assam Tea/);
  await pressControl(/^Pay/);
  await pressControl('Complete sale');
}

test('with auto-print, a sale prints once', async () => {
  const { printer } = await openCounter({ isAutoPrintOn: true });
  await completeSale();
  await expectText('INV-0001 sent to the printer');
  await pressControl('80 mm');
  await advanceTimers(1000);

  expect(printer.listPrintouts().map(getPrintedText)).toEqual([expect.stringMatching(/TOTAL +Rs 100.00/)]);
});

test('without a printer, Print offers the PDF', async () => {
  const { fileExchange } = await openCounter({ printer: null });
  await completeSale();
  await pressControl('Print');
  await pressControl('Share PDF');

  expect(fileExchange.sharedFiles).toMatchObject([{ name: 'Tax-Invoice-INV-0001.pdf' }]);
});

test('with Bluetooth off, a retry prints once it is switched on', async () => {
  const { printer } = await openCounter();
  printer.setState({ isBluetoothOff: true });
  await completeSale();
  await pressControl('Print');
  await expectText(/^Bluetooth is off/);
  await pressControl('Open settings');
  await pressControl('Try again');

  await expectText('INV-0001 sent to the printer');
});

test('with the permission denied, a retry prints once it is granted', async () => {
  const { conditions } = await openCounter();
  conditions.setState({ arePermissionsDenied: true });
  await completeSale();
  await pressControl('Print');
  await expectText(/^This app may not use Bluetooth/);
  await pressControl('Open settings');
  await pressControl('Try again');

  await expectText('INV-0001 sent to the printer');
});

test('after a disconnect in the middle of a print, a retry prints the whole receipt', async () => {
  const { printer } = await openCounter();
  printer.setState({ fault: 'disconnectsWhilePrinting' });
  await completeSale();
  await pressControl('Print');
  await expectText(/^The printer disconnected while printing/);
  printer.setState({ fault: 'none', receivedChunks: [] });
  await pressControl('Try again');
  await expectText('INV-0001 sent to the printer');

  expect(getPrintedText(printer.listPrintouts()[0])).toMatch(/TULSI KIRANA STORE.*Visit again/s);
});

test('a printer that times out does not block the next sale', async () => {
  const { printer } = await openCounter({ isAutoPrintOn: true });
  printer.setState({ fault: 'unresponsive' });
  await completeSale();
  await pressControl('New sale');
  await advanceTimers(15_000);
  await expectText('INV-0001 did not print');
  expect(screen.queryByText('Try again')).toBeNull();
  await completeSale();
  await pressControl('New sale');

  await expectLabel('Sales today ₹200');
});

test('choosing a printer prints the receipt that was waiting for one', async () => {
  await openCounter({ printer: null });
  await completeSale();
  await pressControl('Print');
  await pressControl('Set up a printer');
  await pressControl('Find printers');
  await pressControl(/^PT-210/);

  await expectText('INV-0001 sent to the printer');
});

test('the test page has the chosen width', async () => {
  const { services } = await openShop(undefined, { url: '/settings/printer' });
  await pressControl('Find printers');
  await pressControl(/^MPT-II/);
  await pressControl('80 mm', 'radio');
  await pressControl('Print test page');
  await expectText('Test page sent to the printer');

  expect(getPrintedText(services.printer.listPrintouts()[0])).toMatch(/^\|<.{44}>\|$/m);
});
