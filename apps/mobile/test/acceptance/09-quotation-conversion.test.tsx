import { addProduct } from '@pos/database/testing';
import { expectLabel, expectText, openShop, openTab, pressControl, pressKeys } from '..';

beforeEach(async () => {
  await openShop((shop) => addProduct(shop, { gstRateBasisPoints: 500 }));
  await openTab('Documents');
  await pressControl('New');
  await pressControl('Quotation');
  await pressControl('Add item');
  await pressControl(/Assam Tea/);
  await pressKeys('4');
  await pressControl('Add · ₹420');
  await pressControl('Finalise ₹420');
  await pressControl('Convert to invoice');
});

test('the new invoice has the same lines', async () => {
  await pressControl('Finalise ₹420');
  await pressControl('Save invoice');
  await expectText('INV-0001');
  await expectText('Assam Tea');
  await expectText('4 × ₹100 · GST 5%');
});

test('the quotation is converted at once', async () => {
  await expectText('From QT-0001');
  await pressControl('Close');
  await expectLabel('Total ₹420, Converted');
});
