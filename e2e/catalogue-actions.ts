import type { PreviewPage } from './preview-page';

export function showCode(app: PreviewPage, code: string) {
  return app.withDevPanel(async () => {
    await app.fillFields({ 'Code to show': code });
    await app.pressControl('Show to the camera');
  });
}

/** Picks a CSV file of `lines` on the import screen. */
export async function chooseFile(app: PreviewPage, lines: string[], buttonName = 'Choose file') {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControl(buttonName)]);
  await fileChooser.setFiles({ name: 'my shop.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
