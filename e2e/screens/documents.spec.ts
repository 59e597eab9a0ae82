import { test, type PreviewPage } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Documents');
});

async function startDocument(app: PreviewPage, typeName: string | RegExp) {
  await app.press('New');
  await app.press(typeName);
}

async function addItem(app: PreviewPage, name: RegExp, quantity: string) {
  await app.press('Add item');
  await app.press(name);
  await app.pressKeys(quantity);
  await app.press(/^Add ·/);
}

async function openUrl(app: PreviewPage, url: string) {
  await app.page.goto(url);
  await app.unlock();
}

test('the list', async ({ app }) => {
  await app.captureScreen('documents/1-list');
  await app.press('New');
  await app.captureScreen('documents/2-new');
  await app.press('Close');
  await app.press('Date');
  await app.captureScreen('documents/3-dates');
  await app.press('Choose dates');
  await app.press(/^2 \w+ \d{4}$/);
  await app.press(/^12 \w+ \d{4}$/);
  await app.captureScreen('documents/4-custom-range');
  await app.press(/^Show 2/);
  await app.fillFields({ 'Name or number': 'Sharma' });
  await app.captureScreen('documents/5-no-results');
  await app.press('Show all documents');
  await app.press('Status');
  await app.press('Overdue');
  await app.captureScreen('documents/6-overdue');
  await app.press(/INV-0005/);
  await app.captureScreen('documents/7-invoice');
  await app.press('UPI QR');
  await app.captureScreen('documents/8-upi');
});

test('the editor', async ({ app }) => {
  await startDocument(app, 'Quotation');
  await app.captureScreen('editor/1-empty');
  await app.press(/^Choose customer/);
  await app.press(/^Sahyadri/);
  await app.press('Add item');
  await app.captureScreen('editor/2-products');
  await app.press(/^Besan/);
  await app.captureScreen('editor/3-last-price');
  await app.press(/^Add ·/);
  await addItem(app, /^Basmati/, '20');
  await app.press('Freight');
  await app.pressKeys('300');
  await app.captureScreen('editor/4-freight');
  await app.press(/^Add ·/);
  await app.press(/^Finalise/);
  await app.getText('Convert to invoice').waitFor();
  await app.captureScreen('editor/5-quotation');
  await app.press('Convert to invoice');
  await app.press('Save draft');
  await app.press('Back');
  await app.captureScreen('editor/6-draft-in-list');
  await app.press(/Draft$/);
  await app.press('Delete draft');
  await app.captureScreen('editor/7-delete');
  await app.press('Keep draft');
  await app.press(/^Finalise/);
  await app.press('Paid now', 'radio');
  await app.pressKeys('5000');
  await app.captureScreen('editor/8-payment');
  await app.press('Close');
  await app.captureScreen('editor/9-invoice');
});

test('purchases', async ({ app }) => {
  await startDocument(app, /^Order low stock/);
  await app.press(/^Finalise/);
  await app.captureScreen('purchases/1-order-without-supplier');
  await app.press('Choose supplier');
  await app.press(/^Malwa/);
  await app.press(/^Finalise/);
  await app.press('Convert to purchase');
  await app.fillFields({ 'Supplier’s bill no.': 'MW-104' });
  await app.captureScreen('purchases/2-editor');
  await app.press('State, delivery and vehicle');
  await app.press('Match supplier’s total');
  await app.captureScreen('purchases/3-round-off');
  await app.press('Save');
  await app.captureScreen('purchases/4-more-details');
  await app.press(/^Finalise/);
  await app.captureScreen('purchases/5-payment');
  await app.press('Save purchase');
  await app.getText('Balance due').waitFor();
  await app.captureScreen('purchases/6-purchase');
  await app.press('More actions');
  await app.press(/^Correct bill/);
  await app.getText('Correct PUR-0001').waitFor();
  await app.captureScreen('purchases/7-correction');
});

test('returns and cancelling', async ({ app }) => {
  await startDocument(app, 'Return');
  await app.captureScreen('returns/1-choose-bill');
  await app.press(/INV-0056/);
  await app.press('Reason');
  await app.press(/^Price adjustment only/);
  await app.press('₹0');
  await app.pressKeys('9999');
  await app.captureScreen('returns/2-amount-too-large');
  await app.press('Close');
  await app.press('Reason');
  await app.press(/^Goods returned/);
  await app.press('Everything');
  await app.captureScreen('returns/3-lines');
  await app.press(/^Save ·/);
  await app.captureScreen('returns/4-refund');
  await app.press(/^Save ·/);
  await app.getText('Made by').scrollIntoViewIfNeeded();
  await app.captureScreen('returns/5-return');
  await app.press('Back');
  await app.press(/INV-0055/);
  await app.press('More actions');
  await app.captureScreen('returns/6-menu');
  await app.press('Cancel INV-0055');
  await app.fillFields({ Reason: 'Billed twice' });
  await app.captureScreen('returns/7-cancel');
  await app.press('Cancel INV-0055');
  await app.getText('Cancelled').waitFor();
  await app.captureScreen('returns/8-cancelled');
});

test('numbering and filed months', async ({ app }) => {
  await startDocument(app, 'Invoice');
  await app.press('Date');
  await app.press('Previous month');
  await app.press(/^15 \w+ \d{4}$/);
  await addItem(app, /^Besan/, '2');
  await app.press(/^Finalise/);
  await app.captureScreen('document-settings/1-walk-in-payment');
  await app.press('Save invoice');
  await app.getText('Paid').waitFor();
  const invoiceUrl = app.page.url();

  await openUrl(app, '/settings/filed-months');
  await app.page.getByRole('switch').first().click();
  await app.captureScreen('document-settings/2-filed-months');
  await openUrl(app, invoiceUrl);
  await app.press('More actions');
  await app.press(/^Correct bill/);
  await app.captureScreen('document-settings/3-month-is-filed');
  await openUrl(app, '/settings/numbering');
  await app.captureScreen('document-settings/4-numbering');
  await app.press(/^Invoice/);
  await app.fillFields({ 'Next number': '5' });
  await app.press('Save');
  await app.captureScreen('document-settings/5-number-used');
});
