import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLine } from '../../test/index.ts';
import { addLine, replaceLine, setCartLines, stepLineQuantity } from './cart.ts';

test('adding the same product again raises the quantity of its line', () => {
  assert.deepEqual(addLine([buildLine()], buildLine({ id: 'line-2' })), [buildLine({ quantityMilli: 2000 })]);
});

test('a product without a catalogue price gets a line for each price', () => {
  const lines = addLine(
    [buildLine({ listPricePaise: null })],
    buildLine({ listPricePaise: null, unitPricePaise: 5_00 }),
  );
  assert.equal(lines.length, 2);
});

test('a line sold by amount is not merged', () => {
  assert.equal(addLine([buildLine()], buildLine({ amountPaise: 20_00 })).length, 2);
});

test('a quantity of zero removes the line', () => {
  assert.deepEqual(replaceLine([buildLine()], buildLine({ quantityMilli: 0 })), []);
});

test('stepping a quantity down scales its rupee discount', () => {
  const [line] = stepLineQuantity([buildLine({ quantityMilli: 2000, discountPaise: 100_00 })], 'line-1', -1);
  assert.equal(line.discountPaise, 50_00);
});

test('a rupee discount on the bill is removed when the bill becomes smaller', () => {
  const cart = { lines: [buildLine({ quantityMilli: 5000 })], billDiscount: { type: 'amount', amountPaise: 90_00 } };
  assert.equal(setCartLines(cart, [buildLine()]).billDiscount, null);
});
