import { expectText, fillFields, openShop, press } from '../../../../test';

test('a new prefix and number show as the next invoice number', async () => {
  await openShop(undefined, { url: '/settings/numbering' });
  await press(/INV-0001/);
  await fillFields({ Prefix: 'tk', 'Next number': '501' });
  await press('Save');
  await expectText('TK-0501');
});

test('the last month can be marked as filed', async () => {
  await openShop(undefined, { url: '/settings/filed-months' });
  await press('Dec 2026', 'switch');
  await expectText('Filed and locked');
});
