import { PRINTER_SETTING, saveSetting } from '@pos/database';
import { addProduct } from '@pos/database/testing';
import { expectText, openShop, openTab, pressControl, setAirplaneMode, turnOnCloudBackup, turnOnWebApiSync } from '..';
import { getPrintedText } from '../../../../dev/fakes/printing/decode-esc-pos';
import { CLASSIC_PRINTER } from '../../../../dev/fakes/printing/fake-bluetooth';

async function openInvoice() {
  await pressControl('New sale');
  await openTab('Documents');
  await pressControl(/INV-0001/);
}

describe.each([
  ['cloud backup', turnOnCloudBackup],
  ['Web API sync', turnOnWebApiSync],
])('a sale in airplane mode, with %s', (_, turnOnSync) => {
  let phone;
  beforeEach(async () => {
    phone = await openShop(async (shop) => {
      await addProduct(shop);
      await saveSetting(shop.database, PRINTER_SETTING, CLASSIC_PRINTER);
    });
    await turnOnSync();
    await expectText('Up to date');
    await pressControl('Back');

    await setAirplaneMode(phone, true);
    await openTab('POS');
    await pressControl('Assam Tea, ₹100');
    await pressControl('Pay ₹100');
    await pressControl('Complete sale');
  });

  test('prints', async () => {
    await pressControl('Print');
    await expectText('INV-0001 sent to the printer');
    expect(phone.services.printer.listPrintouts().map(getPrintedText)).toEqual([expect.stringContaining('INV-0001')]);
  });

  test('is saved as pending', async () => {
    await openInvoice();
    await expectText('Sync pending');
  });

  test('becomes synced after reconnecting', async () => {
    await openInvoice();
    await setAirplaneMode(phone, false);
    await expectText('Synced');
  });
});
