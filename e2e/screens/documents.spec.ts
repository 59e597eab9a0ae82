import { test, type PreviewPage } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Documents');
});

async function startDocument(app: PreviewPage, typeName: string | RegExp) {
  await app.pressControl('New');
  await app.pressControl(typeName);
}

async function addItem(app: PreviewPage, name: RegExp, quantity: string) {
  await app.pressControl('Add item');
  await app.pressControl(name);
  await app.pressKeys(quantity);
  await app.pressControl(/^Add ·/);
}

async function backdateDraft(app: PreviewPage) {
  await app.pressControl('Date');
  await app.pressControl('Previous month');
  await app.pressControl('15 Dec 2026');
}

test('the list', async ({ app }) => {
  await app.captureScreen('documents/1-list');
  await app.pressControl('New');
  await app.captureScreen('documents/2-new');
  await app.pressControl('Close');
  await app.pressControl('Date');
  await app.captureScreen('documents/3-dates');
  await app.pressControl('Choose dates');
  await app.pressControl(/^2 \w+ \d{4}$/);
  await app.pressControl(/^12 \w+ \d{4}$/);
  await app.captureScreen('documents/4-custom-range');
  await app.pressControl(/^Show 2/);
  await app.fillFields({ 'Name or number': 'Sharma' });
  await app.captureScreen('documents/5-no-results');
  await app.pressControl('Show all documents');
  await app.pressControl('Status');
  await app.pressControl('Overdue');
  await app.captureScreen('documents/6-overdue');
  await app.pressControl(/INV-0005/);
  await app.captureScreen('documents/7-invoice');
  await app.pressControl('UPI QR');
  await app.captureScreen('documents/8-upi');
});

test('the editor', async ({ app }) => {
  await startDocument(app, 'Quotation');
  await app.captureScreen('editor/1-empty');
  await app.pressControl(/^Choose customer/);
  await app.pressControl(/^Sahyadri/);
  await app.pressControl('Add item');
  await app.captureScreen('editor/2-products');
  await app.pressControl(/^Besan/);
  await app.captureScreen('editor/3-last-price');
  await app.pressControl(/^Add ·/);
  await addItem(app, /^Basmati/, '20');
  await app.pressControl('Freight');
  await app.pressKeys('300');
  await app.captureScreen('editor/4-freight');
  await app.pressControl(/^Add ·/);
  await app.pressControl(/^Finalise/);
  await app.getText('Convert to invoice').waitFor();
  await app.captureScreen('editor/5-quotation');
  await app.pressControl('Convert to invoice');
  await app.pressControl('Save draft');
  await app.pressControl('Back');
  await app.captureScreen('editor/6-draft-in-list');
  await app.pressControl(/Draft$/);
  await app.pressControl('Delete draft');
  await app.captureScreen('editor/7-delete');
  await app.pressControl('Keep draft');
  await app.pressControl(/^Finalise/);
  await app.pressControl('Paid now', 'radio');
  await app.pressKeys('5000');
  await app.captureScreen('editor/8-payment');
  await app.pressControl('Close');
  await app.captureScreen('editor/9-invoice');
});

test('purchases', async ({ app }) => {
  await startDocument(app, /^Order low stock/);
  await app.pressControl(/^Finalise/);
  await app.captureScreen('purchases/1-order-without-supplier');
  await app.pressControl('Choose supplier');
  await app.pressControl(/^Malwa/);
  await app.pressControl(/^Finalise/);
  await app.pressControl('Convert to purchase');
  await app.fillFields({ 'Supplier’s bill no.': 'MW-104' });
  await app.captureScreen('purchases/2-editor');
  await app.pressControl('State, delivery and vehicle');
  await app.pressControl('Match supplier’s total');
  await app.captureScreen('purchases/3-round-off');
  await app.pressControl('Save');
  await app.captureScreen('purchases/4-more-details');
  await app.pressControl(/^Finalise/);
  await app.captureScreen('purchases/5-payment');
  await app.pressControl('Save purchase');
  await app.getText('Balance due').waitFor();
  await app.captureScreen('purchases/6-purchase');
  await app.pressControl('More actions');
  await app.pressControl(/^Correct bill/);
  await app.getText('Correct PUR-0001').waitFor();
  await app.captureScreen('purchases/7-correction');
});

test('returns and cancelling', async ({ app }) => {
  await startDocument(app, 'Return');
  await app.captureScreen('returns/1-choose-bill');
  await app.pressControl(/INV-0056/);
  await app.pressControl('Reason');
  await app.pressControl(/^Price adjustment only/);
  await app.pressControl('₹0');
  await app.pressKeys('9999');
  await app.captureScreen('returns/2-amount-too-large');
  await app.pressControl('Close');
  await app.pressControl('Reason');
  await app.pressControl(/^Goods returned/);
  await app.pressControl('Everything');
  await app.captureScreen('returns/3-lines');
  await app.pressControl(/^Save ·/);
  await app.captureScreen('returns/4-refund');
  await app.pressControl(/^Save ·/);
  await app.getText('Made by').scrollIntoViewIfNeeded();
  await app.captureScreen('returns/5-return');
  await app.pressControl('Back');
  await app.pressControl(/INV-0056/);
  await app.pressControl('More actions');
  await app.pressControl('Cancel INV-0056');
  await app.captureScreen('returns/9-bill-has-return');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.pressControl(/INV-0055/);
  await app.pressControl('More actions');
  await app.captureScreen('returns/6-menu');
  await app.pressControl('Cancel INV-0055');
  await app.fillFields({ Reason: 'Billed twice' });
  await app.captureScreen('returns/7-cancel');
  await app.pressControl('Cancel INV-0055');
  await app.getText('Cancelled').waitFor();
  await app.captureScreen('returns/8-cancelled');
});

test('numbering and filed months', async ({ app }) => {
  await startDocument(app, 'Invoice');
  await backdateDraft(app);
  await addItem(app, /^Besan/, '2');
  await app.pressControl(/^Finalise/);
  await app.pressControl('UPI', 'radio');
  await app.captureScreen('document-settings/1-walk-in-payment');
  await app.pressControl('UPI QR');
  await app.getText('Pay by UPI').waitFor();
  await app.captureScreen('document-settings/7-upi');
  await app.pressControl('Mark ₹116 received');
  await app.getText('Paid').waitFor();
  const invoiceUrl = app.page.url();

  await app.openPath('/settings/filed-months');
  await app.page.getByRole('switch').first().click();
  await app.captureScreen('document-settings/2-filed-months');
  await app.openPath(invoiceUrl);
  await app.pressControl('More actions');
  await app.pressControl(/^Correct bill/);
  await app.captureScreen('document-settings/3-month-is-filed');
  await app.openPath('/document/new');
  await addItem(app, /^Besan/, '2');
  await backdateDraft(app);
  await app.captureScreen('document-settings/6-date-is-filed');
  await app.openPath('/settings/numbering');
  await app.captureScreen('document-settings/4-numbering');
  await app.pressControl(/^Invoice/);
  await app.fillFields({ 'Next number': '5' });
  await app.pressControl('Save');
  await app.captureScreen('document-settings/5-number-used');
});
