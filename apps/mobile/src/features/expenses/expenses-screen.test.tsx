import { expectLabel, expectText, fillFields, openShop, press } from '../../../test';

beforeEach(async () => {
  await openShop(undefined, { url: '/expenses' });
  await press('Add expense');
  await fillFields({ Amount: '1,180', 'GST in it (optional)': '180', 'Or type a category': 'Internet' });
  await press('Save expense');
});

test('an expense counts in the month’s total with its GST', async () => {
  await expectLabel('Spent ₹1,180');
  await expectLabel('GST included ₹180');
});

test('a typed category is offered for the next expense', async () => {
  await press('Add expense');
  await expectLabel('Internet');
});

test('a cancelled expense leaves the list', async () => {
  await press(/Internet/);
  await press('Cancel this entry');
  await fillFields({ Reason: 'Entered twice' });
  await press('Cancel this entry');
  await expectText('No expenses in these dates');
});
