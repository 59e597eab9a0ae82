import { test } from '../preview-page';

test.beforeEach(async ({ app }) => {
  await app.openSampleShop();
  await app.openTab('Parties');
});

test('the ledger', async ({ app }) => {
  await app.getText('Imran Qureshi').waitFor();
  await app.captureScreen('ledger/1-customers');
  await app.pressControl(/^Imran Qureshi/);
  await app.pressControl(/late$/);
  await app.captureScreen('ledger/2-overdue-bills');
  await app.pressControl('Close');
  await app.pressControl(/^Collect/);
  await app.pressKeys('1000');
  await app.pressControl('UPI', 'radio');
  await app.captureScreen('ledger/3-collect');
  await app.pressControl('Date and note');
  await app.fillFields({ 'Reference or cheque number': '4021 7788' });
  await app.captureScreen('ledger/4-date-and-note');
  await app.pressControl('Save ₹1,000 received');
  await app.captureScreen('ledger/5-ledger');
  await app.pressControl(/^UPI received/);
  await app.captureScreen('ledger/6-payment');
  await app.pressControl('Cancel this entry');
  await app.captureScreen('ledger/7-cancel-payment');
  await app.pressControl('Keep it');
  await app.pressControl('Close');
  await app.pressControl('You gave');
  await app.pressKeys('250');
  await app.captureScreen('ledger/8-you-gave');
});

test('suppliers, the editor and archiving', async ({ app }) => {
  await app.openTab('Suppliers');
  await app.pressControl(/^Malwa/);
  await app.pressControl('More actions');
  await app.captureScreen('parties/1-supplier-menu');
  await app.pressControl('Archive');
  await app.getText('Keep in list').waitFor();
  await app.pressControl('Archive');
  await app.captureScreen('parties/2-archive-refused');
  await app.pressControl('Keep in list');
  await app.pressControl('Back');
  await app.openTab('Customers');
  await app.pressControl('Add');
  await app.fillFields({ Name: 'Kavita Rathore', 'GSTIN (optional)': '23ABCPT' });
  await app.pressControl('Save');
  await app.captureScreen('parties/3-editor');
  await app.fillFields({ 'GSTIN (optional)': '' });
  await app.pressControl('Save');
  await app.fillFields({ 'Name or phone': 'Kavita' });
  await app.pressControl(/^Kavita/);
  await app.captureScreen('parties/4-empty-ledger');
  await app.openPath('/collect');
  await app.getText('Imran Qureshi').waitFor();
  await app.captureScreen('parties/5-collect');
});

test('the last payment, and sorting', async ({ app }) => {
  await app.pressControl(/^Sahyadri/);
  await app.pressControl(/^Collect/);
  await app.pressKeys('100');
  await app.pressControl('Save ₹100 received');
  await app.pressControl('Back');
  await app.getText('Last paid today').waitFor();
  await app.pressControl('Sort by');
  await app.captureScreen('parties/6-sort');
  await app.pressControl('Highest balance first');
  await app.getText('Imran Qureshi').waitFor();
  await app.captureScreen('parties/7-by-balance');
});

test('a long name and crores on a small dark screen in Hindi', async ({ app, page }) => {
  await app.pressControl('Add');
  await app.fillFields({
    Name: 'Shree Mahakaleshwar Provision and General Stores Private Limited',
    'Phone (optional)': '9000000009',
    'Opening balance': '12,34,56,789.50',
    'Credit limit (optional)': '10,00,00,000',
  });
  await app.pressControl('Save');
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await app.openTab('खाते');
  await app.captureScreen('ledger-small/1-customers');
  await app.fillFields({ 'नाम या फ़ोन': 'Shree' });
  await app.pressControl(/^Shree/);
  await app.captureScreen('ledger-small/2-ledger');
  await app.pressControl(/ लें$/);
  await app.captureScreen('ledger-small/3-collect');
  await app.pressControl('बंद करें');
  await app.pressControl('और विकल्प');
  await app.pressControl('नया बिल');
  await app.pressControl('सामान जोड़ें');
  await app.pressControl('अन्य सामान');
  await app.pressKeys('10000000');
  await app.pressControl(/^जोड़ें ·/);
  await app.captureScreen('ledger-small/4-editor');
  await app.pressControl(/पक्का करें$/);
  await app.captureScreen('ledger-small/5-over-limit');
  await app.pressControl('बिल सेव करें');
  await app.getText('बाकी रकम').waitFor();
  await app.captureScreen('ledger-small/6-invoice');
  await app.pressControl('और विकल्प');
  await app.pressControl('वापसी');
  await app.captureScreen('ledger-small/7-return');
  await app.pressControl('बंद करें');
  await app.pressControl('वापस');
  await app.pressControl('वापस');
  await app.openTab('बिल');
  await app.captureScreen('ledger-small/8-documents');
});
