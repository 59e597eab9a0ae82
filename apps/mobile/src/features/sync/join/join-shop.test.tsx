import { addProduct } from '@pos/database/testing';
import { DomainError } from '@pos/domain';
import {
  createTestPhone,
  expectText,
  openShop,
  pressControl,
  signInByEmail,
  turnOnCloudBackup,
  unlockApp,
} from '../../../../test';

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

test('a phone that found no shop can sign in with another email', async () => {
  const backend = await uploadShop();
  jest.spyOn(backend.replicationService, 'listShops').mockResolvedValueOnce([]);
  await joinOnNewPhone(backend);
  await pressControl('Use another email');
  await signInByEmail('other@example.com');
  await expectText('Who is at the counter?');
});

test('an account with two shops joins the chosen one', async () => {
  const backend = await uploadShop();
  const shops = [
    { id: 'other', name: 'Tulsi Traders', creationDate: '2026-04-01' },
    ...(await backend.replicationService.listShops()),
  ];
  jest.spyOn(backend.replicationService, 'listShops').mockResolvedValueOnce(shops);
  await joinOnNewPhone(backend);
  await pressControl(/^Tulsi Kirana Store.*Set up on 9 Jan 2027/);
  await expectText('Who is at the counter?');
});
