import { addProduct, repeatOnOtherPhone, sellItems } from '@pos/database/testing';
import {
  createTestPhone,
  expectText,
  fillFields,
  openCloudSync,
  openShop,
  press,
  setAirplaneMode,
  signInByEmail,
  turnOnCloudBackup,
  turnOnWebApiSync,
  unlockApp,
} from '../../../test';

test('sign-in says that it is unavailable when the backend cannot be reached', async () => {
  await setAirplaneMode(await openShop(), true);
  await openCloudSync();
  await press('Back up to the cloud', 'switch');
  await fillFields({ 'Email address': 'owner@example.com' });
  await press('Email me a code');
  await expectText('Sign-in unavailable');
});

test('a wrong API key pauses the sync', async () => {
  await openShop();
  await turnOnWebApiSync('wrong-key');
  await expectText('Sync is paused');
});

test('saving the right key resumes a paused sync', async () => {
  await openShop();
  await turnOnWebApiSync('wrong-key');
  await press(/^Web API sync/);
  await fillFields({ 'API key': 'fake-key' });
  await press('Save');
  await expectText('Up to date');
});

test("rejected rows are listed with the server's reason", async () => {
  const phone = await openShop();
  phone.services.webApiService.state.setState({ behavior: 'reject' });
  await turnOnWebApiSync();
  await press(/^Refused by the server/);
  await expectText('Shop: The period is closed');
});

test('a second phone joins from the first screen and bills in its own series', async () => {
  const { services } = await openShop((shop) => addProduct(shop));
  await turnOnCloudBackup();
  await expectText('Up to date');

  const { accountService, licenseService, replicationService } = services;
  await createTestPhone({ accountService, licenseService, replicationService }).launchApp();
  await press('Join my shop');
  await signInByEmail();
  await unlockApp();
  await press('Assam Tea, ₹100');
  await press('Pay ₹100');
  await press('Complete sale');
  await expectText('INV-B-0001');
});

test('Today lists a product that two phones oversold', async () => {
  await openShop(
    async (shop) => {
      const product = await addProduct(shop, { openingStockMilli: 1000 });
      await repeatOnOtherPhone(shop, await sellItems(shop, { items: [{ product }] }));
    },
    { url: '/today' },
  );
  await expectText(/^Assam Tea has a stock of .1$/);
});
