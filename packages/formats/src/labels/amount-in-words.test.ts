import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { spellAmount } from './amount-in-words.ts';

const CASES = [
  [0, 'en', 'Rupees Zero Only'],
  [9293_00, 'en', 'Rupees Nine Thousand Two Hundred Ninety-Three Only'],
  [1_00_019_50, 'en', 'Rupees One Lakh Nineteen and Fifty Paise Only'],
  [1_00_00_000_00, 'en', 'Rupees One Crore Only'],
  [100_00_00_000_00, 'en', 'Rupees One Hundred Crore Only'],
  [9293_00, 'hi', 'नौ हज़ार दो सौ तिरानवे रुपये मात्र'],
  [1_45_67_099_25, 'hi', 'एक करोड़ पैंतालीस लाख सड़सठ हज़ार निन्यानवे रुपये और पच्चीस पैसे मात्र'],
];

for (const [amountPaise, language, expectedWords] of CASES) {
  test(`${amountPaise} paise is "${expectedWords}"`, () => {
    assert.equal(spellAmount(amountPaise, language), expectedWords);
  });
}

test('changing any digit of an amount changes its words', () => {
  const property = fc.property(
    fc.stringMatching(/^\d{13}$/),
    fc.nat(12),
    fc.nat(9),
    fc.constantFrom('en', 'hi'),
    (digits, index, digit, language) => {
      const changedDigits = [...digits].with(index, String(digit)).join('');
      fc.pre(changedDigits !== digits);
      assert.notEqual(spellAmount(Number(changedDigits), language), spellAmount(Number(digits), language));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
