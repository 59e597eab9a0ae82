import {
  createProductLine,
  DEFAULT_PARTY_FIELDS,
  DEFAULT_PRODUCT_FIELDS,
  calculateDraftTotals,
  type BusinessDocument,
  type DraftLine,
  type PartyWithBalance,
  type ShopProfile,
  type StockedProduct,
} from '../src/index.ts';

/** 9 January 2027, 6:42 pm in India. */
export const TEST_TIMESTAMP = Date.parse('2027-01-09T18:42:00+05:30');

const MUTABLE_FIELDS = {
  formatVersion: 1,
  createdAt: TEST_TIMESTAMP,
  updatedAt: TEST_TIMESTAMP,
  archived: false,
} as const;

export function buildShopProfile(overrides: Partial<ShopProfile> = {}): ShopProfile {
  return {
    name: 'Tulsi Kirana Store',
    address: '14 Sarafa Lane, Indore 452002',
    phone: null,
    stateCode: '23',
    registration: 'regular',
    gstin: '23ABCPT1234K1ZT',
    upiId: 'tulsikirana@examplebank',
    logo: null,
    bankDetails: '',
    terms: '',
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<StockedProduct> = {}): StockedProduct {
  return {
    ...DEFAULT_PRODUCT_FIELDS,
    ...MUTABLE_FIELDS,
    id: 'product-1',
    name: 'Assam Tea',
    salePricePaise: 100_00,
    stockMilli: null,
    unitCostPaise: null,
    ...overrides,
  };
}

export function buildParty(overrides: Partial<PartyWithBalance> = {}): PartyWithBalance {
  return {
    ...DEFAULT_PARTY_FIELDS,
    ...MUTABLE_FIELDS,
    id: 'party-1',
    type: 'customer',
    name: 'Meena Joshi',
    balancePaise: 0,
    ...overrides,
  };
}

/** One piece of Assam Tea at ₹100 and 0% GST. */
export function buildLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return {
    ...createProductLine('line-1', buildProduct(), { registration: 'regular', isWholesale: false }),
    ...overrides,
  };
}

/** An unpaid walk-in invoice, with totals calculated from `lines`. */
export function buildDocument(
  overrides: Partial<Omit<BusinessDocument, 'lines'>> & { lines?: DraftLine[] } = {},
): BusinessDocument {
  const { lines: draftLines = [buildLine()], billDiscount = null, isIntraState = true } = overrides;
  const { lines, ...totals } = calculateDraftTotals({ lines: draftLines, billDiscount }, isIntraState);
  return {
    id: 'document-1',
    formatVersion: 1,
    createdAt: TEST_TIMESTAMP,
    deviceId: 'device-1',
    staffId: 'staff-1',
    approvals: [],
    type: 'invoice',
    number: 'INV-0001',
    seriesLetter: '',
    sequenceNumber: 1,
    date: '2027-01-09',
    dueDate: null,
    shop: buildShopProfile(),
    party: null,
    placeOfSupplyStateCode: '23',
    isIntraState,
    billDiscount,
    totals,
    payments: [],
    carriedPaymentPaise: 0,
    cashTenderedPaise: null,
    previousBalancePaise: null,
    settlementId: 'document-1',
    citedDocument: null,
    returnReason: null,
    sourceDocumentId: null,
    replacesDocumentId: null,
    supplierBill: null,
    deliveryAddress: '',
    vehicleNumber: null,
    notes: '',
    ...overrides,
    lines: lines.map((line) => ({ ...line, stockDeltaMilli: 0, costPaise: null, citedLineId: null })),
  };
}
