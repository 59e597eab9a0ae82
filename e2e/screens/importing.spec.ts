import { chooseFile } from '../catalogue-actions';
import { expect, test, type PreviewPage } from '../preview-page';

const PRODUCT_LINES = [
  'Item name,Barcode,Price,GST,Stock,HSN',
  'Poha 500 g,8900000999996,42,5%,30,1904',
  'Sunflower Oil,8900000123483,152,5%,40,1512',
  'Moong Dal,8.9E+12,128,0%,-4,713',
  ',,15,,,',
  'Matchbox,,ask,5%,200,',
];
const PARTY_LINES = [
  'Name,Phone No.,Receivable Balance,Payable Balance',
  'Kavita Rathore,9000000011,1640,',
  'Narmada Traders,9000000012,,"1,25,00,000"',
  'Salim Khan,12345,,',
];

function createLines(rowCount: number) {
  return ['Name,Price', ...Array.from({ length: rowCount }, (_, index) => `Item ${index},10`)];
}

async function openProductImport(app: PreviewPage) {
  await app.openTab('Products');
  await app.pressControl('More options');
  await app.pressControl('Import and export');
}

test.beforeEach(({ app }) => app.openSampleShop());

test('importing products', async ({ app }) => {
  await openProductImport(app);
  await app.captureScreen('importing/1-start');
  await chooseFile(app, PRODUCT_LINES);
  await app.pressControl('Preview', 'radio');
  await app.captureScreen('importing/2-preview');
  await app.pressControl(/^Problems/, 'radio');
  await app.captureScreen('importing/3-problems');
  await app.pressControl('Columns', 'radio');
  await app.captureScreen('importing/4-columns');
  await app.pressControl('Sale price');
  await app.captureScreen('importing/5-column-choice');
  await app.pressControl('Close');
  await app.pressControl('Import 4 products');
  await expect(app.getText('4 products imported')).toBeVisible();
  await app.captureScreen('importing/6-result');
  await app.pressControl('Done');
  await openProductImport(app);
  await chooseFile(app, PRODUCT_LINES);
  await app.getText('Nothing would change').waitFor();
  await app.captureScreen('importing/9-no-changes');
});

test('large files', async ({ app }) => {
  await openProductImport(app);
  await chooseFile(app, createLines(50_001));
  await expect(app.getText(/more than 50,000 rows/)).toBeVisible();
  await app.captureScreen('importing-states/1-refused');
  await chooseFile(app, ['Name,Price', `Poha,42${','.repeat(300)}x`]);
  await expect(app.getText(/^Cell KP2 is too far/)).toBeVisible();
  await app.captureScreen('importing-states/6-distant-cell');
  await chooseFile(app, createLines(40_000));
  await app.pressControl('Import 40,000 products');
  await app.captureScreen('importing-states/2-progress');
  await app.pressControl('Cancel');
  await expect(app.getText(/was cancelled/)).toBeVisible();
  await app.pressControl(/^Problems/, 'radio');
  await app.captureScreen('importing-states/3-cancelled');
});

test('importing parties', async ({ app }) => {
  await app.openPath('/import/parties');
  await chooseFile(app, PARTY_LINES);
  await app.pressControl('Preview', 'radio');
  await app.captureScreen('importing/7-parties');
  await app.pressControl('Back');
  await chooseFile(app, ['Kavita Rathore,9000000011']);
  await app.pressControl('Columns', 'radio');
  await app.captureScreen('importing/8-no-headings');
});

test('dark Hindi on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openTab('More');
  await app.pressControl(/^Language/);
  await app.pressControl('हिन्दी');
  await app.openTab('सामान');
  await app.pressControl('और विकल्प');
  await app.pressControl('इंपोर्ट और एक्सपोर्ट');
  await app.captureScreen('importing-states/4-hindi-start');
  await chooseFile(app, PRODUCT_LINES, 'फ़ाइल चुनें');
  await app.pressControl(/^दिक्कतें/, 'radio');
  await app.captureScreen('importing-states/5-hindi-problems');
});
