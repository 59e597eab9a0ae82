import {
  adjustStock,
  completeSale,
  createCategory,
  createStaff,
  openDatabase,
  openShopDriver,
  resolveCart,
  saveParty,
  saveProduct,
  setUpShop,
  type CommandContext,
} from '@pos/database';
import {
  createIdGenerator,
  createProductLine,
  DEFAULT_PARTY_FIELDS,
  DEFAULT_PRODUCT_FIELDS,
  type Party,
  type Product,
} from '@pos/domain';
import type { Services } from '@pos/mobile/src/services';
import { SAMPLE_CATEGORIES, SAMPLE_PARTIES, SAMPLE_PROFILE } from './sample-data';

export const SAMPLE_OWNER_PIN = '1234';
export const SAMPLE_STAFF_PIN = '5678';
export const SAMPLE_RECOVERY_CODE = 'K7QM-42XD-9PLA';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
/** From ten days ago until today. */
const DAILY_SALE_COUNTS = [3, 3, 4, 5, 8, 5, 4, 6, 5, 6, 7];

/** Returns the products that have enough stock for the sample sales. */
async function addProducts(context: CommandContext): Promise<Product[]> {
  const stockedProducts: Product[] = [];
  for (const { name, products } of SAMPLE_CATEGORIES) {
    const category = await createCategory(context, { name });
    for (const fields of products) {
      const product = await saveProduct(context, {
        ...DEFAULT_PRODUCT_FIELDS,
        ...fields,
        id: context.generateId(),
        categoryId: category.id,
      });
      if (fields.openingStockMilli > fields.reorderLevelMilli) stockedProducts.push(product);
    }
  }
  return stockedProducts;
}

/** Returns the customers. */
async function addParties(context: CommandContext): Promise<Party[]> {
  const parties = await Promise.all(
    SAMPLE_PARTIES.map((fields) =>
      saveParty(context, { ...DEFAULT_PARTY_FIELDS, ...fields, id: context.generateId() }),
    ),
  );
  return parties.filter((party) => party.type === 'customer');
}

/** Returns the new staff member's command context. */
async function addStaff(context: CommandContext, name: string, role: 'manager' | 'cashier'): Promise<CommandContext> {
  const staff = await createStaff(context, {
    id: context.generateId(),
    name,
    role,
    customPermissions: [],
    pin: SAMPLE_STAFF_PIN,
  });
  return { ...context, staffId: staff.id };
}

/** Every fourth sale is on credit, and a few walk-ins get 5% off. */
async function addSale(context: CommandContext, saleIndex: number, products: Product[], customers: Party[]) {
  const customer = saleIndex % 4 === 0 ? customers[(saleIndex / 4) % customers.length] : undefined;
  const lines = products
    .filter((_, productIndex) => (productIndex + saleIndex) % 5 === 0)
    .map((product, lineIndex) => ({
      ...createProductLine(context.generateId(), product, { registration: 'regular', isWholesale: false }),
      quantityMilli: (1 + ((saleIndex + lineIndex) % 3)) * 1000,
    }));
  const billDiscount = saleIndex % 16 === 3 ? ({ type: 'percent', basisPoints: 500 } as const) : null;
  const cart = { id: context.generateId(), customerId: customer?.id ?? null, lines, billDiscount };
  const { totalPaise } = (await resolveCart(context.database.executor, cart)).totals;
  const payment = { mode: saleIndex % 3 === 0 ? 'upi' : 'cash', amountPaise: totalPaise, reference: null } as const;
  await completeSale(context, { cart, expectedTotalPaise: totalPaise, payments: customer ? [] : [payment] });
}

/** Fills an empty database through the app's own commands. */
export async function createSampleShop(services: Services): Promise<void> {
  const { cryptography, clock: realClock } = services;
  const endTimestamp = realClock.getTimestamp();
  let timestamp = endTimestamp - DAILY_SALE_COUNTS.length * DAY_MS;
  const clock = { getTimestamp: () => timestamp };
  const database = await openDatabase(await openShopDriver(services), cryptography);
  const device = { database, clock, cryptography, generateId: createIdGenerator(clock, cryptography.getRandomBytes) };

  try {
    const owner = await setUpShop(device, {
      profile: SAMPLE_PROFILE,
      ownerName: 'Ramesh Tiwari',
      pin: SAMPLE_OWNER_PIN,
      recoveryCode: SAMPLE_RECOVERY_CODE,
    });
    const context = { ...device, staffId: owner.id };
    timestamp += MINUTE_MS;
    const managerContext = await addStaff(context, 'Sunita Tiwari', 'manager');
    timestamp += MINUTE_MS;
    const cashierContext = await addStaff(context, 'Arjun Yadav', 'cashier');
    const products = await addProducts(context);
    const customers = await addParties(context);

    let saleIndex = 0;
    for (const [dayIndex, saleCount] of DAILY_SALE_COUNTS.entries()) {
      const dayTimestamp = endTimestamp - (DAILY_SALE_COUNTS.length - 1 - dayIndex) * DAY_MS;
      for (let remainingCount = saleCount; remainingCount > 0; remainingCount--) {
        timestamp = dayTimestamp - remainingCount * 3 * MINUTE_MS;
        await addSale(saleIndex % 2 === 0 ? context : cashierContext, saleIndex++, products, customers);
      }
    }
    for (const { id: productId } of products.slice(-1)) {
      await adjustStock(managerContext, { productId, stockDeltaMilli: -1000, reason: 'damage', note: 'Pack torn' });
    }
  } finally {
    await database.close();
  }
}
