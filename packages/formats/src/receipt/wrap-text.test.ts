import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { wrapText } from './wrap-text.ts';

test('wrapping keeps every visible character in order', () => {
  const textArbitrary = fc.array(fc.string({ unit: 'grapheme' })).map((words) => words.join(' '));
  const property = fc.property(textArbitrary, fc.integer({ min: 1, max: 48 }), (text, columnCount) => {
    assert.equal(wrapText(text, columnCount).join('').replaceAll(' ', ''), text.replace(/[\s\p{Cc}]/gu, ''));
  });
  fc.assert(property, { seed: 1 });
});
