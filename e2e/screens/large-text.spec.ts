import { test } from '../preview-page';

const FONT_SCALE = 1.3;

/** React Native Web has no font scale, so this enlarges each text once, without the layouts that react to that setting. */
function enlargeText(scale) {
  const elements = [
    ...document.querySelectorAll('[dir=auto]:not([data-enlarged]), [dir=auto] span:not([data-enlarged])'),
  ];
  const sizes = elements
    .map((element) => getComputedStyle(element))
    .map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
  elements.forEach((element, index) => {
    element.dataset.enlarged = 'true';
    for (const [name, size] of Object.entries(sizes[index])) element.style[name] = `${parseFloat(size) * scale}px`;
  });
}

test('the main screens with large text', async ({ app, page }) => {
  async function captureScreen(name) {
    await app.captureScreen(`large-text/${name}`);
    await page.evaluate(enlargeText, FONT_SCALE);
    await app.captureScreen(`large-text/${name}`);
  }

  await app.openSampleShop();
  await app.pressControl(/^Basmati Rice/);
  await captureScreen('0-pos');
  await app.pressControl('View bill');
  await captureScreen('1-cart');
  await app.pressControl(/^Pay/);
  await captureScreen('2-payment');
  await app.pressControl('Complete sale');
  await app.pressControl('New sale');
  await app.getText('Sales today').click();
  await captureScreen('4-today');
  await app.openTab('Documents');
  await captureScreen('5-documents');
  await app.openTab('More');
  await captureScreen('6-more');
  await app.openTab('Parties');
  await captureScreen('7-parties');
  await app.pressControl(/Imran Qureshi/);
  await captureScreen('8-ledger');
  await app.pressControl('Back');
  await app.openTab('Products');
  await app.pressControl(/^Besan/);
  await captureScreen('9-product');
});
