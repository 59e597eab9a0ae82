import { assertCataloguePricesWithinMrp, gstRateSchema, idSchema, parseInput } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { findRecords } from '../records/read-records.ts';

const inputSchema = z.object({
  productIds: z.array(idSchema).min(1),
  gstRateBasisPoints: gstRateSchema,
  taxInclusive: z.boolean(),
});

/** Gives several products one GST rate. */
export function setGstRates(context: CommandContext, input: z.infer<typeof inputSchema>): Promise<void> {
  return runCommand(context, 'manageProducts', async (command) => {
    const { productIds, ...taxFields } = parseInput(inputSchema, input);
    const records = await findRecords(command.executor, 'product', productIds);
    const products = records.map((product) => ({ ...product, ...taxFields }));
    // An imported price can already be above its MRP, which must not block a change that raises no price.
    const raisesPrices = !taxFields.taxInclusive && taxFields.gstRateBasisPoints > 0;
    if (raisesPrices) {
      for (const product of products) assertCataloguePricesWithinMrp(product, command.shop.registration);
    }
    await command.saveRecords('product', products);
  });
}
