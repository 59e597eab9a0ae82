import { addStaff, STAFF_PIN } from '@pos/database/testing';
import { screen, within } from '@testing-library/react-native';
import { openShop } from '../../../test';

async function findReportsLock() {
  const tile = await screen.findByRole('button', { name: 'Reports' });
  return within(tile.parent).queryByLabelText('Needs permission');
}

test('the Reports tile has a lock for a cashier', async () => {
  await openShop((shop) => addStaff(shop, 'cashier'), { url: '/more', staffName: 'Arjun Yadav', pin: STAFF_PIN });
  expect(await findReportsLock()).toBeOnTheScreen();
});

test('the Reports tile has no lock for the owner', async () => {
  await openShop(undefined, { url: '/more' });
  expect(await findReportsLock()).toBeNull();
});
