import { addParty, addPayment } from '@pos/database/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, openShop, pressControl } from '../../../../test';

beforeEach(async () => {
  await openShop(
    async (shop) => {
      await addParty(shop, { id: 'asha', name: 'Asha', phone: '9000000009', openingBalancePaise: 50_00 });
      await addPayment(shop, { partyId: 'asha', amountPaise: 10_00, date: '2027-01-02' });
      await addParty(shop, { name: 'Bina', openingBalancePaise: 90_00 });
    },
    { url: '/parties' },
  );
});

test('a customer who owes shows the date of the last payment', async () => {
  await expectText('Last paid 2 Jan');
});

test('a search result shows the phone number', async () => {
  await fireEvent.changeText(screen.getByLabelText('Name or phone'), 'Asha');
  await expectText('90000 00009');
});

test('sorting by balance puts the largest due first', async () => {
  await pressControl('Sort by');
  await pressControl('Highest balance first');
  await screen.findByRole('heading', { name: 'Highest balance first' });
  expect(screen.getAllByText(/^(Asha|Bina)$/)[0]).toHaveTextContent('Bina');
});
