import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createModulePath } from './qr-code.ts';

test('the SVG path covers exactly the dark modules', () => {
  const property = fc.property(fc.array(fc.array(fc.boolean())), (modules) => {
    const drawnModules = modules.map((row) => row.map(() => false));
    for (const match of createModulePath(modules).matchAll(/M(\d+) (\d+)h(\d+)v1h-\3z/g)) {
      const [x, y, width] = match.slice(1).map(Number);
      drawnModules[y].fill(true, x, x + width);
    }
    assert.deepEqual(drawnModules, modules);
  });
  fc.assert(property, { seed: 1 });
});
