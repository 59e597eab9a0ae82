import { test, type PreviewPage } from '../preview-page';

async function fillCart(app: PreviewPage) {
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl(/^Besan/);
  await app.pressControl(/^Besan/);
  await app.pressControl(/^Dishwash Bar/);
}

test('lock and Today', async ({ app }) => {
  await app.loadSampleShop();
  await app.pressKeys('9999');
  await app.captureScreen('home/1-lock-wrong-pin');
  await app.unlockApp();
  await app.pressControl(/^Sales today/);
  await app.captureScreen('home/2-today');
});

test('selling', async ({ app }) => {
  await app.openSampleShop();
  await fillCart(app);
  await app.getLabelled(/^Chakki Atta/).scrollIntoViewIfNeeded();
  await app.captureScreen('pos/1-grid');
  await app.fillFields({ 'Name or barcode': 'Sabudana' });
  await app.captureScreen('pos/2-no-results');
  await app.fillFields({ 'Name or barcode': 'dal' });
  await app.pressControl(/^Toor Dal/);
  await app.pressKeys('.75');
  await app.captureScreen('pos/3-loose-item');
  await app.pressControl(/^Add 750 g/);
  await app.fillFields({ 'Name or barcode': 'salt' });
  await app.pressControl(/^Iodised Salt/);
  await app.captureScreen('pos/4-insufficient-stock');
  await app.pressControl('Close');
  await app.pressControl('Custom item');
  await app.pressKeys('40');
  await app.captureScreen('pos/5-custom-item');
  await app.pressControl('Close');

  await app.pressControl('View bill');
  await app.pressControl(/^Quantity of Dishwash Bar/);
  await app.pressControl('Discount');
  await app.pressKeys('10');
  await app.captureScreen('cart/1-line');
  await app.pressControl(/^Save/);
  await app.captureScreen('cart/2-cart');
  await app.pressControl('Discount on bill');
  await app.pressKeys('20');
  await app.captureScreen('cart/3-bill-discount');
  await app.pressControl('Apply discount');
  await app.pressControl('Hold bill');
  await app.pressControl('1 held');
  await app.captureScreen('cart/4-held-bills');
  await app.pressControl('Delete held bill');
  await app.captureScreen('cart/5-delete-held-bill');
  await app.pressControl('Keep bill');
  await app.pressControl(/^Walk-in/);

  await app.pressControl('View bill');
  await app.pressControl(/^Quantity of Chakki Atta/);
  await app.pressControl('Price');
  await app.pressKeys('999');
  await app.pressControl(/^Save/);
  await app.captureScreen('cart/6-above-mrp');
  await app.pressControl('Close');
  await app.pressControl('Clear');
  await app.captureScreen('cart/7-clear');
  await app.pressControl('Clear bill');
  await app.pressControl(/^Besan/);
  await app.pressControl('View bill');
  await app.pressControl(/^Remove Besan/);
  await app.captureScreen('cart/8-empty');
});

test('paying', async ({ app }) => {
  await app.openSampleShop();
  await fillCart(app);
  await app.pressControl(/^Pay/);
  await app.pressControl('₹500', 'radio');
  await app.captureScreen('payment/1-cash');
  await app.pressControl('UPI', 'radio');
  await app.captureScreen('payment/2-upi');
  await app.pressControl('Pay another way');
  await app.pressControl('Complete sale');
  await app.captureScreen('payment/3-receipt-58');
  await app.pressControl('80 mm');
  await app.captureScreen('payment/4-receipt-80');
  await app.pressControl('New sale');

  await fillCart(app);
  await app.pressControl(/^Pay/);
  await app.pressControl('Card', 'radio');
  await app.captureScreen('payment/5-card');
  await app.pressControl('Credit', 'radio');
  await app.captureScreen('credit/1-customers');
  await app.pressControl(/^Imran Qureshi/);
  await app.captureScreen('credit/2-over-limit');
  await app.pressControl('Due date');
  await app.captureScreen('credit/3-due-date');
  await app.pressControl('Close');
  await app.pressControl('Split', 'radio');
  await app.pressKeys('300');
  await app.captureScreen('credit/4-split');
  await app.pressControl(/^Save with/);
  await app.captureScreen('credit/5-receipt');
});

test('what a cashier needs an approval for', async ({ app }) => {
  await app.loadSampleShop();
  await app.pressControl('Arjun Yadav', 'radio');
  await app.unlockApp('5678');
  await app.pressControl(/^Chakki Atta/);
  await app.pressControl('View bill');
  await app.pressControl(/^Quantity of/);
  await app.captureScreen('cashier/1-line');
  await app.pressControl('Close');
  await app.pressControl(/^Pay/);
  await app.pressControl('Credit', 'radio');
  await app.pressControl(/^Imran Qureshi/);
  await app.captureScreen('cashier/2-over-limit');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.openTab('Documents');
  await app.pressControl('New');
  await app.captureScreen('cashier/3-new-document');
});
