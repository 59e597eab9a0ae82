import { setUpShop } from '../preview-actions';
import { expect, test, type PreviewPage } from '../preview-page';

async function returnEverything(app: PreviewPage) {
  await app.pressControl('New');
  await app.pressControl('Return');
  await app.pressControl(/INV-0056/);
  await app.pressControl('Everything');
  await app.pressControl(/^Save ·/);
  await app.getText('Refund').waitFor();
  await app.pressControl(/^Save ·/);
  await app.getText('Made by').waitFor();
  await app.pressControl('Back');
}

/** Runs in the page. Makes each bill look as it does on a phone that has not received its notes. */
function hideNotes() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, [port]) {
    if (String(message.parameters[1]).includes('where "citedDocumentId" = ?')) port.postMessage({ result: [] });
    else postMessage.call(this, message, [port]);
  };
}

test('oversold stock and excess returns', async ({ app, page }) => {
  await app.openSampleShop();
  await app.fillFields({ 'Name or barcode': 'salt' });
  await app.pressControl(/^Iodised Salt/);
  await app.pressControl('Allow selling without stock');
  await app.pressControl(/^Pay/);
  await app.pressControl('Complete sale');
  await app.pressControl('New sale');
  await app.openTab('More');
  await app.pressControl(/^Stock/);
  await app.pressControl(/without stock/, 'switch');
  await app.pressControl('Back');

  await app.openTab('Documents');
  await returnEverything(app);
  await page.evaluate(hideNotes);
  await returnEverything(app);

  await app.openPath('/today');
  await expect(app.getText(/has a stock of/)).toBeVisible();
  await app.getText(/INV-0056/).scrollIntoViewIfNeeded();
  await app.captureScreen('today/1-exceeded-limits');
});

test('a missing address and a missing GST rate', async ({ app }) => {
  await setUpShop(app, 'Corner Store');
  await app.pressControl('Add first product');
  await app.fillFields({ Name: 'Poha', 'Sale price': '42' });
  await app.pressControl('Save product');
  await app.getText('Poha saved').waitFor();
  await app.openPath('/today');
  await expect(app.getText('Add your shop’s address')).toBeVisible();
  await app.captureScreen('today/2-missing-details');
});
