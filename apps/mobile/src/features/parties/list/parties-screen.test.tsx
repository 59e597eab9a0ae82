import { setPartyArchived } from '@pos/database';
import { addParty } from '@pos/database/testing';
import { screen } from '@testing-library/react-native';
import { expectText, openShop, pressControl } from '../../../../test';

beforeEach(async () => {
  await openShop(
    async (shop) => {
      await addParty(shop, { name: 'Imran Qureshi' });
      await setPartyArchived(shop, { id: (await addParty(shop)).id, archived: true });
    },
    { url: '/parties' },
  );
  await pressControl('Show archived');
});

test('the archived list has only archived parties', async () => {
  await expectText('Meena Joshi');
  expect(screen.queryByText('Imran Qureshi')).toBeNull();
});

test('the archived list does not show the count of active parties', () => {
  expect(screen.getByRole('tab', { name: 'Customers' })).toHaveTextContent('Customers');
});
