import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { emulateFontScale } from './font-scale';

const WIDE_VIEWPORT = { width: 1200, height: 900 };
const FIRST_LOAD_TIMEOUT_MS = 180_000;
// Numbers and report periods depend on the date, so every run starts on the same day.
const START_TIMESTAMP = Date.parse('2027-01-09T17:30:00+05:30');
const CAPTURE_INTERVAL_MS = 250;
// A screen with a spinner never stops changing.
const MAX_CAPTURE_COUNT = 4;

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview. Where several elements match, the last is the one on top. */
export class PreviewPage {
  readonly page: Page;
  private readonly screenshotDirectory: string;

  constructor(page: Page, screenshotDirectory = 'e2e/screenshots') {
    this.page = page;
    this.screenshotDirectory = screenshotDirectory;
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getLabelled(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  /** A hidden tab or covered screen stays in the page as inert, and Playwright would wait on its element for ever. */
  private getInteractive(locator: Locator) {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true }).last();
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getInteractive(this.page.getByRole(role, { name, exact: true })).click();
  }

  async pressKeys(keys: string) {
    for (const key of keys) await this.pressControl(key);
  }

  async openTab(name: string) {
    await this.pressControl(name, 'tab');
  }

  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel))
      await this.getInteractive(this.page.getByLabel(label, { exact: true })).fill(text);
  }

  /** Widens the window while `action` runs, because the dev panel is hidden at a phone's width. */
  async withDevPanel(action: () => Promise<unknown>) {
    const viewport = this.page.viewportSize();
    await this.page.setViewportSize(WIDE_VIEWPORT);
    await action();
    await this.page.setViewportSize(viewport);
  }

  async loadSampleShop() {
    await this.withDevPanel(() => this.pressControl('Load sample shop'));
    await expect(this.getText('Who is at the counter?')).toBeVisible({ timeout: FIRST_LOAD_TIMEOUT_MS });
  }

  async unlockApp(pin = '1234') {
    await this.pressKeys(pin);
    await expect(this.getText('Who is at the counter?')).toBeHidden();
  }

  async openSampleShop() {
    await this.loadSampleShop();
    await this.unlockApp();
  }

  /** Restarts the app on `path`, and unlocks it. */
  async openPath(path: string) {
    await this.page.goto(path);
    await this.unlockApp();
  }

  /** Writes `name`.png once the screen stops changing, and returns its bytes. */
  captureScreen(name: string) {
    return this.waitUntilStable(`${this.screenshotDirectory}/${name}.png`);
  }

  /** Returns the first screenshot that equals the one before it. */
  async waitUntilStable(outputPath?: string) {
    let bytes: Buffer;
    for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
      const previousBytes = bytes;
      await this.page.waitForTimeout(CAPTURE_INTERVAL_MS);
      bytes = await this.page.screenshot({ path: outputPath });
      if (previousBytes?.equals(bytes)) break;
    }
    return bytes;
  }
}

/** `app` is a fresh install on its first screen. An uncaught exception or a console error fails the test. */
export const test = baseTest.extend<{ app: PreviewPage; fontScale: number }>({
  fontScale: [1, { option: true }],
  async app({ page, fontScale }, runTest) {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()));
    // Disconnects Fast Refresh, which would reload the page when a file is saved.
    await page.routeWebSocket(/.*/, () => {});
    await page.addInitScript((offsetMs) => {
      const getRealTimestamp = Date.now;
      Date.now = () => getRealTimestamp() + offsetMs;
    }, START_TIMESTAMP - Date.now());
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 28, bottom: 16 } });

    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    const app = new PreviewPage(page, fontScale === 1 ? undefined : 'e2e/screenshots/large-text');
    await page.goto('/', { timeout: FIRST_LOAD_TIMEOUT_MS });
    await expect
      .poll(async () => errorMessages.length > 0 || app.getText('Set up my shop').isVisible(), {
        timeout: FIRST_LOAD_TIMEOUT_MS,
      })
      .toBe(true);
    expect(errorMessages).toEqual([]);
    await runTest(app);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
