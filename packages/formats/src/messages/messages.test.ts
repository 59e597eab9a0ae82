import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDocument, buildLine, buildParty, buildShopProfile } from '@pos/domain/testing';
import { addCountryCode, createDocumentMessage, createReminderMessage, createWhatsAppLink } from './index.ts';

function createMessage(overrides, state = {}) {
  const source = {
    document: buildDocument(overrides),
    isCancelled: false,
    outstandingPaise: 0,
    payments: [],
    ...state,
  };
  return createDocumentMessage(source, 'en');
}

for (const phone of ['+91 98765 43210', '098765 43210', '9876543210']) {
  test(`"${phone}" is dialled as 919876543210`, () => assert.equal(addCountryCode(phone), '919876543210'));
}

test('a WhatsApp link keeps & and # in its text', () => {
  const text = 'Tulsi & Sons #1\n100% + ₹5 &phone=1';
  const { searchParams } = new URL(createWhatsAppLink('9876543210', text));
  assert.deepEqual(Object.fromEntries(searchParams), { phone: '919876543210', text });
});

test('an unpaid bill states the balance, the due date and the UPI ID', () => {
  assert.equal(
    createMessage({ dueDate: '2027-01-16' }, { outstandingPaise: 60_00 }),
    `Tulsi Kirana Store
Bill of Supply INV-0001, 9 Jan 2027

Assam Tea x 1 pc: ₹100

Total: ₹100
Balance due: ₹60
Due date: 16 Jan 2027
Pay by UPI: tulsikirana@examplebank

Thank you. Visit again.`,
  );
});

test('a long bill lists its first 15 lines', () => {
  assert.match(createMessage({ lines: Array(20).fill(buildLine()) }), /and 5 more/);
});

test('a purchase order lists every line', () => {
  assert.equal(
    createMessage({ type: 'purchaseOrder', lines: Array(20).fill(buildLine()) }).match(/Assam Tea/g).length,
    20,
  );
});

function createReminder(amountPaise) {
  const overdueDebits = [{ documentNumber: 'INV-0007', dueDate: '2027-01-05', outstandingPaise: 300_00 }];
  const dues = { party: buildParty(), amountPaise, invoice: null, overdueDebits };
  return createReminderMessage(dues, buildShopProfile(), 'en');
}

test('a reminder gives the balance and each overdue bill', () => {
  assert.match(createReminder(500_00), /is ₹500\.\n\nINV-0007: ₹300, due on 5 Jan 2027/);
});

test('a reminder names the part of the balance that its bills do not explain', () => {
  assert.match(createReminder(500_00), /^Other dues: ₹200$/m);
});

test('a reminder whose bills add up to the balance has no other dues', () => {
  assert.doesNotMatch(createReminder(300_00), /Other dues/);
});
