import { getBarcodeKey, idSchema, parseInput, sumBy, type Product } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import type { Cryptography } from '../cryptography.ts';
import { findRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

/** GS1 reserves the prefixes 20 to 29 for use inside one shop. */
const IN_STORE_PREFIX = '20';
const SERIAL_DIGIT_COUNT = 8;

function getCheckDigit(digits: string): number {
  const weightedSum = sumBy([...[...digits].entries()], ([index, digit]) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return (10 - (weightedSum % 10)) % 10;
}

/**
 * Two digits of the EAN-13 are the phone's number series, so offline phones cannot create the same code.
 * The serial is random: after a restore, a counter would repeat the codes of labels that are already on the shelf.
 */
function createInStoreCode(seriesLetter: string, cryptography: Cryptography): string {
  const seriesIndex = (seriesLetter || 'A').charCodeAt(0) - 'A'.charCodeAt(0);
  const serial = Array.from(cryptography.getRandomBytes(SERIAL_DIGIT_COUNT), (byte) => byte % 10).join('');
  const digits = IN_STORE_PREFIX + String(seriesIndex).padStart(2, '0') + serial;
  return digits + getCheckDigit(digits);
}

async function isCodeUsed(executor: Executor, code: string): Promise<boolean> {
  const key = getBarcodeKey(code);
  const row = await executor
    .selectFrom('products')
    .select('id')
    .where((expression) => expression.or({ barcodeKey: key, skuKey: key }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Gives an in-store EAN-13 to each of `productIds` that has no barcode. */
export function assignBarcodes(context: CommandContext, productIds: string[]): Promise<Product[]> {
  return runCommand(context, 'manageProducts', async (command) => {
    const products = await findRecords(command.executor, 'product', parseInput(z.array(idSchema), productIds));
    const productsByCode = new Map<string, Product>();
    for (const product of products.filter(({ barcode }) => barcode === null)) {
      let barcode: string;
      do barcode = createInStoreCode(command.device.seriesLetter, context.cryptography);
      while (productsByCode.has(barcode) || (await isCodeUsed(command.executor, barcode)));
      productsByCode.set(barcode, { ...product, barcode });
    }
    return productsByCode.size === 0 ? [] : command.saveRecords('product', [...productsByCode.values()]);
  });
}
