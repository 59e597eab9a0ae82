import assert from 'node:assert/strict';
import { test } from 'node:test';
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
