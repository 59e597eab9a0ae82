import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSearchWords } from './normalize-text.ts';
import { getPhoneticKey } from './phonetic-key.ts';

const countKeys = (text) => new Set(getSearchWords(text).map(getPhoneticKey)).size;

for (const spellings of [
  'चीनी chini cheeni',
  'आटा aata atta',
  'चावल chawal chaaval',
  'दाल dal daal dhal',
  'दूध doodh dudh',
  'जीरा jeera zeera jira',
  'नमकीन namkeen namkin',
  'बासमती basmati',
  'अगरबत्ती agarbatti agarbathi',
  'धनिया dhaniya dhania',
  'प्याज़ pyaz pyaaj',
  'नींबू nimbu neembu',
  'सौंफ saunf sonf',
  'चाय chai chay',
  'घी ghee ghi',
  'मैगी maggi',
]) {
  test(`${spellings} have one key`, () => assert.equal(countKeys(spellings), 1));
}

test('words with different vowels have different keys', () => {
  assert.equal(countKeys('chana chini chuna'), 3);
});
