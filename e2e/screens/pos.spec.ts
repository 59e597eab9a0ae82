import { test, type PreviewPage } from '../preview-page';

async function fillCart(app: PreviewPage) {
  await app.press(/^Chakki Atta/);
  await app.press(/^Besan/);
  await app.press(/^Besan/);
  await app.press(/^Dishwash Bar/);
}

test('lock and Today', async ({ app }) => {
  await app.loadSampleShop();
  await app.pressKeys('9999');
  await app.captureScreen('home/1-lock-wrong-pin');
  await app.unlock();
  await app.press(/^Sales today/);
  await app.captureScreen('home/2-today');
});

test('selling', async ({ app }) => {
  await app.openSampleShop();
  await fillCart(app);
  await app.captureScreen('pos/1-grid');
  await app.fillFields({ 'Name or barcode': 'Sabudana' });
  await app.captureScreen('pos/2-no-results');
  await app.fillFields({ 'Name or barcode': 'dal' });
  await app.press(/^Toor Dal/);
  await app.pressKeys('.75');
  await app.captureScreen('pos/3-loose-item');
  await app.press(/^Add 750 g/);
  await app.fillFields({ 'Name or barcode': 'salt' });
  await app.press(/^Iodised Salt/);
  await app.captureScreen('pos/4-insufficient-stock');
  await app.press('Close');
  await app.press('Custom item');
  await app.pressKeys('40');
  await app.captureScreen('pos/5-custom-item');
  await app.press('Close');

  await app.press('View bill');
  await app.press(/^Quantity of Dishwash Bar/);
  await app.press('Discount');
  await app.pressKeys('10');
  await app.captureScreen('cart/1-line');
  await app.press(/^Save/);
  await app.captureScreen('cart/2-cart');
  await app.press('Discount on bill');
  await app.pressKeys('20');
  await app.captureScreen('cart/3-bill-discount');
  await app.press('Apply discount');
  await app.press('Hold bill');
  await app.press('1 held');
  await app.captureScreen('cart/4-held-bills');
  await app.press('Delete held bill');
  await app.captureScreen('cart/5-delete-held-bill');
  await app.press('Keep bill');
  await app.press(/^Walk-in/);

  await app.press('View bill');
  await app.press(/^Quantity of Chakki Atta/);
  await app.press('Price');
  await app.pressKeys('999');
  await app.press(/^Save/);
  await app.captureScreen('cart/6-above-mrp');
  await app.press('Close');
  await app.press('Clear');
  await app.captureScreen('cart/7-clear');
  await app.press('Clear bill');
  await app.press(/^Besan/);
  await app.press('View bill');
  await app.press(/^Remove Besan/);
  await app.captureScreen('cart/8-empty');
});

test('paying', async ({ app }) => {
  await app.openSampleShop();
  await fillCart(app);
  await app.press(/^Pay/);
  await app.press('₹500', 'radio');
  await app.captureScreen('payment/1-cash');
  await app.press('UPI', 'radio');
  await app.captureScreen('payment/2-upi');
  await app.press('Pay another way');
  await app.press('Complete sale');
  await app.captureScreen('payment/3-receipt-58');
  await app.press('80 mm');
  await app.captureScreen('payment/4-receipt-80');
  await app.press('New sale');

  await fillCart(app);
  await app.press(/^Pay/);
  await app.press('Card', 'radio');
  await app.captureScreen('payment/5-card');
  await app.press('Credit', 'radio');
  await app.captureScreen('credit/1-customers');
  await app.press(/^Imran Qureshi/);
  await app.captureScreen('credit/2-over-limit');
  await app.press('Due date');
  await app.captureScreen('credit/3-due-date');
  await app.press('Close');
  await app.press('Split', 'radio');
  await app.pressKeys('300');
  await app.captureScreen('credit/4-split');
  await app.press(/^Save with/);
  await app.captureScreen('credit/5-receipt');
});
