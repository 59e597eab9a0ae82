import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBarcodeKey } from './barcode.ts';

test('the UPC-A and EAN-13 forms of a code have one key', () => {
  assert.equal(getBarcodeKey('012345678905'), getBarcodeKey('0012345678905'));
});
