import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { calculateGstr3b } from '@pos/domain';
import { buildShopProfile } from '@pos/domain/testing';
import { createGstr1Json, createGstr1Sheets, createWorkbook, readSpreadsheet } from '@pos/formats';
import {
  addDocument,
  addNote,
  addParty,
  addProduct,
  cancelAsMistake,
  openTestShop,
  repeatOnOtherPhone,
  sellItems,
} from '../../../test/index.ts';
import { loadGstReturnData, updateShopProfile } from '../../index.ts';
import { BUYER_GSTIN, JANUARY } from '../test/report-reading.ts';

const SHOP_GSTIN = buildShopProfile().gstin;

let shop, items, buyer, distantCustomer;
beforeEach(async () => {
  shop = await openTestShop();
  items = [{ product: await addProduct(shop, { name: 'Soap', hsn: '3401', gstRateBasisPoints: 1800 }) }];
  buyer = await addParty(shop, { name: '=Rao Stores', gstin: BUYER_GSTIN });
  distantCustomer = await addParty(shop, { stateCode: '27' });
});
afterEach(() => shop.database.close());

const loadData = (range = JANUARY) => loadGstReturnData(shop.database, range);
const readGstr1 = async (range?) => JSON.parse(createGstr1Json(SHOP_GSTIN, await loadData(range)));

async function sellForTotal(customer, salePricePaise) {
  const product = await addProduct(shop, { salePricePaise, gstRateBasisPoints: 1800, taxInclusive: true });
  return sellItems(shop, { items: [{ product }], customer });
}

test('an empty quarter has only the GSTIN and its last month', async () => {
  assert.deepEqual(await readGstr1({ startDate: '2026-10-01', endDate: '2026-12-31' }), {
    gstin: SHOP_GSTIN,
    fp: '122026',
  });
});

test('a B2B bill whose first line is at 0% is split between b2b and nil', async () => {
  const dal = await addProduct(shop, { gstRateBasisPoints: 0, zeroRateType: 'exempt' });
  await sellItems(shop, { items: [{ product: dal }, ...items], customer: buyer });
  const { b2b, nil } = await readGstr1();
  const itms = [{ num: 1, itm_det: { rt: 18, txval: 100, iamt: 0, camt: 9, samt: 9, csamt: 0 } }];
  assert.deepEqual(b2b, [
    {
      ctin: BUYER_GSTIN,
      inv: [{ inum: 'INV-0001', idt: '09-01-2027', val: 218, pos: '23', rchrg: 'N', inv_typ: 'R', itms }],
    },
  ]);
  assert.deepEqual(nil, { inv: [{ sply_ty: 'INTRAB2B', nil_amt: 0, expt_amt: 100, ngsup_amt: 0 }] });
});

test('a bill made before the shop registered is left out', async () => {
  await updateShopProfile(shop, buildShopProfile({ registration: 'unregistered', gstin: null }));
  await sellItems(shop, { items });
  await updateShopProfile(shop, buildShopProfile());
  assert.deepEqual(Object.keys(await readGstr1()), ['gstin', 'fp']);
});

describe('B2CL', () => {
  const listB2cTables = async () => Object.keys(await readGstr1()).filter((key) => key.startsWith('b2c'));

  test('an inter-state bill of exactly ₹1,00,000 is B2CS', async () => {
    await sellForTotal(distantCustomer, 1_00_000_00);
    assert.deepEqual(await listB2cTables(), ['b2cs']);
  });

  test('an inter-state bill of ₹1,00,001 is B2CL', async () => {
    await sellForTotal(distantCustomer, 1_00_001_00);
    assert.deepEqual(await listB2cTables(), ['b2cl']);
  });

  test('a local bill of any size is B2CS', async () => {
    await sellForTotal(await addParty(shop), 5_00_000_00);
    assert.deepEqual(await listB2cTables(), ['b2cs']);
  });
});

describe('notes', () => {
  test('a small return of a B2CL bill is in cdnur, without a sign', async () => {
    await addNote(shop, await sellForTotal(distantCustomer, 1_18_000_00), { values: [10] });
    const itms = [{ num: 1, itm_det: { rt: 18, txval: 1000, iamt: 180, csamt: 0 } }];
    assert.deepEqual((await readGstr1()).cdnur, [
      { typ: 'B2CL', ntty: 'C', nt_num: 'SR-0001', nt_dt: '09-01-2027', val: 1180, pos: '27', itms },
    ]);
  });

  test("a registered buyer's return is in cdnr of its own month", async () => {
    await addNote(shop, await addDocument(shop, 'invoice', { items, party: buyer, date: '2026-12-20' }));
    const { b2b, cdnr } = await readGstr1();
    assert.deepEqual([b2b, cdnr[0].ctin, cdnr[0].nt[0].val], [undefined, BUYER_GSTIN, 118]);
  });

  test("a return of an earlier month's small bill makes b2cs negative", async () => {
    await addNote(shop, await addDocument(shop, 'invoice', { items, party: distantCustomer, date: '2026-12-20' }));
    assert.deepEqual((await readGstr1()).b2cs, [
      { sply_ty: 'INTER', typ: 'OE', pos: '27', rt: 18, txval: -100, iamt: -18, camt: 0, samt: 0, csamt: 0 },
    ]);
  });
});

describe('HSN tables', () => {
  const listQuantities = (entries) => entries.map(({ hsn_sc, uqc, qty }) => [hsn_sc, uqc, qty]);

  test('registered and other buyers are apart', async () => {
    await sellItems(shop, { items, customer: buyer });
    await sellItems(shop, { items: [{ ...items[0], quantityMilli: 2345 }] });
    const { hsn } = await readGstr1();
    assert.deepEqual([hsn.hsn_b2b, hsn.hsn_b2c].map(listQuantities), [[['3401', 'PCS', 1]], [['3401', 'PCS', 2.35]]]);
  });

  test('a service has the unit NA and no quantity', async () => {
    await sellItems(shop, { items: [{ product: await addProduct(shop, { hsn: '996812', isService: true }) }] });
    assert.deepEqual(listQuantities((await readGstr1()).hsn.hsn_b2c), [['996812', 'NA', 0]]);
  });
});

describe('documents issued', () => {
  const listRanges = async () =>
    (await readGstr1()).doc_issue.doc_det.flatMap(({ doc_num, docs }) =>
      docs.map(({ from, to, totnum, cancel, net_issue }) => [doc_num, from, to, totnum, cancel, net_issue]),
    );

  test('a cancelled bill stays in its range', async () => {
    await cancelAsMistake(shop, await sellItems(shop, { items, customer: buyer }));
    await addNote(shop, await sellItems(shop, { items, customer: buyer }));
    assert.deepEqual(await listRanges(), [
      [1, 'INV-0001', 'INV-0002', 2, 1, 1],
      [5, 'SR-0001', 'SR-0001', 1, 0, 1],
    ]);
  });

  test('each phone has its own range', async () => {
    await repeatOnOtherPhone(shop, await sellItems(shop, { items }));
    assert.deepEqual(
      (await listRanges()).map(([, from]) => from),
      ['INV-0001', 'INV-B-0001'],
    );
  });

  test('a bill backdated into another month splits the range', async () => {
    for (const date of ['2027-01-08', '2026-12-31', '2027-01-09'])
      await addDocument(shop, 'invoice', { items, party: buyer, date });
    assert.deepEqual(
      (await listRanges()).map(([, from]) => from),
      ['INV-0001', 'INV-0003'],
    );
  });
});

describe('workbook', () => {
  let sheets;
  beforeEach(async () => {
    await sellItems(shop, { items, customer: buyer });
    sheets = await readSpreadsheet(await createWorkbook(createGstr1Sheets(await loadData())));
  });

  test("it has the offline tool's sheets, each with its headers in row 4", () => {
    assert.deepEqual(Object.fromEntries(sheets.map(({ name, rows }) => [name, rows[3][0]])), {
      'b2b,sez,de': 'GSTIN/UIN of Recipient',
      b2cl: 'Invoice Number',
      b2cs: 'Type',
      cdnr: 'GSTIN/UIN of Recipient',
      cdnur: 'UR Type',
      exemp: 'Description',
      'hsn(b2b)': 'HSN',
      'hsn(b2c)': 'HSN',
      docs: 'Nature of Document',
    });
  });

  test("a B2B row uses the tool's spellings", () => {
    assert.equal(
      sheets[0].rows[4].join('|'),
      `${BUYER_GSTIN}|=Rao Stores|INV-0001|09-Jan-2027|118|23-Madhya Pradesh|N||Regular B2B||18|100|0`,
    );
  });

  test('an HSN row names its unit in full', () => {
    assert.equal(sheets[6].rows[4].join('|'), '3401|Soap|PCS-PIECES|1|118|18|100|0|9|9|0');
  });
});

describe('GSTR-3B', () => {
  test('only a supplier with a GSTIN gives credit', async () => {
    const purchaseItems = [{ ...items[0], unitPricePaise: 50_00 }];
    for (const gstin of [BUYER_GSTIN, null])
      await addDocument(shop, 'purchase', {
        items: purchaseItems,
        party: await addParty(shop, { type: 'supplier', gstin }),
      });
    await sellItems(shop, { items });
    assert.equal(calculateGstr3b(await loadData()).payablePaise, 18_00 - 9_00);
  });

  test('inter-state sales to unregistered buyers are listed by state', async () => {
    await sellItems(shop, { items });
    await sellItems(shop, { items, customer: distantCustomer });
    const { unregisteredByState } = calculateGstr3b(await loadData());
    assert.deepEqual(
      unregisteredByState.map(({ stateCode, igstPaise }) => [stateCode, igstPaise]),
      [['27', 18_00]],
    );
  });
});
