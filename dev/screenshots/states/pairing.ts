import { SECOND_MS } from '@/domain/localTime';
import { PAIRING_TIMEOUT_MS } from '@/services/hue/bridgePairing';
import type { ServiceFault } from '@dev/fake-services/fakeService';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

async function openPairing(driver: PreviewDriver, fault: ServiceFault = 'none'): Promise<void> {
  await driver.resetApp({ connections: [] });
  await driver.changeEnvironment((environment, value) => environment.setFault('hue', value), fault);
  await driver.openTab('Lights');
  await driver.pressButton('Add Hue bridge');
}

async function completeDiscovery(driver: PreviewDriver, fault?: ServiceFault): Promise<void> {
  await openPairing(driver, fault);
  await driver.advanceClockBy(5 * SECOND_MS);
}

async function waitForLinkButton(driver: PreviewDriver, durationMs: number): Promise<void> {
  await completeDiscovery(driver);
  await driver.pressButton(/^Hue Bridge/);
  await driver.advanceClockBy(durationMs);
}

async function submitAddress(driver: PreviewDriver, address: string): Promise<void> {
  await openPairing(driver, 'malformed');
  await driver.pressButton('Enter IP address');
  await driver.page.getByRole('textbox').fill(address);
  await driver.pressButton('Connect');
}

export const states: ScreenshotState[] = [
  { name: 'pairing-searching', prepareState: openPairing },
  { name: 'pairing-found', prepareState: completeDiscovery },
  { name: 'pairing-none-found', prepareState: (driver) => completeDiscovery(driver, 'unreachable') },
  { name: 'pairing-address-invalid', prepareState: (driver) => submitAddress(driver, '127.0.1') },
  { name: 'pairing-address-not-a-bridge', prepareState: (driver) => submitAddress(driver, '127.0.1.20') },
  { name: 'pairing-link-button', prepareState: (driver) => waitForLinkButton(driver, 8 * SECOND_MS) },
  { name: 'pairing-timeout', prepareState: (driver) => waitForLinkButton(driver, PAIRING_TIMEOUT_MS) },
  {
    name: 'pairing-success',
    prepareState: async (driver) => {
      await waitForLinkButton(driver, 0);
      await driver.changeEnvironment(({ home }) => home.bridge.pressLinkButton());
      await driver.advanceClockBy(2 * SECOND_MS);
    },
  },
];
