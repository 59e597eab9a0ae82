import { addProduct, repeatOnOtherPhone, sellItems } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  expectText,
  fillFields,
  openCloudSync,
  openShop,
  pressControl,
  setAirplaneMode,
  turnOnCloudBackup,
  turnOnWebApiSync,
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

test('a rejected row without a name is listed by its date', async () => {
  const phone = await openShop((shop) => addProduct(shop, { openingStockMilli: 1000 }));
  phone.services.webApiService.state.setState({ behavior: 'reject' });
  await turnOnWebApiSync();
  await pressControl(/^Refused by the server/);
  await expectText('Stock entry · 9 Jan 2027');
});

test('rejected rows are not counted as waiting', async () => {
  const phone = await openShop();
  phone.services.webApiService.state.setState({ behavior: 'reject' });
  await turnOnWebApiSync();
  await expectText('Refused by the server');
  expect(screen.queryByText(/waiting|Up to date/)).toBeNull();
});

describe('with cloud backup up to date', () => {
  let phone;
  beforeEach(async () => {
    phone = await openShop();
    await turnOnCloudBackup();
    await expectText('Up to date');
  });

  test('turning it off takes a confirmation', async () => {
    await pressControl('Back up to the cloud', 'switch');
    await pressControl('Turn off');
    expect(screen.getByRole('switch', { name: 'Back up to the cloud' })).not.toBeChecked();
  });

  test('going offline says that nothing is waiting', async () => {
    await setAirplaneMode(phone, true);
    await pressControl('Sync now');
    await expectText('Offline · nothing is waiting');
  });

  test('a sync of an earlier day is shown with its date', async () => {
    await setAirplaneMode(phone, true);
    phone.services.clock.advanceTime({ days: 2 });
    await advanceTimers(5000);
    await expectText('Last synced on 9 Jan 2027');
  });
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
