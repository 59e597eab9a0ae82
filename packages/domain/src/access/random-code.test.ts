import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { generateRandomCode, normalizeRandomCode } from './random-code.ts';

test('any code can be typed in lower case with any separator', () => {
  const bytesArbitrary = fc.uint8Array({ minLength: 12, maxLength: 12 });
  const property = fc.property(bytesArbitrary, fc.constantFrom('', ' ', ' - '), (bytes, separator) => {
    const code = generateRandomCode(() => bytes);
    assert.equal(normalizeRandomCode(code.toLowerCase().replaceAll('-', separator)), code);
  });
  fc.assert(property, { seed: 1 });
});
