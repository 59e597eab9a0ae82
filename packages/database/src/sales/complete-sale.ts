import {
  addToDate,
  amountSchema,
  businessDateSchema,
  cartSchema,
  codeSchema,
  DEFAULT_CREDIT_DAY_COUNT,
  DomainError,
  getCreditLimitExcess,
  getPlaceOfSupply,
  parseInput,
  paymentModeSchema,
  positiveAmountSchema,
  sumBy,
  type BusinessDocument,
  type PaymentEntry,
} from '@pos/domain';
import { z } from 'zod';
import { deleteCart } from '../carts/write-carts.ts';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { appendDocument, type DocumentFields } from '../documents/append-document.ts';
import { getParty } from '../parties/get-parties.ts';
import { findRecord } from '../records/read-records.ts';
import { priceSale } from './price-sale.ts';

const checkoutPaymentSchema = z.object({
  mode: paymentModeSchema,
  amountPaise: positiveAmountSchema,
  reference: codeSchema.nullable(),
});
export type CheckoutPayment = z.infer<typeof checkoutPaymentSchema>;

const inputSchema = z.compile(
  z
    .object({
      cart: cartSchema,
      /** The total that the customer was shown. */
      expectedTotalPaise: amountSchema,
      /** The money kept. A sum below the total leaves credit; a sum above it pays old dues. */
      payments: z.array(checkoutPaymentSchema),
      cashTenderedPaise: amountSchema.nullable().default(null),
      /** Applies to credit, which is due in seven days by default. */
      dueDate: businessDateSchema.nullable().default(null),
    })
    .refine(
      ({ payments, cashTenderedPaise }) =>
        cashTenderedPaise === null ||
        cashTenderedPaise >= sumBy(payments, ({ mode, amountPaise }) => (mode === 'cash' ? amountPaise : 0)),
      'cashTenderedPaise is below the sum of the cash payments',
    ),
);
export type CompleteSaleInput = z.input<typeof inputSchema>;

/** Cites the invoice up to its total. The remainder cites nothing, and so settles the customer's oldest dues. */
function createPaymentEntries(
  payments: CheckoutPayment[],
  invoice: { id: string; totalPaise: number },
  generateId: () => string,
) {
  const entries: PaymentEntry[] = [];
  let unpaidPaise = invoice.totalPaise;
  for (const payment of payments) {
    const invoicePaise = Math.min(payment.amountPaise, unpaidPaise);
    unpaidPaise -= invoicePaise;
    if (invoicePaise > 0) {
      entries.push({
        ...payment,
        id: generateId(),
        kind: 'payment',
        amountPaise: invoicePaise,
        settlementId: invoice.id,
      });
    }
    if (payment.amountPaise > invoicePaise) {
      const id = generateId();
      entries.push({
        ...payment,
        id,
        kind: 'payment',
        amountPaise: payment.amountPaise - invoicePaise,
        settlementId: id,
      });
    }
  }
  return entries;
}

/** Applies every check of a sale, and returns its invoice without writing anything. */
async function prepareInvoice(command: Command, input: z.output<typeof inputSchema>): Promise<DocumentFields> {
  const { executor, shop, today } = command;
  const { cart, expectedTotalPaise, payments, cashTenderedPaise, dueDate } = input;
  const customer = cart.customerId === null ? null : await getParty(executor, cart.customerId, 'customer');
  const sale = await priceSale(command, {
    ...cart,
    customer,
    placeOfSupplyStateCode: getPlaceOfSupply(shop.stateCode, customer),
  });
  const { totalPaise } = sale.totals;
  if (totalPaise !== expectedTotalPaise) throw new DomainError({ code: 'totalChanged', totalPaise });

  const paidPaise = sumBy(payments, (payment) => payment.amountPaise);
  const maxPaise = totalPaise + Math.max(0, customer?.balancePaise ?? 0);
  if (paidPaise > maxPaise) throw new DomainError({ code: 'paymentExceedsDues', maxPaise });

  const creditPaise = totalPaise - paidPaise;
  if (creditPaise > 0 && !customer) throw new DomainError({ code: 'customerRequired' });
  if (customer && getCreditLimitExcess(customer, creditPaise) > 0) command.assertPermission('exceedCreditLimit');

  return {
    ...sale,
    id: cart.id,
    settlementId: cart.id,
    type: 'invoice',
    date: today,
    dueDate: creditPaise > 0 ? (dueDate ?? addToDate(today, { days: DEFAULT_CREDIT_DAY_COUNT })) : null,
    party: customer,
    previousBalancePaise: customer?.balancePaise ?? null,
    payments: createPaymentEntries(payments, { id: cart.id, totalPaise }, command.generateId),
    cashTenderedPaise,
  };
}

/** Throws whatever `completeSale` would refuse, so that it is known before the customer pays. */
export function checkSale(context: CommandContext, input: CompleteSaleInput): Promise<void> {
  return runCommand(context, 'sell', async (command) => {
    command.assertLicense();
    await prepareInvoice(command, parseInput(inputSchema, input));
  });
}

/** Saves the cart as an invoice and deletes it. A second call with the same cart id returns the first invoice. */
export function completeSale(context: CommandContext, input: CompleteSaleInput): Promise<BusinessDocument> {
  return runCommand(context, 'sell', async (command) => {
    const sale = parseInput(inputSchema, input);
    const savedInvoice = await findRecord(command.executor, 'document', sale.cart.id);
    if (savedInvoice) return savedInvoice;

    await deleteCart(command.executor, sale.cart.id);
    return appendDocument(command, await prepareInvoice(command, sale));
  });
}
