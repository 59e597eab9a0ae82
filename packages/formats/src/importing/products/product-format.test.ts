import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createWorkbook, PRODUCT_IMPORT_FORMAT, readImportRows, readImportTables } from '../../index.ts';

async function parseFile(content) {
  const [table] = await readImportTables(Buffer.from(content), PRODUCT_IMPORT_FORMAT);
  const { rows, problems } = await readImportRows(table, PRODUCT_IMPORT_FORMAT);
  return { products: rows.map(({ rowNumber, fields, ...row }) => ({ ...row, ...fields })), problems };
}

async function parseProduct(cellsByHeading) {
  const { products, problems } = await parseFile(
    `${Object.keys(cellsByHeading).join('\t')}\n${Object.values(cellsByHeading).join('\t')}`,
  );
  return { ...products[0], problemCodes: problems.map((problem) => problem.code) };
}

describe('a file gives the result of a clean one with', () => {
  const CLEAN_FILE = 'Name,Price,GST\nCooker,1200,5\nSalt,26.5,0\n';
  for (const [variation, content] of Object.entries({
    semicolons: 'Name;Price;GST\nCooker;1,200.00;5\nSalt;26.5;0\n',
    'decimal commas': 'Name;Price;GST\nCooker;1.200;5\nSalt;26,5;0\n',
    'decimal commas and spaces': 'Name;Price;GST\nCooker;1 200,00;5\nSalt;26,5;0\n',
    'code fences': `\`\`\`csv\n${CLEAN_FILE}\`\`\`\n`,
    'only a closing code fence': `${CLEAN_FILE}~~~\n`,
    'sentences around code fences': `Here is your list, with GST:\n~~~\n${CLEAN_FILE}~~~\nTo add more, ask again.`,
    'Markdown table lines': '| Name | Price | GST |\n|:---|--:|---|\n| Cooker | 1200 | 5 |\n| Salt | 26.5 | 0 |\n',
    'lines of dashes': 'Name,Price,GST\n-----,-----,---\nCooker,1200,5\nSalt,26.5,0\n==========\n',
    'a control character': 'Name,Price,GST\nCooker\0,1200,5\nSalt,26.5,0\n',
    'a byte order mark and CRLF': `\uFEFF${CLEAN_FILE.replaceAll('\n', '\r\n')}`,
    'a title': `Products\nPrinted on,9 Jan\n\n${CLEAN_FILE}`,
    'blank and total rows': 'Name,Price,GST\n\nCooker,1200,5\n,,\nSalt,26.5,0\nGrand Total,1226.5,\n',
    'repeated headings': 'Name,Price,GST\nCooker,1200,5\nName,Price,GST\nSalt,26.5,0\n',
    'other headings': 'ITEM NAME*,selling_price (₹),Tax Rate %\nCooker,1200,5\nSalt,26.5,0\n',
    'spaces between digit groups': 'Name,Price,GST\nCooker,1 200,5\nSalt,26.5,0\n',
    'full-width digits': 'Name,Price,GST\nCooker,１２００,５\nSalt,２６．５,０\n',
    'formatted values': 'Name,Price,GST\nCooker,"₹1,200.00",GST@5%\nSalt,Rs. 26.50/-,0%\n',
  })) {
    test(variation, async () => assert.deepEqual(await parseFile(content), await parseFile(CLEAN_FILE)));
  }

  test('a workbook whose table is on the second sheet', async () => {
    const bytes = await createWorkbook([
      { name: 'Help', rows: [['Fill in the next sheet']] },
      {
        name: 'Items',
        rows: [
          ['Name', 'Price', 'GST'],
          ['Cooker', 1200, 0.05],
          ['Salt', 26.5, 0],
        ],
      },
    ]);
    assert.deepEqual(await parseFile(bytes), await parseFile(CLEAN_FILE));
  });
});

test('a price can name its unit', async () => {
  assert.partialDeepStrictEqual(await parseProduct({ Name: 'Sugar', Price: '₹44/kg' }), {
    salePricePaise: 44_00,
    unit: 'kilogram',
  });
});

describe('codes', () => {
  test('leading zeros survive', async () => {
    const product = await parseProduct({ Name: 'Dal', Barcode: '012345678905', HSN: '0713' });
    assert.partialDeepStrictEqual(product, { barcode: '012345678905', hsn: '0713' });
  });

  test('an HSN that lost its zero gets it back, with a note', async () => {
    assert.partialDeepStrictEqual(await parseProduct({ Name: 'Dal', HSN: '713' }), {
      hsn: '0713',
      problemCodes: ['hsnZeroRestored'],
    });
  });

  for (const barcode of ['8.9E+12', '8901060000000']) {
    test(`the barcode ${barcode} is reported and left empty`, async () => {
      assert.partialDeepStrictEqual(await parseProduct({ Name: 'Tea', Barcode: barcode }), {
        barcode: undefined,
        problemCodes: ['codeDestroyed'],
      });
    });
  }

  test('a barcode stays with the first product that has it', async () => {
    const { products } = await parseFile('Name,Barcode\nTea,012345678905\nSalt,0012345678905');
    assert.deepEqual(
      products.map((product) => product.barcode),
      ['012345678905', undefined],
    );
  });
});

describe('problems', () => {
  test('a problem has the row number that a spreadsheet shows', async () => {
    const { problems } = await parseFile('Price list\n\nName,Price\nTea,ten');
    assert.deepEqual(problems, [{ rowNumber: 4, field: 'salePrice', code: 'notANumber' }]);
  });

  test('a row that an unquoted comma has shifted is skipped', async () => {
    assert.deepEqual((await parseFile('Name,Price,Stock\nCooker,1,200,5')).products, []);
  });

  test('a price per another unit than the product’s is left out', async () => {
    assert.partialDeepStrictEqual(await parseProduct({ Name: 'Sugar', Price: '44 per kg', Unit: 'bag' }), {
      salePricePaise: undefined,
      problemCodes: ['unitMismatch'],
    });
  });

  test('two numbers in one cell are not joined', async () => {
    assert.deepEqual((await parseProduct({ Name: 'Tea', Price: '10 20' })).problemCodes, ['notANumber']);
  });

  test('a rate that GST does not have is reported', async () => {
    assert.deepEqual((await parseProduct({ Name: 'Tea', GST: '7%' })).problemCodes, ['unknownGstRate']);
  });

  test('one row above the limit is refused', async () => {
    await assert.rejects(parseFile(`Name\n${'Tea\n'.repeat(50_001)}`), { code: 'importTooManyRows' });
  });
});

describe('other apps', () => {
  test('Vyapar’s prices and stock per base unit are converted to the smaller unit', async () => {
    const product = await parseProduct({
      'Item name*': 'Wafer',
      'Sale price': '240',
      'Current stock quantity': '-2.5',
      'Base Unit (x)': 'BOX',
      'Secondary Unit (y)': 'PIECES',
      'Conversion Rate (n) (x = ny)': '24',
    });
    assert.partialDeepStrictEqual(product, {
      unit: 'piece',
      salePricePaise: 10_00,
      stockMilli: -60_000,
      bulkUnit: { unit: 'box', conversionFactor: 24, salePricePaise: 240_00 },
    });
  });

  test('a box price that makes a piece cost less than a rupee gets a note', async () => {
    const product = await parseProduct({
      Name: 'Wafer',
      Price: '10',
      Unit: 'BOX',
      'Secondary Unit': 'PCS',
      'Conversion Rate': '24',
    });
    assert.deepEqual(product.problemCodes, ['lowConvertedPrice']);
  });

  test('Vyapar’s price of 0 is no price', async () => {
    assert.equal((await parseProduct({ 'Item name*': 'Pen', 'Sale price': '0' })).salePricePaise, undefined);
  });

  test('an item code that is a GTIN is the barcode', async () => {
    assert.equal((await parseProduct({ 'Item name*': 'Pen', 'Item code': '8900000123483' })).barcode, '8900000123483');
  });

  test('myBillBook’s stock names its unit', async () => {
    assert.partialDeepStrictEqual(await parseProduct({ Name: 'Rice', 'Stock Quantity': '12.5 KGS' }), {
      unit: 'kilogram',
      stockMilli: 12_500,
    });
  });

  test('myBillBook’s batches are one product with the sum of their stock', async () => {
    const { products } = await parseFile('Name,Batch No.,Item Code,Stock Quantity\nGhee,A1,G7,4 PCS\nGhee,B2,G7,6 PCS');
    assert.deepEqual(
      products.map((product) => product.stockMilli),
      [10_000],
    );
  });

  test('a Zoho service is read with its rate and SAC', async () => {
    const product = await parseProduct({
      'Item Name': 'Repair',
      'HSN/SAC': '998716',
      Rate: 'INR 500.00',
      'Product Type': 'service',
      'Intra State Tax Rate': '18',
    });
    assert.partialDeepStrictEqual(product, {
      isService: true,
      hsn: '998716',
      salePricePaise: 500_00,
      gstRateBasisPoints: 1800,
    });
  });

  test('a Loyverse variant takes the name of its first row', async () => {
    const { products } = await parseFile('Handle,Name,Option 1 value,Price [Shop]\nkurta,Kurta,M,500\nkurta,,XL,550');
    assert.partialDeepStrictEqual(products[1], { name: 'Kurta', variant: 'XL', salePricePaise: 550_00 });
  });

  test('a price list’s Price is the MRP, and its Quantity is not stock', async () => {
    const product = await parseProduct({ Name: 'Almonds', Price: '451', DiscountedPrice: '329', Quantity: '500' });
    assert.partialDeepStrictEqual(product, {
      salePricePaise: 329_00,
      mrpPaise: 451_00,
      variant: '500',
      stockMilli: undefined,
    });
  });
});
