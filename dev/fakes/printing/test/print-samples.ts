/** Documents that stretch the layouts. */
import { addToDate } from '@pos/domain';
import { buildDocument, buildLine, buildParty, buildProduct, buildShopProfile } from '@pos/domain/testing';
import { createProductLabel } from '@pos/formats';

export const SHOP = buildShopProfile({
  name: 'Tulsi & Sons #1',
  phone: '9000000009',
  bankDetails: 'Example Bank, Indore\nA/c 000011112222\nIFSC EXMP0000001',
  terms: 'Sealed packs can be returned within 7 days with this invoice.',
});

const PARTY = buildParty({
  name: 'Rasoi Ghar Tiffins',
  address: '22 Neem Chowk, Indore 452001',
  gstin: '23AAXFR5678M1Z5',
});

const LINES = [
  ['Chakki Atta', '1101', 10, 'bag', 245, 500, 0],
  ['Basmati Rice', '1006', 4, 'bag', 520, 500, 500],
  ['Sunflower Oil', '1512', 15, 'piece', 136, 500, 0],
  ['Toor Dal', '0713', 12, 'kilogram', 152, 0, 0],
  ['Washing Powder', '3402', 6, 'piece', 96, 1800, 0],
].map(([name, hsn, quantity, unit, rupees, gstRateBasisPoints, discountBasisPoints]) =>
  buildLine({
    name,
    hsn,
    unit,
    packSize: unit === 'bag' ? { quantityMilli: 5000, unit: 'kilogram' } : null,
    quantityMilli: quantity * 1000,
    unitPricePaise: rupees * 100,
    gstRateBasisPoints,
    discountBasisPoints,
  }),
);

/** An unpaid invoice of ₹9,293 unless `overrides` change it. */
export function buildSampleDocument(overrides = {}) {
  const dueDate = overrides.type ? null : '2027-01-16';
  return buildDocument({
    shop: SHOP,
    party: PARTY,
    lines: LINES,
    dueDate,
    previousBalancePaise: 2180_00,
    ...overrides,
  });
}

export const LONG_INVOICE = buildSampleDocument({ lines: Array(24).fill(LINES).flat() });

const INCLUSIVE_TAX = { gstRateBasisPoints: 1800, taxInclusive: true, hsn: '84378010' };
export const CRORE_INVOICE = buildSampleDocument({
  shop: { ...SHOP, name: 'Shri Mahalakshmi Venkateshwara Wholesale Traders & Sons' },
  party: { ...PARTY, name: 'श्री लक्ष्मीनारायण त्रिपाठी एंड संस किराना व्यापारी संघ' },
  lines: [
    buildLine({
      ...INCLUSIVE_TAX,
      name: 'Fully Automatic Stainless Steel Flour Mill with Cyclone Separator',
      unitPricePaise: 99_00_000_00,
    }),
    buildLine({
      ...INCLUSIVE_TAX,
      name: 'शुद्ध देसी घी का विशेष त्योहारी उपहार डिब्बा (₹ में छूट)',
      unitPricePaise: 1000_00,
      quantityMilli: 100_000,
    }),
  ],
});

export function withoutPayments(document) {
  const outstandingPaise = ['invoice', 'purchase'].includes(document.type) ? document.totals.totalPaise : 0;
  return { document, isCancelled: false, outstandingPaise, payments: [] };
}

export const STATEMENT = {
  party: { ...PARTY, balancePaise: 3200_00 },
  range: { startDate: '2026-12-01', endDate: '2027-01-09' },
  openingBalancePaise: 1200_00,
  closingBalancePaise: 3200_00,
  entries: [0, 1, 2, 3].flatMap((index) => {
    const entry = {
      date: addToDate('2026-12-05', { weeks: index }),
      documentNumber: `INV-010${index}`,
      reference: null,
    };
    return [
      { ...entry, kind: 'invoice', mode: null, amountPaise: 4500_00, balancePaise: 5700_00 + index * 500_00 },
      { ...entry, kind: 'payment', mode: 'upi', amountPaise: -4000_00, balancePaise: 1700_00 + index * 500_00 },
    ];
  }),
};

export const LABEL_REQUESTS = [
  { name: 'Sunflower Oil 1 L', barcode: '8900000123483', salePricePaise: 148_00, mrpPaise: 160_00 },
  { name: 'चीनी', barcode: '2000123456782', salePricePaise: 46_00, isLoose: true, unit: 'kilogram' },
  {
    name: 'Stainless Steel Pressure Cooker with Outer Lid',
    barcode: 'PC-5L/a&b',
    salePricePaise: 12_499_50,
    mrpPaise: 12_999_00,
  },
  { name: 'Matchbox', barcode: '96385074', salePricePaise: null },
  { name: 'Wrong check digit', barcode: '8900000123480' },
].map((fields) => ({ label: createProductLabel(buildProduct(fields), 'regular', 'en'), copyCount: 1 }));

const RETURN_FIELDS = {
  citedDocument: { number: 'INV-0042', date: '2026-12-26' },
  returnReason: 'returned',
  lines: LINES.slice(0, 2),
};
const UNTAXED_LINES = LINES.map((line) => ({ ...line, gstRateBasisPoints: 0 }));

export const OTHER_DOCUMENTS = {
  quotation: buildSampleDocument({
    type: 'quotation',
    number: 'QT-0001',
    isIntraState: false,
    placeOfSupplyStateCode: '27',
  }),
  return: buildSampleDocument({ ...RETURN_FIELDS, type: 'return', number: 'RET-0001' }),
  creditNote: buildSampleDocument({
    ...RETURN_FIELDS,
    type: 'creditNote',
    number: 'CN-0001',
    returnReason: 'priceAdjustment',
    lines: [{ ...LINES[0], quantityMilli: 0, amountPaise: 105_00 }],
    payments: [{ kind: 'refund', mode: 'cash', amountPaise: 105_00 }],
  }),
  purchaseOrder: buildSampleDocument({ type: 'purchaseOrder', number: 'PO-0001', notes: 'Deliver before noon.' }),
  purchase: buildSampleDocument({
    type: 'purchase',
    number: 'PUR-0001',
    supplierBill: { number: 'MW/2231', date: '2027-01-08' },
  }),
  purchaseReturn: buildSampleDocument({ ...RETURN_FIELDS, type: 'purchaseReturn', number: 'DN-0001' }),
  composition: buildSampleDocument({
    shop: { ...SHOP, registration: 'composition' },
    lines: UNTAXED_LINES,
    deliveryAddress: 'Godown 4, Dewas',
    vehicleNumber: 'MP09AB1234',
  }),
  unregistered: buildSampleDocument({
    shop: { ...SHOP, registration: 'unregistered', gstin: null },
    party: null,
    lines: UNTAXED_LINES,
  }),
};
