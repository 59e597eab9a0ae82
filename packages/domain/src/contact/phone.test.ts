import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhone } from './phone.ts';

for (const text of ['+91 98765 43210', '098765-43210', '919876543210', '९८७६५४३२१०']) {
  test(`"${text}" is 9876543210`, () => assert.equal(normalizePhone(text), '9876543210'));
}

test('a ten-digit number that starts with 91 keeps those digits', () => {
  assert.equal(normalizePhone('9198765432'), '9198765432');
});

test('nine digits are not a phone number', () => {
  assert.equal(normalizePhone('987654321'), null);
});
