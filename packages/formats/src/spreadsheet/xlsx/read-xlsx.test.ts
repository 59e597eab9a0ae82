import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { createWorkbook, readSpreadsheet } from '../index.ts';
import { createFixedParts, getSheetPath, SHARED_STRINGS_PATH } from '../xlsx-parts.ts';

const SHEET_PATH = getSheetPath(0);
const UNREADABLE = { code: 'importFileUnreadable' };
const TOO_LARGE = { code: 'importFileTooLarge' };
const NUMBER_CELL = '<c r="A1"><v>1</v></c>';

function createParts(cellsXml, otherParts = {}) {
  const parts = {
    [SHEET_PATH]: `<worksheet><sheetData><row>${cellsXml}</row></sheetData></worksheet>`,
    ...createFixedParts(['Items']),
    ...otherParts,
  };
  return Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]));
}

/** Changes the uncompressed size that the central directory declares for the first entry. */
function setDeclaredSize(zipBytes, byteCount) {
  const bytes = Buffer.from(zipBytes);
  const directoryOffset = bytes.readUInt32LE(bytes.length - 6);
  bytes.writeUInt32LE(byteCount, directoryOffset + 24);
  return bytes;
}

const readRows = async (bytes) => (await readSpreadsheet(bytes))[0].rows;
const readCells = (cellsXml, otherParts) => readRows(zipSync(createParts(cellsXml, otherParts)));

describe('a cell', () => {
  const richText = '<r><rPr><b/></rPr><t>Tata</t></r>\n<r><t> Salt</t></r><rPh><t>guide</t></rPh>';

  for (const [title, cellXml, expectedText] of [
    ['with inline text is trimmed', '<c r="A1" t="inlineStr"><is><t> Tea </t></is></c>', 'Tea'],
    ['with rich text joins its runs', `<c r="A1" t="inlineStr"><is>${richText}</is></c>`, 'Tata Salt'],
    ['with entities is decoded', '<c r="A1" t="str"><v>M&amp;M &#8377;5</v></c>', 'M&M ₹5'],
    ['with a formula gives its result', '<c r="A1"><f>2*3</f><v>6</v></c>', '6'],
    ['with a boolean gives a word', '<c r="A1" t="b"><v>1</v></c>', 'true'],
    ['with an ISO date drops the time', '<c r="A1" t="d"><v>2027-01-10T08:30:00Z</v></c>', '2027-01-10'],
    ['with a namespace prefix is read', '<x:c r="A1"><x:v>7</x:v></x:c>', '7'],
  ]) {
    test(title, async () => assert.deepEqual(await readCells(cellXml), [[expectedText]]));
  }

  test('with shared rich text joins its runs', async () => {
    const parts = { [SHARED_STRINGS_PATH]: `<sst><si/><si>${richText}</si></sst>` };
    assert.deepEqual(await readCells('<c r="A1" t="s"><v>1</v></c>', parts), [['Tata Salt']]);
  });

  test('with a formula error is empty', async () => {
    assert.deepEqual(await readCells('<c r="A1" t="e"><v>#REF!</v></c><c r="B1"><v>1</v></c>'), [['', '1']]);
  });
});

describe('a number format', () => {
  async function readFormattedCell(formatId, formatsXml, otherParts) {
    const stylesXml = `<styleSheet>${formatsXml}<cellXfs><xf numFmtId="${formatId}"/></cellXfs></styleSheet>`;
    const rows = await readCells('<c r="A1" s="0"><v>46397</v></c>', { 'xl/styles.xml': stylesXml, ...otherParts });
    return rows[0][0];
  }

  for (const [formatCode, expectedText] of [
    ['dd/mm/yyyy', '2027-01-10'],
    ['[$-4009]d\\ mmmm\\ yyyy;@', '2027-01-10'],
    ['hh:mm:ss.000', '2027-01-10'],
    ['General', '46397'],
    ['&quot;Rs&quot; General', '46397'],
    ['#,##0.00;[Red]-#,##0.00;&quot;sold&quot;', '46397'],
  ]) {
    test(`${formatCode} gives ${expectedText}`, async () => {
      const formatsXml = `<numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts>`;
      assert.equal(await readFormattedCell(164, formatsXml), expectedText);
    });
  }

  test('that is a built-in date gives a date', async () => {
    assert.equal(await readFormattedCell(14, ''), '2027-01-10');
  });

  test('counts days from 1904 where the workbook says so', async () => {
    const workbookXml = '<workbook><workbookPr date1904="1"/><sheet name="Items" r:id="rId1"/></workbook>';
    assert.equal(await readFormattedCell(14, '', { 'xl/workbook.xml': workbookXml }), '2031-01-11');
  });
});

describe('the layout', () => {
  test('keeps the position of sparse cells', async () => {
    const rows = [['', '', '1'], [], ['2', '', '']];
    assert.deepEqual(await readCells('<c r="C1"><v>1</v></c></row><row><c r="A3"><v>2</v></c>'), rows);
  });

  test('ends at the last value', async () => {
    assert.deepEqual(await readCells(`${NUMBER_CELL}<c r="Z1" s="1"/></row><row><c r="A9" s="1"/>`), [['1']]);
  });

  test('ignores a formula that is filled down and gives no text', async () => {
    assert.deepEqual(await readCells(`${NUMBER_CELL}</row><row><c r="A200000" t="str"><f>""</f><v></v></c>`), [['1']]);
  });

  test('finds a sheet by an absolute path', async () => {
    const relationshipsXml = `<Relationships><Relationship Id="rId1" Target="/${SHEET_PATH}"/></Relationships>`;
    assert.deepEqual(await readCells(NUMBER_CELL, { 'xl/_rels/workbook.xml.rels': relationshipsXml }), [['1']]);
  });

  test('allows a ZIP signature in the data of a streamed entry', async () => {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const [path, bytes] of Object.entries(createParts(`<!-- PK\x03\x04 -->${NUMBER_CELL}`))) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
    }
    zip.end();
    assert.deepEqual(await readRows(Buffer.concat(chunks)), [['1']]);
  });
});

describe('a workbook is refused', () => {
  for (const [title, cellsXml] of [
    ['for a missing shared string', '<c r="A1" t="s"><v>0</v></c>'],
    ['for text in a numeric cell', '<c r="A1"><v>ten</v></c>'],
    ['for a repeated cell', NUMBER_CELL + NUMBER_CELL],
    ['for rows out of order', `<c r="A2"><v>2</v></c></row><row>${NUMBER_CELL}`],
    ['for megabytes of text between two tags', ' '.repeat(2_000_000)],
    ['for mismatched tags', '<c r="A1"><v>1</c>'],
  ]) {
    test(title, () => assert.rejects(readCells(cellsXml), UNREADABLE));
  }

  test('for a sheet that ends early', async () => {
    await assert.rejects(
      readCells('', { [SHEET_PATH]: `<worksheet><sheetData><row>${NUMBER_CELL}</row>` }),
      UNREADABLE,
    );
  });

  test('for declaring more than 100 MB of XML', async () => {
    const bytes = zipSync(createParts(' '.repeat(200_000)), { level: 0 });
    await assert.rejects(readRows(setDeclaredSize(bytes, 101 * 1024 * 1024)), TOO_LARGE);
  });

  test('for inflating to more than it declares', async () => {
    const bytes = zipSync(createParts(NUMBER_CELL + ' '.repeat(200_000)));
    await assert.rejects(readRows(setDeclaredSize(bytes, 100)), UNREADABLE);
  });

  for (const cellReference of ['A1048576', 'XFD2']) {
    test(`for a stray value in ${cellReference}, which the error names`, async () => {
      await assert.rejects(readCells(`<c r="${cellReference}"><v>1</v></c>`), {
        details: { code: 'importDistantCell', cellReference },
      });
    });
  }
});

describe('a long workbook', async () => {
  const rows = Array.from({ length: 20_000 }, (_, index) => [`चीनी & चाय ${index}`]);
  const bytes = await createWorkbook([{ name: 'Items', rows }]);

  test('keeps characters and entities that span two chunks', async () => {
    assert.deepEqual(await readRows(bytes), rows);
  });

  test('reports progress in steps of at most a tenth', async () => {
    const fractions = [0];
    await readSpreadsheet(bytes, { onProgress: (fraction) => fractions.push(fraction) });
    const steps = [...fractions.slice(1), 1].map((fraction, index) => fraction - fractions[index]);
    assert.deepEqual(
      steps.filter((step) => step < 0 || step > 0.1),
      [],
    );
  });

  test('stops at the first yield when a timer cancels it', async (context) => {
    const controller = new AbortController();
    const onProgress = context.mock.fn();
    setTimeout(() => controller.abort(), 0);
    await assert.rejects(readSpreadsheet(bytes, { signal: controller.signal, onProgress }), {
      code: 'importCancelled',
    });
    assert.equal(onProgress.mock.callCount(), 1);
  });
});
