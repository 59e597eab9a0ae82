import { readFile } from 'node:fs/promises';
import { readSpreadsheet } from '@pos/formats';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../preview-page';

const sumPaise = (rupeeValues) => rupeeValues.reduce((sum, rupees) => sum + Math.round(Number(rupees) * 100), 0);

test("the files in the accountant's zip agree on the taxable value", async ({ app, page }) => {
  await app.openSampleShop();
  await app.openTab('More');
  await app.pressControl(/^Reports/);
  await app.pressControl('Send to accountant');
  const download = page.waitForEvent('download');
  await app.pressControl('Send zip file');
  const files = Object.entries(unzipSync(await readFile(await (await download).path())));
  const findFile = (pattern) => files.find(([name]) => pattern.test(name))[1];

  const { hsn } = JSON.parse(strFromU8(findFile(/\.json$/)));
  const expectedPaise = sumPaise(Object.values(hsn).flatMap((entries) => entries.map((entry) => entry.txval)));
  expect(expectedPaise).toBeGreaterThan(0);
  for (const pattern of [/^Sales-by-bill/, /^HSN-wise-sales/, /^Tax-collected/]) {
    const [
      {
        rows: [titles, ...rows],
      },
    ] = await readSpreadsheet(findFile(pattern));
    expect(sumPaise(rows.flatMap((row) => row[titles.indexOf('Taxable ₹')] ?? []))).toBe(expectedPaise);
  }
});
