import { test } from '../preview-page';

async function openReports(app) {
  await app.openTab('More');
  await app.press(/^Reports/);
}

async function captureReport(app, title, name, backLabel = 'Back') {
  await app.press(new RegExp(`^${title}`));
  await app.captureScreen(name);
  await app.press(backLabel);
}

async function addPurchase(app) {
  await app.openTab('Documents');
  await app.press('New');
  await app.press(/^Order low stock/);
  await app.press('Choose supplier');
  await app.press(/^Malwa/);
  await app.press(/^Finalise/);
  await app.press('Convert to purchase');
  await app.fillFields({ 'Supplier’s bill no.': 'MW-104' });
  await app.press(/^Finalise/);
  await app.press('Save purchase');
  await app.getText('Balance due').waitFor();
}

async function openPath(app, path, pin?) {
  await app.page.goto(path);
  await app.unlock(pin);
}

/** Sells an item with a long name, a price near a crore, and neither an HSN nor a cost. */
async function sellCostlyItem(app) {
  await openPath(app, '/product/new');
  await app.fillFields({
    Name: 'Antique Kundan Bridal Necklace Set with Matching Earrings',
    'Sale price': '9876543.21',
  });
  await app.press('18%', 'radio');
  await app.press('Save product');
  await app.page
    .getByPlaceholder(/barcode/i)
    .last()
    .fill('Antique');
  await app.press(/^Antique/);
  await app.press(/^Pay/);
  await app.press(/^Complete sale/);
  await app.getText('New sale').waitFor();
}

test('sales and tax reports', async ({ app }) => {
  await app.openSampleShop();
  await openReports(app);
  await app.captureScreen('reports/1-menu');
  await app.press(/^Sales/);
  await app.captureScreen('reports/2-sales');
  await app.press('By bill', 'radio');
  await app.captureScreen('reports/3-sales-by-bill');
  await app.press('Back');
  await app.press(/^HSN-wise sales/);
  await app.captureScreen('reports/4-hsn');
  await app.press(/^HSN 0713/);
  await app.captureScreen('reports/5-bills-of-a-row');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Tax collected/);
  await app.press('This financial year');
  await app.captureScreen('reports/6-tax-collected');
  await app.press('Back');
  await captureReport(app, 'Dues', 'reports/7-dues');
  await captureReport(app, 'Stock', 'reports/8-stock');
  await captureReport(app, 'Expenses', 'reports/9-empty');
});

test('costs and returns', async ({ app }) => {
  await app.openSampleShop();
  await addPurchase(app);
  await openPath(app, '/expense/new');
  await app.fillFields({ Amount: '2,360', 'GST in it (optional)': '360', 'Note (optional)': 'Freezer gas refill' });
  await app.press('Repairs');
  await app.press('Save expense');
  await openReports(app);
  await captureReport(app, 'Profit', 'report-costs/1-profit');
  await captureReport(app, 'Best sellers', 'report-costs/2-best-sellers');
  await captureReport(app, 'Purchase tax', 'report-costs/3-purchase-tax');
  await app.press(/^Expenses/);
  await app.captureScreen('report-costs/4-expenses');
  await app.press(/^Category Repairs/);
  await app.captureScreen('report-costs/5-expense-entries');
  await app.press('Back');
  await app.press('Back');
  await captureReport(app, 'Send to accountant', 'gst-returns/1-accountant');
  await app.press(/^GST returns/);
  await app.press('Quarter', 'radio');
  await app.captureScreen('gst-returns/2-return');
  await app.press('Export return');
  await app.captureScreen('gst-returns/3-export');
  await app.press('Close');
  await app.press('Earlier period');
  await app.captureScreen('gst-returns/4-empty');
});

test('other registrations', async ({ app }) => {
  await app.loadSampleShop();
  for (const [registration, name] of [
    ['Composition', '5-composition'],
    ['Not registered', '6-unregistered'],
  ]) {
    await openPath(app, '/settings/shop');
    await app.press(registration, 'radio');
    await app.press('Save');
    await openReports(app);
    await captureReport(app, 'GST returns', `gst-returns/${name}`);
  }
});

test('crore amounts on a small phone, then dark and in Hindi', async ({ app, page }) => {
  await app.loadSampleShop();
  await sellCostlyItem(app);
  await page.setViewportSize({ width: 320, height: 640 });
  await openPath(app, '/reports/profitByProduct');
  await app.getText('Export CSV').waitFor();
  await app.captureScreen('report-variants/1-unknown-cost');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openPath(app, '/more');
  await app.press(/^Reports/);
  await captureReport(app, 'HSN', 'report-variants/2-hsn');
  await captureReport(app, 'Stock', 'report-variants/3-stock');
  await app.press('Back');
  await app.press(/^Language/);
  await app.press('हिन्दी');
  await app.press(/^रिपोर्ट/);
  await app.captureScreen('report-variants/4-menu');
  await captureReport(app, 'बिक्री', 'report-variants/5-sales', 'वापस');
  await captureReport(app, 'बकाया', 'report-variants/6-dues', 'वापस');
  await captureReport(app, 'GST रिटर्न', 'report-variants/7-return', 'वापस');
  await app.press('अकाउंटेंट को भेजें');
  await app.press('साल', 'radio');
  await app.captureScreen('report-variants/8-problems');
});
