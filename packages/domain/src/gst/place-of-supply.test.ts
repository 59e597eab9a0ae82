import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPlaceOfSupply } from './place-of-supply.ts';

test("the party's state comes first", () => {
  assert.equal(getPlaceOfSupply('23', { stateCode: '29', gstin: '27AAPFU0939F1ZV' }), '29');
});

test("the GSTIN's state applies when the party has no state", () => {
  assert.equal(getPlaceOfSupply('23', { stateCode: null, gstin: '27AAPFU0939F1ZV' }), '27');
});

test("a walk-in is supplied in the shop's state", () => {
  assert.equal(getPlaceOfSupply('23', null), '23');
});
