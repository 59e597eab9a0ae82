import type { PreviewPage } from './preview-page';

/** Sets up a shop in state 23 with one product: ₹50 a piece or ₹1,100 a carton of 24, plus 18% GST. */
export async function setUpWholesaleShop(app: PreviewPage, productName: string) {
  await app.pressControl('Set up my shop');
  await app.fillFields({ 'Shop name': 'Tulsi Traders', 'GSTIN (optional)': '23ABCPT1234K1ZT' });
  await app.pressControl('Next: choose a PIN');
  await app.fillFields({ 'Your name': 'Ramesh', 'PIN (4 to 6 digits)': '1234', 'Repeat the PIN': '1234' });
  await app.pressControl('Next: recovery code');
  await app.pressControl('I have written it down');
  await app.pressControl('Add first product');
  await app.pressControl('18%', 'radio');
  await app.pressControl('Also sold in a larger unit', 'switch');
  await app.fillFields({ Name: productName, 'Sale price': '50', HSN: '3401' });
  await app.fillFields({ 'pcs in 1 carton': '24', 'Price of 1 carton': '1100' });
  await app.pressControl('Save product');
  await app.getText(`${productName} saved`).waitFor();
}
