import { addProduct, repeatOnOtherPhone, sellItems } from '@pos/database/testing';
import { DomainError } from '@pos/domain';
import {
  createTestPhone,
  expectText,
  fillFields,
  openCloudSync,
  openShop,
  pressControl,
  setAirplaneMode,
  signInByEmail,
  turnOnCloudBackup,
  turnOnWebApiSync,
  unlockApp,
} from '../../../test';

test('sign-in says that it is unavailable when the backend cannot be reached', async () => {
  await setAirplaneMode(await openShop(), true);
  await openCloudSync();
  await pressControl('Back up to the cloud', 'switch');
  await fillFields({ 'Email address': 'owner@example.com' });
  await pressControl('Email me a code');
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
  await pressControl(/^Web API sync/);
  await fillFields({ 'API key': 'fake-key' });
  await pressControl('Save');
  await expectText('Up to date');
});

test("rejected rows are listed with the server's reason", async () => {
  const phone = await openShop();
  phone.services.webApiService.state.setState({ behavior: 'reject' });
  await turnOnWebApiSync();
  await pressControl(/^Refused by the server/);
  await expectText('Shop: The period is closed');
});

/** Returns the backend, which holds a shop with one product. */
async function uploadShop() {
  const { services } = await openShop((shop) => addProduct(shop));
  await turnOnCloudBackup();
  await expectText('Up to date');
  const { accountService, licenseService, replicationService } = services;
  return { accountService, licenseService, replicationService };
}

async function joinOnNewPhone(backend) {
  const phone = createTestPhone(backend);
  await phone.launchApp();
  await pressControl('Join my shop');
  await signInByEmail();
  return phone;
}

test('a join that finds no owner on the server can be continued', async () => {
  const backend = await uploadShop();
  jest
    .spyOn(backend.replicationService, 'getShopStatus')
    .mockResolvedValueOnce({ formatVersion: 1, sequences: { shop: 1 } });
  await joinOnNewPhone(backend);
  await expectText(/^Your other phone has not sent the whole shop yet/);
  await pressControl(/^Continue/);
  await expectText('Who is at the counter?');
});

test('an interrupted join refuses another account', async () => {
  const backend = await uploadShop();
  jest
    .spyOn(backend.replicationService, 'getShopStatus')
    .mockRejectedValueOnce(new DomainError({ code: 'unauthorized' }));
  await joinOnNewPhone(backend);
  await expectText('This phone is signed out. Sign in again.');
  await pressControl('Get a new code');
  await signInByEmail('other@example.com');
  await expectText(/^This shop belongs to owner@example.com/);
});

test('a phone that found no shop to join recognizes itself in the shop that it then sets up', async () => {
  const phone = await joinOnNewPhone({});
  await phone.createShop();
  await phone.launchApp('/settings/sync');
  await unlockApp();
  await pressControl('Back up to the cloud', 'switch');
  await pressControl(/^Phones in this shop/);
  await expectText('This phone');
});

test('a second phone joins from the first screen and bills in its own series', async () => {
  await joinOnNewPhone(await uploadShop());
  await unlockApp();
  await pressControl('Assam Tea, ₹100');
  await pressControl('Pay ₹100');
  await pressControl('Complete sale');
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
