import { saveDraft, setMonthFiled, startCorrection } from '@pos/database';
import { addDocument, addParty, addProduct } from '@pos/database/testing';
import { createEmptyDraft } from '@pos/domain';
import { expectText, openShop, pressControl } from '../../../../test';

/** Opens the draft that `addDraft` saves, after December has been filed with one invoice in it. */
async function openDraft(addDraft) {
  await openShop(
    async (shop) => {
      const items = [{ product: await addProduct(shop) }];
      const invoice = await addDocument(shop, 'invoice', { items, party: await addParty(shop), date: '2026-12-20' });
      await addDraft(shop, invoice);
      await setMonthFiled(shop, { month: '2026-12', isFiled: true });
    },
    { url: '/documents' },
  );
  await pressControl(/Draft/);
}

describe('an invoice dated in a filed month', () => {
  beforeEach(() =>
    openDraft((shop, { party }) =>
      saveDraft(shop, { ...createEmptyDraft('draft', 'invoice'), partyId: party.id, date: '2026-12-28' }),
    ),
  );

  test('can be saved with today’s date', async () => {
    await pressControl('Add item');
    await pressControl(/Assam Tea/);
    await pressControl(/^Add ·/);
    await pressControl('Use today’s date');
    await pressControl('Finalise ₹100');
    await pressControl('Save invoice');
    await expectText(/^Today · /);
  });

  test('offers a credit note against a bill of its customer', async () => {
    await pressControl('Make a credit note');
    await pressControl(/INV-0001/);
    await expectText('INV-0001 · Meena Joshi');
  });
});

test('a correction whose original has since been filed offers a credit note against the original', async () => {
  await openDraft((shop, invoice) => startCorrection(shop, invoice.id));
  await pressControl('Make a credit note');
  await expectText('INV-0001 · Meena Joshi');
});
