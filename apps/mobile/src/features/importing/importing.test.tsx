import { addParty, addProduct } from '@pos/database/testing';
import { waitFor } from '@testing-library/react-native';
import { expectLabel, expectText, openShop, pressControl, pressKeys } from '../../../test';

let phone;

async function chooseFile(content) {
  phone.services.fileExchange.filesToPick.push({ name: 'items', bytes: Uint8Array.from(Buffer.from(content)) });
  await pressControl('Choose file');
}

async function exportFile(buttonName) {
  const { sharedFiles } = phone.services.fileExchange;
  await pressControl(buttonName);
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return Buffer.from(sharedFiles[0].bytes);
}

describe('in an empty shop', () => {
  beforeEach(async () => {
    phone = await openShop();
    await pressControl('Import products');
  });

  test('an imported product without a price asks for one at the counter', async () => {
    await chooseFile('Name,Price\nPoha,');
    await pressControl('Import 1 product');
    await pressControl('Done');
    await pressControl('Poha, No price');
    await pressKeys('42');
    await pressControl('Add · ₹42');
    await expectText('Pay ₹42');
  });

  test('negative stock sells once the owner allows it after the import', async () => {
    await chooseFile('Name,Price,Stock\nPoha,42,-3');
    await pressControl('Import 1 product');
    await pressControl('Allow selling without stock');
    await pressControl('Done');
    await pressControl('Poha, ₹42');
    await expectText('Pay ₹42');
  });

  describe('a box price that makes a piece cost less than a rupee', () => {
    beforeEach(() => chooseFile('Name,Price,MRP,Unit,Secondary Unit,Conversion Rate\nWafer,10,10,BOX,PCS,20'));

    test('leaves the piece price to the counter', async () => {
      await pressControl('Import 1 product');
      await pressControl('Done');
      await pressControl('Wafer, No price');
      await pressKeys('10');
      await pressControl('Add · ₹10');
      await expectText('Pay ₹10');
    });

    test('is divided when the user asks for it', async () => {
      await pressControl('Keep piece prices under ₹1', 'switch');
      await expectText('₹0.50');
    });
  });

  test('the preview says when GST is added to a price', async () => {
    await chooseFile('Name,Price,GST\nPoha,42,5');
    await expectText('₹42 · GST 5% extra');
  });

  test('a problem is shown with its row and column', async () => {
    await chooseFile('Name,EAN\nPoha,8.9E+12');
    await pressControl('Problems (1)', 'radio');
    await expectText('Row 2 · EAN');
  });

  test('the user can map a file that has no headings', async () => {
    await chooseFile('1,Poha');
    await pressControl('Name');
    await pressControl(/^Column B/);
    await pressControl('Import 1 product');
    await expectText('1 product imported');
  });

  describe('while a file is being opened', () => {
    let finishRead;
    beforeEach(async () => {
      const bytes = Uint8Array.from(Buffer.from('Name,Price\nPoha,42'));
      const read = new Promise((resolve) => (finishRead = () => resolve(bytes)));
      jest.spyOn(phone.services.fileStore, 'readBytes').mockReturnValueOnce(read);
      await chooseFile(bytes);
    });

    test('the screen shows progress', async () => {
      await expectText('Opening the file');
    });

    test('the user can cancel', async () => {
      await pressControl('Cancel');
      finishRead();
      await expectText('The import was cancelled. Nothing was saved.');
    });
  });

  test('a file that is not a spreadsheet says what to do', async () => {
    await chooseFile([0xd0, 0xcf, 0x11, 0xe0]);
    await expectText(/Save it as an Excel workbook/);
  });
});

describe('an export', () => {
  beforeEach(async () => {
    const fields = {
      name: '=Tea, "Gold"',
      barcode: '012345678905',
      sku: '007',
      hsn: '0902',
      packSize: { quantityMilli: 250_000, unit: 'gram' },
      bulkUnit: { unit: 'carton', conversionFactor: 24, salePricePaise: 2200_00 },
      gstRateBasisPoints: 25,
      purchasePricePaise: 80_10,
      openingStockMilli: 7500,
    };
    phone = await openShop((shop) => addProduct(shop, fields), { url: '/import/products' });
  });

  test.each(['Export Excel', 'Export CSV'])(
    'from "%s" changes nothing when it is imported unedited',
    async (buttonName) => {
      await chooseFile(await exportFile(buttonName));
      await expectLabel('Same 1');
    },
  );

  test('with an edited price updates that product', async () => {
    await chooseFile((await exportFile('Export CSV')).toString().replace(',100,', ',110,'));
    await expectText(/^₹100 → ₹110/);
  });
});

test('an export of parties changes nothing when it is imported unedited', async () => {
  const fields = { phone: '9000000001', stateCode: '27', creditLimitPaise: 0, openingBalancePaise: -40_00 };
  phone = await openShop((shop) => addParty(shop, fields), { url: '/import/parties' });
  await chooseFile(await exportFile('Export CSV'));
  await expectLabel('Same 1');
});
