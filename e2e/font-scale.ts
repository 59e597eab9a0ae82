import type { Page } from '@playwright/test';

/** Runs in the page. Enlarges each text as a phone does, within its `maxFontSizeMultiplier`. */
function enlargeTexts(fontScale: number) {
  function getScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-enlarged])')) {
      element.dataset.enlarged = 'true';
      const scale = getScale(element);
      // `zoom` would also change the height of an input.
      if (!element.matches('input, textarea')) element.style.zoom = String(scale);
      else element.style.fontSize = `${parseFloat(getComputedStyle(element).fontSize) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** A browser has no font scale, and React Native Web always reports 1. Call this before the page loads. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(enlargeTexts, fontScale);
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ contentType: 'application/javascript', body });
  });
}
