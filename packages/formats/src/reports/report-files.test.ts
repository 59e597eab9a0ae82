import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReportDefinition, REPORT_NAMES } from '@pos/domain';
import { buildShopProfile } from '@pos/domain/testing';
import { createReportPage, MAX_PDF_ROW_COUNT } from './create-report-page.ts';
import { writeReportCsv } from './write-report-csv.ts';

const REQUEST = {
  name: 'bestSellers',
  range: { startDate: '2027-01-01', endDate: '2027-01-31' },
  today: '2027-01-09',
  language: 'en',
};
const CELLS = { itemName: 'चीनी', quantityMilli: 1500, unit: 'kg', netSalesPaise: -1_23_456_78 };

function buildContent(cellRows) {
  async function* generateBatches() {
    for (const cells of cellRows) yield [{ key: '', link: null, cells }];
  }
  return {
    definition: getReportDefinition('bestSellers', 'regular'),
    language: 'en',
    totals: {},
    batches: generateBatches(),
  };
}

async function listCsvWrites(cellRows) {
  const texts = [];
  const recordText = async (_path, text) => texts.push(text);
  await writeReportCsv({ writeText: recordText, appendText: recordText }, 'cache/report.csv', buildContent(cellRows));
  return texts;
}

async function createPdfHtml(cellRows) {
  return (await createReportPage({ shop: buildShopProfile(), language: 'en' }, REQUEST, buildContent(cellRows))).body
    .html;
}

test('a CSV file has a byte order mark, Hindi text and plain numbers', async () => {
  assert.equal(
    (await listCsvWrites([CELLS])).join(''),
    '\uFEFFItem,Qty,Unit,Net sales ₹\r\nचीनी,1.5,kg,-123456.78\r\n',
  );
});

test('a name that starts with = stays text in a CSV file', async () => {
  assert.match((await listCsvWrites([{ ...CELLS, itemName: '=1+1' }]))[1], /^"'=1\+1",/);
});

test('each batch is written by itself, after the header', async () => {
  assert.equal((await listCsvWrites([CELLS, CELLS])).length, 3);
});

test('a name stays text in a PDF', async () => {
  assert.doesNotMatch(await createPdfHtml([{ ...CELLS, itemName: '<script>' }]), /<script>/);
});

test('a PDF at the row limit is complete', async () => {
  assert.doesNotMatch(await createPdfHtml(Array(MAX_PDF_ROW_COUNT).fill(CELLS)), /Only the first/);
});

test('a longer PDF stops at the limit and says so', async () => {
  const html = await createPdfHtml(Array(MAX_PDF_ROW_COUNT + 1).fill(CELLS));
  assert.equal(html.match(/चीनी/g).length, MAX_PDF_ROW_COUNT);
  assert.match(html, /Only the first 2000 rows/);
});

test('the files have every column that the screen shows', () => {
  for (const name of REPORT_NAMES) {
    const { columns, screenColumns } = getReportDefinition(name, 'regular');
    assert.deepEqual(
      screenColumns.flat().filter((column) => !columns.includes(column)),
      [],
      name,
    );
  }
});
