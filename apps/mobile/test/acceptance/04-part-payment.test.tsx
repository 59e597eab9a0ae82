import { addParty, addProduct } from '@pos/database/testing';
import { expectLabel, openShop, openTab, press, pressKeys } from '..';

beforeEach(async () => {
  await openShop(async (shop) => {
    await addProduct(shop, { salePricePaise: 500_00 });
    await addParty(shop);
  });
  await press('Assam Tea, ₹500');
  await press('Pay ₹500');
  await press('Credit', 'radio');
  await press(/Meena Joshi/);
  await press(/^Save with/);
  await press('New sale');

  await openTab('Documents');
  await press(/INV-0001/);
  await press('Collect ₹500');
  await pressKeys('200');
  await press('Save ₹200 received');
});

test('the ₹500 invoice is part paid, with ₹300 due', async () => {
  await expectLabel('Balance due ₹300, Part paid');
});

test('the customer’s balance is ₹300', async () => {
  await press(/Meena Joshi/);
  await expectLabel('You will get ₹300');
});
