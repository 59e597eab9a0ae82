import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, type PreviewPage } from '../preview-page';
import { setUpWholesaleShop } from '../wholesale-shop';

const BUYER_GSTIN = '27AAACS1234F1ZS';

async function expectLabel(app: PreviewPage, label: string | RegExp) {
  await expect(app.getLabelled(label)).toBeVisible();
}

async function startDocument(app: PreviewPage, typeName: string, partyName: string, gstin: string) {
  await app.pressControl('New');
  await app.pressControl(typeName);
  await app.pressControl(/^Choose (customer|supplier)/);
  await app.pressControl(/^New (customer|supplier)/);
  await app.fillFields({ Name: partyName, 'GSTIN (optional)': gstin });
  await app.pressControl('Save');
  await app.pressControl('Add item');
  await app.pressControl(/^Bath Soap/);
  await app.pressControl('carton (24 pcs)', 'radio');
}

test('a wholesaler’s day, from a fresh install to the accountant’s zip', async ({ app, page }) => {
  await setUpWholesaleShop(app, 'Bath Soap');
  await app.openTab('Documents');

  await test.step('buy 10 cartons at ₹960 with 18% GST', async () => {
    await startDocument(app, 'Purchase', 'Malwa Agencies', '23AAACM5678K1Z7');
    await app.pressKeys('960');
    await app.pressControl('Quantity');
    await app.pressKeys('10');
    await app.pressControl(/^Add ·/);
    await app.pressControl('Finalise ₹11,328');
    await app.pressControl('Save purchase');
    await expectLabel(app, 'Balance due ₹11,328, Unpaid');
    await app.pressControl('Back');
  });

  await test.step('quote 5 cartons to another state, and invoice them with ₹2,000 paid', async () => {
    await startDocument(app, 'Quotation', 'Sahyadri Stores', BUYER_GSTIN);
    await app.pressKeys('5');
    await app.pressControl(/^Add ·/);
    await app.pressControl('Finalise ₹6,490');
    await app.pressControl('Convert to invoice');
    await app.pressControl('Finalise ₹6,490');
    await app.pressControl('Paid now', 'radio');
    await app.pressKeys('2000');
    await app.pressControl('Save invoice');
    await expectLabel(app, 'Balance due ₹4,490, Part paid');
  });

  await test.step('correct the invoice to 6 cartons', async () => {
    await app.pressControl('More actions');
    await app.pressControl(/^Correct bill/);
    await app.pressControl(/^Bath Soap ₹5,500/);
    await app.pressKeys('6');
    await app.pressControl(/^Save ·/);
    await app.pressControl('Finalise ₹7,788');
    await app.pressControl('Save invoice');
    await expectLabel(app, 'Balance due ₹5,788, Part paid');
  });

  await test.step('take back 29 of the 144 pieces', async () => {
    await app.pressControl('More actions');
    await app.pressControl('Return');
    await app.pressControl('0 pcs');
    await app.pressKeys('1');
    await app.pressControl('pcs');
    await app.pressKeys('5');
    await app.pressControl('Save');
    await app.pressControl('Save · ₹1,568');
    await app.pressControl(/INV-0002/);
    await expectLabel(app, 'Balance due ₹4,220, Part paid');
  });

  await test.step('collect ₹1,220, despite a tap outside the sheet', async () => {
    await app.pressControl('Collect ₹4,220');
    await app.pressKeys('1220');
    await page.getByRole('dialog', { name: 'Collect payment' }).click({ position: { x: 180, y: 60 } });
    await app.pressControl('Bank', 'radio');
    await app.pressControl('Save ₹1,220 received');
    await expectLabel(app, 'Balance due ₹3,000, Part paid');
  });

  await test.step('spend ₹500 with ₹90 GST', async () => {
    await app.openPath('/expense/new');
    await app.fillFields({ Amount: '590', 'GST in it (optional)': '90' });
    await app.pressControl('Save expense');
  });

  await test.step('read the reports', async () => {
    await app.openTab('More');
    await app.pressControl(/^Reports/);
    for (const [title, expectedLabel] of [
      ['Sales', 'Net sales ₹6,220'],
      // ₹6,600 − ₹1,329.17 − 115 pieces at ₹40.
      ['Profit', 'Profit before expenses ₹670.83'],
      ['Dues', 'Customers owe you ₹3,000'],
      ['Expenses', 'Spent ₹590'],
      ['Stock', 'Closing stock at cost ₹5,000'],
      ['HSN', 'GST collected ₹948.75'],
      ['GST returns', 'Credit left over, estimated ₹779.25'],
    ]) {
      await app.pressControl(new RegExp(`^${title}`));
      await expectLabel(app, expectedLabel);
      await app.pressControl('Back');
    }
  });

  await test.step('send GSTR-1 to the accountant', async () => {
    await app.pressControl('Send to accountant');
    const download = page.waitForEvent('download');
    await app.pressControl('Send zip file');
    const files = Object.entries(unzipSync(await readFile(await (await download).path())));
    const [, gstr1Bytes] = files.find(([name]) => name.endsWith('.json'));
    expect(JSON.parse(strFromU8(gstr1Bytes))).toMatchObject({
      b2b: [
        { ctin: BUYER_GSTIN, inv: [{ inum: 'INV-0002', pos: '27', itms: [{ itm_det: { txval: 6600, iamt: 1188 } }] }] },
      ],
      cdnr: [{ ctin: BUYER_GSTIN, nt: [{ val: 1568, itms: [{ itm_det: { txval: 1329.17, iamt: 239.25 } }] }] }],
      hsn: { hsn_b2b: [{ hsn_sc: '3401', uqc: 'PCS', qty: 115, txval: 5270.83, iamt: 948.75 }] },
      doc_issue: { doc_det: [{ docs: [{ totnum: 2, cancel: 1 }] }, { docs: [{ totnum: 1, cancel: 0 }] }] },
    });
  });
});
