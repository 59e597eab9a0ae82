import assert from 'node:assert/strict';
import { test } from 'node:test';
import { forEachInChunks } from './chunks.ts';

const items = Array.from({ length: 12_000 }, (_, index) => index);

test('an index counts from the start of the list in every chunk', async () => {
  const indexes = [];
  await forEachInChunks(items, (_, index) => indexes.push(index));
  assert.deepEqual(indexes, items);
});

test('a timer runs after the first chunk', async () => {
  let itemCount = 0;
  const itemCountAtTimer = new Promise((resolve) => setTimeout(() => resolve(itemCount), 0));
  await forEachInChunks(items, () => itemCount++);
  assert.equal(await itemCountAtTimer, 5000);
});
