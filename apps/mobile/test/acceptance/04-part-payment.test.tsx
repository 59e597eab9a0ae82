import { addParty, addProduct } from '@pos/database/testing';
import { expectLabel, openShop, openTab, pressControl, pressKeys } from '..';

beforeEach(async () => {
  await openShop(async (shop) => {
    await addProduct(shop, { salePricePaise: 500_00 });
    await addParty(shop);
  });
  await pressControl('Assam Tea, ₹500');
  await pressControl('Pay ₹500');
  await pressControl('Credit', 'radio');
  await pressControl(/Meena Joshi/);
  await pressControl(/^Save with/);
  await pressControl('New sale');

  await openTab('Documents');
  await pressControl(/INV-0001/);
  await pressControl('Collect ₹500');
  await pressKeys('200');
  await pressControl('Save ₹200 received');
});

test('the ₹500 invoice is part paid, with ₹300 due', async () => {
  await expectLabel('Balance due ₹300, Part paid');
});

test('the customer’s balance is ₹300', async () => {
  await pressControl(/Meena Joshi/);
  await expectLabel('You will get ₹300');
});
