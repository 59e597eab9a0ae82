import {
  calculateDraftTotals,
  createProductLine,
  DEFAULT_PARTY_FIELDS,
  DEFAULT_PRODUCT_FIELDS,
  getPlaceOfSupply,
  type BillDiscount,
  type DraftLine,
  type Party,
  type Product,
} from '@pos/domain';
import {
  completeSale,
  findShop,
  saveParty,
  saveProduct,
  type CommandContext,
  type CompleteSaleInput,
  type SavePartyInput,
  type SaveProductInput,
} from '../src/index.ts';

/** Adds Assam Tea at ₹100, without GST or stock tracking unless `overrides` has them. */
export function addProduct(context: CommandContext, overrides: Partial<SaveProductInput> = {}) {
  return saveProduct(context, {
    ...DEFAULT_PRODUCT_FIELDS,
    id: context.generateId(),
    name: 'Assam Tea',
    salePricePaise: 100_00,
    openingStockMilli: null,
    ...overrides,
  });
}

export function addParty(context: CommandContext, overrides: Partial<SavePartyInput> = {}) {
  return saveParty(context, {
    ...DEFAULT_PARTY_FIELDS,
    id: context.generateId(),
    type: 'customer',
    name: 'Meena Joshi',
    ...overrides,
  });
}

export interface SaleOptions extends Partial<Omit<CompleteSaleInput, 'cart'>> {
  items: ({ product: Product } & Partial<DraftLine>)[];
  customer?: Party;
  billDiscount?: BillDiscount;
}

/** Returns the input of a sale that is paid exactly in cash, unless `payments` is given. */
export async function buildSaleInput(
  context: CommandContext,
  { items, customer, billDiscount, ...overrides }: SaleOptions,
): Promise<CompleteSaleInput> {
  const shop = await findShop(context.database.executor);
  const pricing = { registration: shop.registration, isWholesale: customer?.isWholesale ?? false };
  const cart = {
    id: context.generateId(),
    customerId: customer?.id ?? null,
    billDiscount: billDiscount ?? null,
    lines: items.map(({ product, ...line }) => ({
      ...createProductLine(context.generateId(), product, pricing),
      ...line,
    })),
  };
  const isIntraState = getPlaceOfSupply(shop.stateCode, customer ?? null) === shop.stateCode;
  const { totalPaise } = calculateDraftTotals(cart, isIntraState);
  const payments = totalPaise > 0 ? [{ mode: 'cash' as const, amountPaise: totalPaise, reference: null }] : [];
  return { cart, expectedTotalPaise: totalPaise, payments, ...overrides };
}

export async function sellItems(context: CommandContext, options: SaleOptions) {
  return completeSale(context, await buildSaleInput(context, options));
}

/** Stores a copy of `document` in series B, as replication would after a second phone did the same offline. */
export function repeatOnOtherPhone(context: CommandContext, document) {
  const id = context.generateId();
  const settlementId = document.citedDocument?.id ?? id;
  const payments = document.payments.map((payment) => ({ ...payment, id: context.generateId(), settlementId }));
  const copy = {
    ...document,
    id,
    settlementId,
    payments,
    seriesLetter: 'B',
    number: document.number.replace('-', '-B-'),
  };
  return context.database.runTransaction(
    async (transaction) => (await transaction.insertRecords('document', [copy]))[0],
  );
}
