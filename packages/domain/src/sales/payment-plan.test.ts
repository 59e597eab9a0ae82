import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPayment } from './payment-plan.ts';

test('change comes from the cash of a split payment', () => {
  assert.equal(planPayment(787_00, { cash: 500_00, upi: 400_00 }).changePaise, 113_00);
});

test('what is not handed over is credit', () => {
  assert.equal(planPayment(787_00, { cash: 300_00, upi: 400_00 }).creditPaise, 87_00);
});

test('UPI above the payable amount is an excess and not change', () => {
  assert.partialDeepStrictEqual(planPayment(787_00, { upi: 800_00 }), { excessPaise: 13_00, changePaise: 0 });
});
