import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changePermission } from './permissions.ts';

test('granting purchases also grants costs', () => {
  assert.deepEqual(changePermission({ role: 'custom', customPermissions: [] }, 'managePurchases', true), [
    'managePurchases',
    'viewCosts',
  ]);
});

test('revoking costs also revokes purchases', () => {
  assert.ok(
    !changePermission({ role: 'manager', customPermissions: [] }, 'viewCosts', false).includes('managePurchases'),
  );
});
