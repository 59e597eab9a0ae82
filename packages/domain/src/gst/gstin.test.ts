import assert from 'node:assert/strict';
import { test } from 'node:test';
import fixture from '../../test/fixtures/gstins.json' with { type: 'json' };
import { calculateGstinCheckCharacter, findGstinError, getGstinStateCode } from './gstin.ts';

for (const { gstin, error } of fixture.cases) {
  test(`${gstin} ${error ? `has the wrong ${error}` : 'is valid'}`, () => {
    assert.equal(findGstinError(gstin), error);
  });
}

test('special registrations use the same check character', () => {
  for (const { gstin } of fixture.cases.filter(({ error }) => error === 'format')) {
    assert.equal(calculateGstinCheckCharacter(gstin.slice(0, -1)), gstin.at(-1));
  }
});

test('a replaced state code maps to the current one', () => {
  assert.equal(getGstinStateCode('28AAPFU0939F1ZT'), '37');
});
