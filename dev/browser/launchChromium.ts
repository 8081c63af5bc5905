import { type Browser, chromium } from 'playwright-core';
import which from 'which';

/** Launches headless Chromium from `CHROMIUM_PATH`, or `chromium` on the PATH. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
    ],
  });
}
