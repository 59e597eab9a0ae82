import { addProduct } from '@pos/database/testing';
import { expectText, fillFields, openShop, pressControl } from '../../../../test';

beforeEach(async () => {
  await openShop(
    async (shop) => {
      await addProduct(shop);
      await addProduct(shop, { name: 'Jaggery' });
    },
    { url: '/today' },
  );
  await pressControl(/2 products have no GST rate/);
  await expectText('Jaggery');
});

test('one rate is set on several products at once', async () => {
  await pressControl('Select all');
  await pressControl('5%', 'radio');
  await pressControl('Set 5% on 2 products');
  await expectText('Nothing left to set');
});

test('a selection can be cleared', async () => {
  await pressControl('5%', 'radio');
  await pressControl('Select all');
  await pressControl('Clear');
  await expectText('Select products');
});

test('a search without results does not claim that every rate is set', async () => {
  await fillFields({ 'Name or barcode': 'Poha' });
  await expectText('No “Poha” here');
});
