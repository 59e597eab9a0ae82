import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARTY_IMPORT_FORMAT, readImportRows, readImportTables } from '../../index.ts';

async function parseFile(content) {
  const [table] = await readImportTables(Buffer.from(content), PARTY_IMPORT_FORMAT);
  return readImportRows(table, PARTY_IMPORT_FORMAT);
}

test('Vyapar’s payable balance is owed by the shop', async () => {
  const { rows } = await parseFile('Name,Receivable Balance,Payable Balance\nMalwa,0,"1,200"');
  assert.equal(rows[0].receivablePaise, -1200_00);
});

test('myBillBook’s negative balance is owed by the shop', async () => {
  const { rows } = await parseFile('Name,Mob No.,Bal.\nMalwa,9000000005,-500');
  assert.equal(rows[0].receivablePaise, -500_00);
});

test('a Zoho vendor is a supplier with its state and GSTIN', async () => {
  const { rows } = await parseFile(
    'Display Name,Contact Type,GST Identification Number (GSTIN),Place Of Supply\nMalwa,vendor,23abcpt1234k1zt,MP',
  );
  assert.partialDeepStrictEqual(rows[0].fields, { type: 'supplier', gstin: '23ABCPT1234K1ZT', stateCode: '23' });
});

test('another app’s credit limit of 0 is no limit', async () => {
  const { rows } = await parseFile('Name,Credit Limit\nMeena,0');
  assert.equal(rows[0].fields.creditLimitPaise, undefined);
});

test('a bad phone number is reported by row and field', async () => {
  const { problems } = await parseFile('Name,Phone\nMeena,12345');
  assert.deepEqual(problems, [{ rowNumber: 2, field: 'phone', code: 'phoneFormat' }]);
});

test('a phone number that was formatted as an amount is read', async () => {
  const { rows } = await parseFile('Name,Phone\nMeena,"9,87,65,43,210.00"');
  assert.equal(rows[0].fields.phone, '9876543210');
});

test('a postal code that was saved as a decimal loses its fraction', async () => {
  const { rows } = await parseFile('Name,City,Pincode\nMeena,Indore,452002.0');
  assert.equal(rows[0].fields.address, 'Indore, 452002');
});
