import { addProduct } from '@pos/database/testing';
import { expectLabel, expectText, openShop, openTab, press, pressKeys } from '..';

beforeEach(async () => {
  await openShop((shop) => addProduct(shop, { gstRateBasisPoints: 500 }));
  await openTab('Documents');
  await press('New');
  await press('Quotation');
  await press('Add item');
  await press(/Assam Tea/);
  await pressKeys('4');
  await press('Add · ₹420');
  await press('Finalise ₹420');
  await press('Convert to invoice');
});

test('the new invoice has the same lines', async () => {
  await press('Finalise ₹420');
  await press('Save invoice');
  await expectText('INV-0001');
  await expectText('Assam Tea');
  await expectText('4 × ₹100 · GST 5%');
});

test('the quotation is converted at once', async () => {
  await expectText('From QT-0001');
  await press('Close');
  await expectLabel('Total ₹420, Converted');
});
