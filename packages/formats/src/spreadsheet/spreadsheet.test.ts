import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { createCsvFile, createWorkbook, CSV_BYTE_ORDER_MARK, formatCsvRows, readSpreadsheet } from './index.ts';

const readRows = async (content) => (await readSpreadsheet(Buffer.from(content)))[0].rows;

describe('CSV', () => {
  test('formula text is escaped', () => {
    assert.equal(formatCsvRows([['=1+1', null]]), `"'=1+1",\r\n`);
  });

  test('a negative number is not escaped', () => {
    assert.equal(formatCsvRows([[-5]]), '-5\r\n');
  });

  test('one European number leaves the other amounts of an Indian file alone', async () => {
    assert.deepEqual(await readRows('"2.450,75","1,200",26.50,1.250'), [['2450.75', '1,200', '26.50', '1.250']]);
  });

  test('a point after a leading zero is never a thousands separator', async () => {
    assert.deepEqual(await readRows('Salt;26,5;0.500'), [['Salt', '26.5', '0.500']]);
  });

  test('one decimal point leaves the thousands separators of a European file in effect', async () => {
    assert.deepEqual(await readRows('1.5;26,5;30,5;2.999'), [['1.5', '26.5', '30.5', '2999']]);
  });

  test('a file of several chunks reads back in order', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => [`Item ${index}`]);
    assert.deepEqual((await readRows(await createCsvFile(rows))).slice(0, -1), rows);
  });

  test('quoted line breaks survive the pauses of a long file', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => [`Item\n${index}`, 'a,"b"']);
    assert.deepEqual((await readRows(await createCsvFile(rows))).slice(0, -1), rows);
  });

  test('a long file reports the fraction that was read', async () => {
    const fractions = [];
    await readSpreadsheet(Buffer.from('Tea,10\n'.repeat(10_000)), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    assert.deepEqual(fractions, [0.25, 0.5, 0.75]);
  });

  test('a stray quote after a pause is refused with its row number', async () => {
    await assert.rejects(readRows('Tea,10\n'.repeat(6000) + '"Salt,20'), {
      details: { code: 'importUnclosedQuote', rowNumber: 6001 },
    });
  });

  test('a stray value in a distant column is refused with its cell', async () => {
    await assert.rejects(readRows(`Tea,10\nSalt${','.repeat(16_383)}x`), {
      details: { code: 'importDistantCell', cellReference: 'XFD2' },
    });
  });

  test('blank rows past the last allowed row are dropped', async () => {
    assert.equal((await readRows('Tea,10\n' + ',\n'.repeat(150_000))).length, 100_000);
  });

  test('appended chunks read back as their rows', async () => {
    const text = CSV_BYTE_ORDER_MARK + formatCsvRows([['चीनी', 'a,"b"']]) + formatCsvRows([['=SUM(A1)', 2.5]]);
    assert.deepEqual((await readRows(text)).slice(0, 2), [
      ['चीनी', 'a,"b"'],
      ['=SUM(A1)', '2.5'],
    ]);
  });

  test('a stray quote is refused with its row number', async () => {
    await assert.rejects(readRows('Name,Price\n"Tea,10\nSalt,20'), {
      details: { code: 'importUnclosedQuote', rowNumber: 2 },
    });
  });

  test('text that is not UTF-8 is refused', async () => {
    await assert.rejects(readRows(Buffer.from('Nestlé,10', 'latin1')), { code: 'importFileUnreadable' });
  });

  test('a file above 20 MB is refused', async () => {
    await assert.rejects(readRows(Buffer.alloc(20 * 1024 * 1024 + 1)), { code: 'importFileTooLarge' });
  });
});

describe('XLSX', () => {
  test('every sheet reads back, with leading zeros and long numbers', async () => {
    const bytes = await createWorkbook([
      { name: 'Codes', rows: [['0713', 8901058851335]] },
      { name: 'Amounts', rows: [[0.1 + 0.2, null, 'चीनी']] },
    ]);
    assert.deepEqual(await readSpreadsheet(bytes), [
      { name: 'Codes', rows: [['0713', '8901058851335']] },
      { name: 'Amounts', rows: [['0.3', '', 'चीनी']] },
    ]);
  });

  test('an independent library reads a written workbook', async () => {
    const rows = [['Tea & चीनी', null, 26.5]];
    assert.deepEqual(await readXlsxFile(await createWorkbook([{ name: 'Items', rows }])), [
      { sheet: 'Items', data: rows },
    ]);
  });

  test('text with a leading = is not written as a formula', async () => {
    const files = unzipSync(await createWorkbook([{ name: 'Items', rows: [['=1+1']] }]));
    assert.doesNotMatch(strFromU8(files['xl/worksheets/sheet1.xml']), /<f>/);
  });

  test('only text cells are read with decimal commas', async () => {
    const bytes = await createWorkbook([{ name: 'Items', rows: [['2.450,75', '2.999', 1.125]] }]);
    assert.deepEqual(await readRows(bytes), [['2450.75', '2999', '1.125']]);
  });

  test('a list of sizes is not taken for a decimal comma', async () => {
    const rows = [['36,38', '1.250']];
    assert.deepEqual(await readRows(await createWorkbook([{ name: 'Items', rows }])), rows);
  });

  test('a control character reads back', async () => {
    assert.deepEqual(await readRows(await createWorkbook([{ name: 'Items', rows: [['Tea\x1b']] }])), [['Tea\x1b']]);
  });

  test('a sheet of several chunks reads back in order', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => [`Item ${index}`]);
    assert.deepEqual(await readRows(await createWorkbook([{ name: 'Items', rows }])), rows);
  });

  test('a timer runs while a workbook is written', async (context) => {
    const callback = context.mock.fn();
    setTimeout(callback, 0);
    await createWorkbook([{ name: 'Items', rows: [['Tea']] }]);
    assert.equal(callback.mock.callCount(), 1);
  });

  test('a truncated file is refused', async () => {
    const bytes = await createWorkbook([{ name: 'Items', rows: [['Tea']] }]);
    await assert.rejects(readSpreadsheet(bytes.slice(0, 200)), { code: 'importFileUnreadable' });
  });

  test('a sheet with too many rows is refused', async () => {
    const bytes = await createWorkbook([{ name: 'Items', rows: Array.from({ length: 51_000 }, () => [1]) }]);
    await assert.rejects(readSpreadsheet(bytes), { code: 'importTooManyRows' });
  });
});
