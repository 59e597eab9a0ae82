import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ASSIGNABLE_PERMISSIONS } from '@pos/domain';
import { COMMAND_CASES, DEVICE_ACTION_NAMES } from '../../test/command-cases.ts';
import { dumpDatabase, fixtureCryptography, openTestShop, OWNER_PIN } from '../../test/index.ts';
import * as commands from '../index.ts';

const CASHIER_PERMISSIONS = [null, 'sell', 'addCustomers', 'collectPayments'];
const MANAGER_PERMISSIONS = [
  ...CASHIER_PERMISSIONS,
  'manageProducts',
  'manageStock',
  'manageParties',
  'managePurchases',
  'manageExpenses',
  'createReturns',
  'sendReminders',
];

function listRoleCases(permission) {
  const getOutcome = (isAllowed) => (isAllowed ? 'allowed' : 'permissionDenied');
  const requiredPermissions = ASSIGNABLE_PERMISSIONS.filter((candidate) => candidate === permission);
  const otherPermissions = ASSIGNABLE_PERMISSIONS.filter((candidate) => candidate !== permission);
  return [
    { title: 'the owner', fields: null, outcome: 'allowed' },
    { title: 'a manager', fields: { role: 'manager' }, outcome: getOutcome(MANAGER_PERMISSIONS.includes(permission)) },
    { title: 'a cashier', fields: { role: 'cashier' }, outcome: getOutcome(CASHIER_PERMISSIONS.includes(permission)) },
    {
      title: 'a custom role with only its permission',
      fields: { role: 'custom', customPermissions: requiredPermissions },
      outcome: getOutcome(permission === null || requiredPermissions.length > 0),
    },
    {
      title: 'a custom role with every other permission',
      fields: { role: 'custom', customPermissions: otherPermissions },
      outcome: getOutcome(permission === null),
    },
    { title: 'a deactivated manager', fields: { role: 'manager', isActive: false }, outcome: 'staffInactive' },
  ];
}

/** Every staff member has `OWNER_PIN`. */
async function openShopWithStaff(fields) {
  const owner = { ...(await openTestShop()), cryptography: fixtureCryptography };
  if (!fields) return { owner, staff: owner };

  const id = owner.generateId();
  await commands.createStaff(owner, { id, name: 'Sunita', role: 'cashier', customPermissions: [], pin: OWNER_PIN });
  await commands.updateStaff(owner, { id, ...fields });
  return { owner, staff: { ...owner, staffId: id } };
}

async function dumpShop({ executor }) {
  const { settings, ...tables } = await dumpDatabase(executor);
  return { ...tables, settings: settings.filter((row) => !row.includes(commands.PIN_ATTEMPTS_SETTING.key)) };
}

for (const [title, [permission, createInput, services]] of Object.entries(COMMAND_CASES)) {
  for (const { title: roleTitle, fields, outcome } of listRoleCases(permission)) {
    test(`${title} as ${roleTitle}: ${outcome}`, async (testContext) => {
      const { owner, staff } = await openShopWithStaff(fields);
      testContext.after(() => owner.database.close());
      const input = await createInput?.(owner);
      const previousDump = await dumpShop(owner);
      const running = commands[title.split(' ')[0]]({ ...staff, ...services }, input);

      if (outcome === 'allowed') return assert.doesNotReject(running);
      await assert.rejects(running, { code: outcome });
      assert.deepEqual(await dumpShop(owner), previousDump);
    });
  }
}

test('every exported function that takes a context is a tested command or a listed device action', () => {
  const sourceText = globSync(join(import.meta.dirname, '../**/*.ts'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const declarations = sourceText.matchAll(
    /export (?:async )?function (\w+)[^(]*\(\s*(?:context\b|(?:\w+|\{[^}]*\}): \w*Context\b)/g,
  );
  const exportedNames = [...declarations].map(([, name]) => name).filter((name) => name in commands);
  const listedNames = [...Object.keys(COMMAND_CASES).map((title) => title.split(' ')[0]), ...DEVICE_ACTION_NAMES];
  assert.deepEqual(exportedNames.sort(), [...new Set(listedNames)].sort());
});
