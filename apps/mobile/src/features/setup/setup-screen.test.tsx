import { createTestPhone, expectText, fillFields, pressControl } from '../../../test';

beforeEach(() => createTestPhone().launchApp());

test('choosing Hindi translates the screen', async () => {
  await pressControl('हिन्दी', 'radio');
  await expectText('मेरी दुकान बनाएँ');
});

test.each([
  ['GSTIN (optional)', '23ABCPT1234K1', 'A GSTIN has 15 characters. This has 13.'],
  ['GSTIN (optional)', '23ABCPT1234K1ZA', 'One character of this GSTIN is wrong. Check it again.'],
  ['UPI ID (optional)', 'corner store', 'A UPI ID looks like name@bank.'],
])('%s "%s" gets a message', async (label, text, message) => {
  await pressControl('Set up my shop');
  await fillFields({ [label]: text });
  await expectText(message);
});

test('a GSTIN fills in the state', async () => {
  await pressControl('Set up my shop');
  await fillFields({ 'GSTIN (optional)': '23abcpt1234k1zt' });
  await expectText('Madhya Pradesh (23)');
});
