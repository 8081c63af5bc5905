import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator } from 'playwright-core';

import { launchChromium } from '@dev/browser/launchChromium';
import { openPreview } from '@dev/browser/openPreview';
import { servePreview } from '@dev/browser/servePreview';

function pressButton(region: Locator, name: string | RegExp) {
  return region.getByRole('button', { name }).click();
}

function setClockSpeed(panel: Locator, name: string) {
  return panel.getByRole('checkbox', { name, exact: true }).click();
}

async function passPermissionGate(phone: Locator) {
  await pressButton(phone, 'Allow display over apps');
  await pressButton(phone, 'Allow notifications');
  await pressButton(phone, 'Allow background use');
}

async function pairBridge(phone: Locator, panel: Locator) {
  await pressButton(phone, 'No lights selected');
  await setClockSpeed(panel, '1×');
  await pressButton(phone, 'Add Hue bridge');
  await pressButton(phone, /^Hue Bridge, /);
  await phone.getByText('Press the link button').waitFor();
  await pressButton(panel, 'Press link button');
  await pressButton(phone, 'Choose lights');
  await setClockSpeed(panel, 'Paused');
}

test('a new user pairs a bridge, sets an alarm, and sees the light rise and switch off', async (context) => {
  const url = await servePreview();
  const browser = await launchChromium();
  context.after(() => browser.close());
  const page = await openPreview(browser, url, { viewport: { width: 1360, height: 900 } });
  const phone = page.getByTestId('phone');
  const panel = page.getByTestId('panel');
  const light = panel.getByRole('switch', { name: 'Bedside lamp' });

  await passPermissionGate(phone);
  await pairBridge(phone, panel);
  await phone.getByRole('checkbox', { name: /^Bedside lamp/ }).click();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await panel.getByLabel('Alarm time').fill('07:00');
  await pressButton(panel, 'Set alarm');
  await phone.getByLabel('Sunrise starts tomorrow at 06:30').waitFor();

  await pressButton(panel, 'Next wake-up');
  await light.getByText(/^1 %/).waitFor();
  await pressButton(panel, '+5 min');
  await light.getByText(/^1[78] %/).waitFor();
  await phone.getByText('Full light in 25 min').waitFor();

  await setClockSpeed(panel, '600×');
  await light.getByText('Off').waitFor();
  await phone.getByLabel('Status: Idle').waitFor();
  assert.deepEqual(await page.pageErrors(), []);
});
