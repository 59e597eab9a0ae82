import assert from 'node:assert/strict';
import { test } from 'node:test';
import fixture from '../../test/fixtures/document-numbers.json' with { type: 'json' };
import { formatDocumentNumber, isValidDocumentNumber, isValidNumberPrefix } from './numbering.ts';

for (const number of fixture.valid) {
  test(`"${number}" is a valid document number`, () => assert.equal(isValidDocumentNumber(number), true));
}

for (const number of fixture.invalid) {
  test(`"${number}" is not a valid document number`, () => assert.equal(isValidDocumentNumber(number), false));
}

test('the first phone has no series letter', () => {
  assert.equal(formatDocumentNumber('INV', '', 42), 'INV-0042');
});

test('another phone adds its series letter', () => {
  assert.equal(formatDocumentNumber('INV', 'B', 1), 'INV-B-0001');
});

test('the longest prefix leaves room for a series letter and six digits', () => {
  assert.ok(isValidDocumentNumber(formatDocumentNumber('TK/2627', 'Z', 999_999)));
});

test('a prefix cannot be empty, contain a hyphen or exceed seven characters', () => {
  assert.deepEqual(['', 'INV-B', 'INVOICE1'].filter(isValidNumberPrefix), []);
});
