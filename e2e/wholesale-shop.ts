import type { PreviewPage } from './preview-page';

/** Sets up a shop in state 23 with one product: ₹50 a piece or ₹1,100 a carton of 24, plus 18% GST. */
export async function setUpWholesaleShop(app: PreviewPage, productName: string) {
  await app.press('Set up my shop');
  await app.fillFields({ 'Shop name': 'Tulsi Traders', 'GSTIN (optional)': '23ABCPT1234K1ZT' });
  await app.press('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.press('Next: recovery code');
  await app.press('I have written it down');
  await app.press('Add first product');
  await app.press('18%', 'radio');
  await app.press('Also sold in a larger unit', 'switch');
  await app.fillFields({ Name: productName, 'Sale price': '50', HSN: '3401' });
  await app.fillFields({ 'pcs in 1 carton': '24', 'Price of 1 carton': '1100' });
  await app.press('Save product');
  await app.getText(`${productName} saved`).waitFor();
}
