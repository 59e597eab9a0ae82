import { expectLabel, expectText, fillFields, openShop, pressControl } from '../../../test';

beforeEach(async () => {
  await openShop(undefined, { url: '/expenses' });
  await pressControl('Add expense');
  await fillFields({ Amount: '1,180', 'GST in it (optional)': '180', 'Or type a category': 'Internet' });
  await pressControl('Save expense');
});

test('an expense counts in the month’s total with its GST', async () => {
  await expectLabel('Spent ₹1,180');
  await expectLabel('GST included ₹180');
});

test('a typed category is offered for the next expense', async () => {
  await pressControl('Add expense');
  await expectLabel('Internet');
});

test('a cancelled expense leaves the list', async () => {
  await pressControl(/Internet/);
  await pressControl('Cancel this entry');
  await fillFields({ Reason: 'Entered twice' });
  await pressControl('Cancel this entry');
  await expectText('No expenses in these dates');
});
