import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { readSpreadsheet } from './index.ts';
import { createFixedParts, getSheetPath } from './xlsx-parts.ts';

const FIRST_ROW_XML = '<row r="1"><c r="A1"><v>1</v></c><c r="E1"><v>5</v></c></row>';
const FIRST_ROW = ['1', '', '', '', '5'];

function readWorkbook(rowsXml, parts = createFixedParts(['Items'])) {
  const sheetXml = `<worksheet><sheetData>${FIRST_ROW_XML}${rowsXml}</sheetData></worksheet>`;
  const entries = Object.entries({ ...parts, [getSheetPath(0)]: sheetXml });
  return readSpreadsheet(zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))));
}

for (const [title, rowXml, lastRowNumber, lastColumnLetters] of [
  ['number in the last row', '<row r="1048576"><c r="A1048576"><v>1</v></c></row>', 1_048_576, 'E'],
  ['text in the last column', '<row><c t="inlineStr" r="XFD900"><is><t>x</t></is></c></row>', 900, 'XFD'],
  ['value with a namespace prefix', '<x:row><x:c r="XFD900"><x:v>1</x:v></x:c></x:row>', 900, 'XFD'],
]) {
  test(`a stray ${title} is refused with its position`, async () => {
    await assert.rejects(readWorkbook(rowXml), {
      details: { code: 'importSheetTooLarge', lastRowNumber, lastColumnLetters },
    });
  });
}

test('a distant cell that is only formatted is ignored', async () => {
  const [{ rows }] = await readWorkbook('<row r="900"><c r="A900"><v>2</v></c><c r="XFD900" s="1"/></row>');
  assert.deepEqual(rows.at(-1), ['2', '', '', '', '']);
});

test('a chart sheet reads as an empty sheet', async () => {
  const parts = createFixedParts(['Items', 'Chart']);
  const path = 'xl/_rels/workbook.xml.rels';
  parts[path] = parts[path].replace('worksheet" Target="worksheets/sheet2', 'chartsheet" Target="chartsheets/sheet1');
  assert.deepEqual(await readWorkbook('', parts), [
    { name: 'Items', rows: [FIRST_ROW] },
    { name: 'Chart', rows: [] },
  ]);
});
