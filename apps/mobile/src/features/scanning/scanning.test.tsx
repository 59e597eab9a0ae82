import { HARDWARE_SCANNER_SETTING, saveSetting } from '@pos/database';
import { addProduct } from '@pos/database/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { advanceTimers, expectText, fillFields, openShop, pressControl } from '../../../test';

const TEA_CODE = '0012345678905';
const SALT_CODE = '8900000123483';
let phone;

async function openStockedShop(url = '/', { hasHardwareScanner = false } = {}) {
  phone = await openShop(
    async (shop) => {
      await saveSetting(shop.database, HARDWARE_SCANNER_SETTING, hasHardwareScanner);
      await addProduct(shop, { barcode: TEA_CODE, sku: 'SHARED' });
      await addProduct(shop, { name: 'Salt', salePricePaise: 20_00, barcode: SALT_CODE, sku: 'SHARED' });
    },
    { url },
  );
}

async function showCode(code) {
  await act(() => phone.services.barcodeScanner.showCode(code));
  await advanceTimers();
}

describe('the camera at the counter', () => {
  beforeEach(async () => {
    await openStockedShop();
    await pressControl('Scan');
  });

  test('a code that stays in view adds its product once', async () => {
    for (const code of [TEA_CODE, TEA_CODE, SALT_CODE]) await showCode(code);
    await expectText('Pay ₹120');
  });

  test('a code that comes back into view adds its product again, in its UPC-A form too', async () => {
    await showCode(TEA_CODE);
    phone.services.clock.advanceTime({ seconds: 2 });
    await showCode('012345678905');
    await expectText('Pay ₹200');
  });

  test('a code of two products asks which', async () => {
    await showCode('SHARED');
    await pressControl(/^Salt/);
    await expectText('Pay ₹20');
  });

  test('the torch turns on', async () => {
    await pressControl('Torch');
    expect(phone.services.barcodeScanner.openCamera.getState().isTorchOn).toBe(true);
  });

  test('a new product is not added twice while its code is still in view', async () => {
    await showCode('8900000999996');
    await fillFields({ Name: 'Poha', 'Sale price': '42' });
    await pressControl('Save product');
    for (const code of ['8900000999996', SALT_CODE]) await showCode(code);
    await expectText('Pay ₹62');
  });
});

test('a denied camera leaves manual entry', async () => {
  await openStockedShop();
  await act(() => phone.services.conditions.setState({ arePermissionsDenied: true }));
  await pressControl('Scan');
  await expectText('Open settings');
  await pressControl('Type code');
  await fillFields({ 'Barcode or SKU': SALT_CODE });
  await pressControl('Use this code');
  await expectText('Pay ₹20');
});

describe('a hardware scanner', () => {
  let searchBox;
  beforeEach(async () => {
    await openStockedShop('/', { hasHardwareScanner: true });
    searchBox = await screen.findByLabelText('Name or barcode');
  });

  const submitText = (text) => fireEvent(searchBox, 'submitEditing', { nativeEvent: { text } });

  test('a submitted code adds its product and leaves the search box', async () => {
    await fireEvent.changeText(searchBox, TEA_CODE);
    await submitText(TEA_CODE);
    await expectText('Pay ₹100');
    expect(searchBox).toHaveDisplayValue('');
  });

  test('tapping a search result selects the text, so that the next code replaces it', async () => {
    await fireEvent.changeText(searchBox, 'salt');
    await pressControl('Salt, ₹20');
    expect(searchBox).toHaveProp('selection', { start: 0, end: 4 });
  });

  test('the search box takes the focus back when a sheet closes', async () => {
    await pressControl('Custom item');
    TextInput.prototype.focus.mockClear();
    await pressControl('Close');
    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });

  test('an unknown code with letters does not remove the focus', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await submitText('AB-77');
    await advanceTimers();
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  test('a code typed before the last one was cleared is still read', async () => {
    await fireEvent.changeText(searchBox, TEA_CODE + SALT_CODE);
    await submitText(TEA_CODE);
    await submitText(TEA_CODE + SALT_CODE);
    await expectText('Pay ₹120');
  });
});

test('the product editor takes its barcode from the camera', async () => {
  await openStockedShop('/product/new');
  await pressControl('Scan a barcode');
  await showCode('8900000999996');
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('8900000999996');
});

test('a product created from a document’s scanner is added to the document', async () => {
  await openStockedShop('/document/new?type=quotation');
  await pressControl('Scan');
  await showCode('8900000999996');
  await fillFields({ Name: 'Poha', 'Sale price': '42' });
  await pressControl('Save product');
  await pressControl('Done');
  expect(await screen.findByLabelText('Total ₹42')).toBeOnTheScreen();
});
