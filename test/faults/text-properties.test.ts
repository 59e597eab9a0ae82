/** Whatever a user types or imports, the parsers and encoders keep it as text or refuse it with a typed error. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listProducts } from '@pos/database';
import { addProduct, openTestShop } from '@pos/database/testing';
import {
  calculateGstinCheckCharacter,
  createUpiLink,
  DomainError,
  isValidGstin,
  nameSchema,
  normalizePhone,
} from '@pos/domain';
import {
  createWhatsAppLink,
  createWorkbook,
  formatCsvRows,
  markup,
  PARTY_IMPORT_FORMAT,
  PRODUCT_IMPORT_FORMAT,
  readImportRows,
  readImportTables,
  readSpreadsheet,
} from '@pos/formats';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 1), numRuns: 300 });

const AWKWARD_TEXTS = [...`"',;|=+-@&#?%<>*()\\ .0`, '₹', 'आटा', '😀', '\uD83D', 'E+12', '_x0041_', 'AND', '1,200'];
const anyText = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'grapheme', maxLength: 3 })), { maxLength: 8 })
  .map((parts) => parts.join(''));
const savedName = anyText.map((text) => nameSchema.safeParse(text).data).filter(Boolean);
const nameRows = fc
  .array(fc.tuple(savedName, savedName), { maxLength: 5 })
  .map((rows) => [['Name', 'Category'], ...rows]);
const encodeText = (text) => new TextEncoder().encode(text);

async function assertReadOrRefused(bytes, format) {
  try {
    await readImportRows((await readImportTables(bytes, format))[0], format);
  } catch (error) {
    assert.ok(error instanceof DomainError, error);
  }
}

test('names come back unchanged from an exported CSV file', () =>
  fc.assert(
    fc.asyncProperty(nameRows, async (rows) => {
      const [sheet] = await readSpreadsheet(encodeText(formatCsvRows(rows)));
      assert.deepEqual(sheet.rows.slice(0, rows.length), rows);
    }),
  ));

test('names come back unchanged from an exported workbook', () =>
  fc.assert(
    fc.asyncProperty(nameRows, async (rows) => {
      const [sheet] = await readSpreadsheet(await createWorkbook([{ name: 'Products', rows }]));
      assert.deepEqual(sheet.rows, rows);
    }),
  ));

test('the importer reads any bytes, or refuses them with a typed error', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'PK\x03\x04', 'Name,Price\n'), fc.uint8Array(), (prefix, bytes) =>
      assertReadOrRefused(Buffer.concat([encodeText(prefix), bytes]), PRODUCT_IMPORT_FORMAT),
    ),
  ));

for (const [name, format] of Object.entries({ product: PRODUCT_IMPORT_FORMAT, party: PARTY_IMPORT_FORMAT })) {
  test(`the ${name} importer takes any text in any column`, () => {
    const headings = Object.values(format.headingsByField).map((synonyms) => synonyms.split(',')[0]);
    return fc.assert(
      fc.asyncProperty(fc.tuple(...headings.map(() => anyText)), (cells) =>
        assertReadOrRefused(encodeText(formatCsvRows([headings, cells])), format),
      ),
    );
  });
}

test('a UPI link carries any shop name beside its amount', () =>
  fc.assert(
    fc.property(savedName, (payeeName) => {
      const { searchParams } = new URL(
        createUpiLink({ upiId: 'shop@bank', payeeName, amountPaise: 236_00, note: 'INV-0042' }),
      );
      assert.deepEqual(Object.fromEntries(searchParams), {
        pa: 'shop@bank',
        pn: payeeName,
        am: '236.00',
        cu: 'INR',
        tn: 'INV-0042',
      });
    }),
  ));

test('a WhatsApp link carries any name', () =>
  fc.assert(
    fc.property(savedName, (text) => {
      const { searchParams } = new URL(createWhatsAppLink('9876543210', text));
      assert.deepEqual(Object.fromEntries(searchParams), { phone: '919876543210', text });
    }),
  ));

test('text in HTML cannot open a tag or end an attribute', () =>
  fc.assert(fc.property(anyText, (text) => assert.doesNotMatch(markup`${text}`.html, /[<>"']/))));

test('a phone number is the same with any prefix and separator', () =>
  fc.assert(
    fc.property(
      fc.stringMatching(/^[6-9]\d{9}$/),
      fc.constantFrom('', '0', '91', '+91', '0091'),
      fc.constantFrom('', ' ', '-'),
      (digits, prefix, separator) =>
        assert.equal(normalizePhone([prefix, digits.slice(0, 5), digits.slice(5)].join(separator)), digits),
    ),
  ));

test('a GSTIN with one mistyped character is invalid', () =>
  fc.assert(
    fc.property(
      fc.stringMatching(/^23[A-Z]{5}\d{4}[A-Z]1Z$/),
      fc.nat(14),
      fc.stringMatching(/^[0-9A-Z]$/),
      (body, index, character) => {
        const gstin = body + calculateGstinCheckCharacter(body);
        const typedGstin = [...gstin].with(index, character).join('');
        assert.equal(isValidGstin(typedGstin), typedGstin === gstin);
      },
    ),
  ));

test('a product with any name is found by that name', async (context) => {
  const shop = await openTestShop();
  context.after(() => shop.database.close());
  await fc.assert(
    fc.asyncProperty(savedName, async (name) => {
      const { id } = await addProduct(shop, { name });
      const { items } = await listProducts(shop.executor, { searchText: name });
      assert.ok(items.some((product) => product.id === id));
    }),
  );
});
