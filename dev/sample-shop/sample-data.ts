import type { SavePartyInput, SaveProductInput } from '@pos/database';
import type { Unit } from '@pos/domain';

type ProductRow = [
  name: string,
  size: number | 'loose',
  unit: Unit,
  rupees: number,
  gstPercent: number,
  hsn: string,
  stock: number,
];

/** All names are fictional, and the rates and HSN codes are illustrative. */
const PRODUCT_ROWS: Record<string, ProductRow[]> = {
  Staples: [
    ['Chakki Atta', 5, 'kilogram', 265, 5, '1101', 120],
    ['Toor Dal', 'loose', 'kilogram', 160, 0, '0713', 110],
    ['Basmati Rice', 5, 'kilogram', 575, 5, '1006', 90],
    ['चीनी', 'loose', 'kilogram', 46, 5, '1701', 150],
    ['Iodised Salt', 1, 'kilogram', 26, 0, '2501', 0],
    ['Besan', 500, 'gram', 58, 5, '1106', 96],
  ],
  'Oil & ghee': [
    ['Sunflower Oil', 1, 'litre', 148, 5, '1512', 130],
    ['Desi Ghee', 500, 'millilitre', 335, 5, '0405', 2],
    ['Mustard Oil', 1, 'litre', 172, 5, '1514', 88],
  ],
  Dairy: [
    ['Toned Milk', 500, 'millilitre', 29, 0, '0401', 140],
    ['Paneer', 200, 'gram', 90, 0, '0406', 80],
  ],
  Snacks: [
    ['Assam Tea', 250, 'gram', 135, 5, '0902', 3],
    ['Marie Biscuit', 200, 'gram', 30, 5, '1905', 160],
    ['Ratlami Sev', 400, 'gram', 110, 5, '2106', 84],
  ],
  Household: [
    ['Washing Powder', 1, 'kilogram', 118, 18, '3402', 100],
    ['Agarbatti', 40, 'piece', 45, 5, '3307', 92],
    ['Dishwash Bar', 3, 'piece', 54, 18, '3405', 86],
  ],
};

function createProductFields([name, size, unit, rupees, gstPercent, hsn, stock]: ProductRow) {
  return {
    ...(size === 'loose'
      ? { isLoose: true, unit }
      : { packSize: { quantityMilli: size * 1000, unit }, mrpPaise: Math.ceil(rupees * 1.08) * 100 }),
    name,
    hsn,
    salePricePaise: rupees * 100,
    purchasePricePaise: Math.round((rupees * 88) / (100 + gstPercent)) * 100,
    gstRateBasisPoints: gstPercent * 100,
    taxInclusive: true,
    reorderLevelMilli: 5000,
    openingStockMilli: stock * 1000,
    barcode: name === 'Sunflower Oil' ? SAMPLE_BARCODE : null,
  } satisfies Partial<SaveProductInput>;
}

export const SAMPLE_BARCODE = '8900000123483';

export const SAMPLE_CATEGORIES = Object.entries(PRODUCT_ROWS).map(([name, rows]) => ({
  name,
  products: rows.map(createProductFields),
}));

export const SAMPLE_PARTIES = [
  {
    type: 'customer',
    name: 'Imran Qureshi',
    phone: '9000000001',
    creditLimitPaise: 3500_00,
    openingBalancePaise: 2950_00,
  },
  { type: 'customer', name: 'Meena Joshi', phone: '9000000002' },
  { type: 'customer', name: 'Harpreet Gill' },
  {
    type: 'customer',
    name: 'Rasoi Ghar Tiffins',
    phone: '9000000003',
    gstin: '23AAXFR5678M1Z5',
    address: '22 Neem Chowk, Indore 452001',
    creditLimitPaise: 15_000_00,
  },
  { type: 'customer', name: 'Sahyadri Caterers', phone: '9000000004', stateCode: '27' },
  { type: 'supplier', name: 'Malwa Wholesale', phone: '9000000005', openingBalancePaise: 12_400_00 },
] satisfies Partial<SavePartyInput>[];

export const SAMPLE_PROFILE = {
  name: 'Tulsi Kirana Store',
  address: '14 Sarafa Lane, Indore 452002',
  phone: null,
  stateCode: '23',
  registration: 'regular',
  gstin: '23ABCPT1234K1ZT',
  upiId: 'tulsikirana@examplebank',
} as const;
