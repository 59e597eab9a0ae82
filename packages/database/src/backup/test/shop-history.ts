import { getImagePath } from '@pos/domain';
import { addParty, addProduct, sellItems } from '../../../test/index.ts';

/** Adds a product with a photo, and sells it on credit to a new customer. Returns the invoice. */
export async function addSaleWithPhoto(shop, name = 'Assam Tea') {
  const image = { id: shop.generateId(), width: 1, height: 1 };
  await shop.fileStore.writeBytes(getImagePath(image.id), shop.cryptography.getRandomBytes(64));
  const product = await addProduct(shop, {
    name,
    images: [image],
    gstRateBasisPoints: 1800,
    openingStockMilli: 10_000,
  });
  return sellItems(shop, { items: [{ product }], customer: await addParty(shop), payments: [] });
}
