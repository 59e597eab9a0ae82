import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUpiLink, isValidUpiId } from './upi.ts';

const REQUEST = { upiId: 'corner@bank', payeeName: 'Corner Store', amountPaise: 236_00, note: 'INV-0042' };

test('the link carries the address, name, amount, currency and note', () => {
  assert.equal(createUpiLink(REQUEST), 'upi://pay?pa=corner@bank&pn=Corner%20Store&am=236.00&cu=INR&tn=INV-0042');
});

test('a shop name cannot add parameters to the link', () => {
  const payeeName = 'A&am=1 #2 + चाय';
  assert.equal(new URL(createUpiLink({ ...REQUEST, payeeName })).searchParams.get('pn'), payeeName);
});

test('an address without a handle, or with a space or an ampersand, is not valid', () => {
  assert.deepEqual(['corner', 'corner@', 'my shop@bank', 'a&b@bank'].filter(isValidUpiId), []);
});
