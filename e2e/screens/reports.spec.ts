import { test } from '../preview-page';

async function openReports(app) {
  await app.openTab('More');
  await app.pressControl(/^Reports/);
}

async function captureReport(app, title, name, backLabel = 'Back') {
  await app.pressControl(new RegExp(`^${title}`));
  await app.captureScreen(name);
  await app.pressControl(backLabel);
}

async function addPurchase(app) {
  await app.openTab('Documents');
  await app.pressControl('New');
  await app.pressControl(/^Order low stock/);
  await app.pressControl('Choose supplier');
  await app.pressControl(/^Malwa/);
  await app.pressControl(/^Finalise/);
  await app.pressControl('Convert to purchase');
  await app.fillFields({ 'Supplier’s bill no.': 'MW-104' });
  await app.pressControl(/^Finalise/);
  await app.pressControl('Save purchase');
  await app.getText('Balance due').waitFor();
}

/** Sells an item with a long name, a price near a crore, and neither an HSN nor a cost. */
async function sellCostlyItem(app) {
  await app.openPath('/product/new');
  await app.fillFields({
    Name: 'Antique Kundan Bridal Necklace Set with Matching Earrings',
    'Sale price': '9876543.21',
  });
  await app.pressControl('18%', 'radio');
  await app.pressControl('Save product');
  await app.page.getByRole('searchbox').last().fill('Antique');
  await app.pressControl(/^Antique/);
  await app.pressControl(/^Pay/);
  await app.pressControl(/^Complete sale/);
  await app.getText('New sale').waitFor();
}

test('sales and tax reports', async ({ app }) => {
  await app.openSampleShop();
  await openReports(app);
  await app.captureScreen('reports/1-menu');
  await app.pressControl(/^Sales/);
  await app.captureScreen('reports/2-sales');
  await app.pressControl('By bill', 'radio');
  await app.captureScreen('reports/3-sales-by-bill');
  await app.pressControl('Back');
  await app.pressControl(/^HSN-wise sales/);
  await app.captureScreen('reports/4-hsn');
  await app.pressControl(/^HSN 0713/);
  await app.captureScreen('reports/5-bills-of-a-row');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl(/^Tax collected/);
  await app.pressControl('This financial year');
  await app.captureScreen('reports/6-tax-collected');
  await app.pressControl('Back');
  await app.pressControl(/^Dues/);
  await app.captureScreen('reports/7-dues');
  await app.pressControl('To pay', 'radio');
  await app.captureScreen('reports/10-dues-to-pay');
  await app.pressControl('Back');
  await captureReport(app, 'Stock', 'reports/8-stock');
  await captureReport(app, 'Expenses', 'reports/9-empty');
});

test('costs and returns', async ({ app }) => {
  await app.openSampleShop();
  await addPurchase(app);
  await app.openPath('/expense/new');
  await app.fillFields({ Amount: '2,360', 'GST in it (optional)': '360', 'Note (optional)': 'Freezer gas refill' });
  await app.pressControl('Repairs');
  await app.pressControl('Save expense');
  await openReports(app);
  await app.getText(/saved$/).waitFor({ state: 'hidden' });
  await captureReport(app, 'Profit', 'report-costs/1-profit');
  await captureReport(app, 'Best sellers', 'report-costs/2-best-sellers');
  await captureReport(app, 'Purchase tax', 'report-costs/3-purchase-tax');
  await app.pressControl(/^Expenses/);
  await app.captureScreen('report-costs/4-expenses');
  await app.pressControl(/^Category Repairs/);
  await app.captureScreen('report-costs/5-expense-entries');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await captureReport(app, 'Send to accountant', 'gst-returns/1-accountant');
  await app.pressControl(/^GST returns/);
  await app.pressControl('Quarter', 'radio');
  await app.captureScreen('gst-returns/2-return');
  await app.pressControl('Export return');
  await app.captureScreen('gst-returns/3-export');
  await app.pressControl('Close');
  await app.pressControl('Earlier period');
  await app.captureScreen('gst-returns/4-empty');
});

test('other registrations', async ({ app }) => {
  await app.loadSampleShop();
  for (const [registration, name] of [
    ['Composition', '5-composition'],
    ['Not registered', '6-unregistered'],
  ]) {
    await app.openPath('/settings/shop');
    await app.pressControl(registration, 'radio');
    await app.pressControl('Save');
    await openReports(app);
    await captureReport(app, 'GST returns', `gst-returns/${name}`);
  }
});

test('crore amounts on a small phone, then dark and in Hindi', async ({ app, page }) => {
  await app.loadSampleShop();
  await sellCostlyItem(app);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.openPath('/reports/profitByProduct');
  await app.getText('Export CSV').waitFor();
  await app.captureScreen('report-variants/1-unknown-cost');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openPath('/more');
  await app.pressControl(/^Reports/);
  await captureReport(app, 'HSN', 'report-variants/2-hsn');
  await captureReport(app, 'Stock', 'report-variants/3-stock');
  await app.pressControl('Back');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.pressControl(/^रिपोर्ट/);
  await app.captureScreen('report-variants/4-menu');
  await captureReport(app, 'बिक्री', 'report-variants/5-sales', 'वापस');
  await captureReport(app, 'बकाया', 'report-variants/6-dues', 'वापस');
  await captureReport(app, 'GST रिटर्न', 'report-variants/7-return', 'वापस');
  await app.pressControl('अकाउंटेंट को भेजें');
  await app.pressControl('साल', 'radio');
  await app.captureScreen('report-variants/8-problems');
});
