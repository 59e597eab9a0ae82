import { expectText, fillFields, openShop, pressControl } from '../../../../test';

test('a new prefix and number show as the next invoice number', async () => {
  await openShop(undefined, { url: '/settings/numbering' });
  await pressControl(/INV-0001/);
  await fillFields({ Prefix: 'tk', 'Next number': '501' });
  await pressControl('Save');
  await expectText('TK-0501');
});

test('the last month can be marked as filed', async () => {
  await openShop(undefined, { url: '/settings/filed-months' });
  await pressControl('Dec 2026', 'switch');
  await expectText('Filed and locked');
});
