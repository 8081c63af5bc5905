import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { launchChromium } from '@dev/browser/launchChromium';
import { openPreview } from '@dev/browser/openPreview';
import { servePreview } from '@dev/browser/servePreview';

import { PreviewDriver, type ScreenshotState, type ScreenshotVariant } from './previewDriver';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = 'build/screenshots';
const ACTION_TIMEOUT_MS = 15_000;
/** Dialogs and toasts animate even with reduced motion. */
const ANIMATION_DELAY_MS = 400;

const VARIANTS: ScreenshotVariant[] = [
  { viewport: { width: 390, height: 844 }, usesLongNames: false, uses24HourClock: true },
  { viewport: { width: 320, height: 640 }, usesLongNames: true, uses24HourClock: false },
];

/** Each file in `STATES_DIRECTORY` exports a list named `states`. */
function loadStates(): ScreenshotState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap(
    (fileName) => loadModule(path.join(STATES_DIRECTORY, fileName)).states,
  );
}

async function captureVariant(
  browser: Browser,
  url: string,
  states: ScreenshotState[],
  variant: ScreenshotVariant,
): Promise<void> {
  const { viewport } = variant;
  const page = await openPreview(browser, url, { viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  for (const { name, prepareState } of states) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}.png`);
    try {
      await prepareState(new PreviewDriver(page, variant));
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: outputPath });
      console.log(outputPath);
    } catch (error) {
      console.error(`Cannot capture ${outputPath}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { url: { type: 'string' }, filter: { type: 'string', default: '' } },
  });
  const states = loadStates().filter(({ name }) => new RegExp(values.filter).test(name));
  if (states.length === 0) throw new Error(`No state name matches: filter=${values.filter}`);
  const url = values.url ?? (await servePreview());
  const browser = await launchChromium();
  try {
    for (const variant of VARIANTS) await captureVariant(browser, url, states, variant);
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
