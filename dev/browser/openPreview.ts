import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

/** A dev server bundles the app at the first request. */
const LOAD_TIMEOUT_MS = 180_000;

/** Opens the preview with a fresh install and a paused clock. */
export async function openPreview(
  browser: Browser,
  url: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage(options);
  page.on('pageerror', (error) => console.error(`Uncaught error in the preview: ${error.stack}`));
  // A dev server would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => 'foredawnDev' in window);
  await page.evaluate(() => window.foredawnDev.setClockSpeed(0));
  return page;
}
