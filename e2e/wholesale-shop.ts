import { setUpShop } from './preview-actions';
import type { PreviewPage } from './preview-page';

/** Sets up a shop in state 23 with one product: ₹50 a piece or ₹1,100 a carton of 24, plus 18% GST. */
export async function setUpWholesaleShop(app: PreviewPage, productName: string) {
  await setUpShop(app, 'Tulsi Traders');
  await app.pressControl('Add first product');
  await app.pressControl('18%', 'radio');
  await app.pressControl('Also sold in a larger unit', 'switch');
  await app.fillFields({ Name: productName, 'Sale price': '50', HSN: '3401' });
  await app.fillFields({ 'pcs in 1 carton': '24', 'Price of 1 carton': '1100' });
  await app.pressControl('Save product');
  await app.getText(`${productName} saved`).waitFor();
}
