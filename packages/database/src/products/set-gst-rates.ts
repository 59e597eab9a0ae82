import { assertWithinMrp, gstRateSchema, idSchema, parseInput } from '@pos/domain';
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
    const products = await findRecords(command.executor, 'product', productIds);
    for (const product of products) {
      assertWithinMrp(product, { ...taxFields, unitPricePaise: product.salePricePaise ?? 0, conversionFactor: 1 });
    }
    await command.saveRecords(
      'product',
      products.map((product) => ({ ...product, ...taxFields })),
    );
  });
}
