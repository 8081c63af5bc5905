import { LIFX_TOKEN } from '@dev/fake-services/credentials';
import type { ServiceFault } from '@dev/fake-services/fakeService';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

async function openTokenEntry(driver: PreviewDriver): Promise<void> {
  await driver.resetApp({ connections: [] });
  await driver.openTab('Lights');
  await driver.pressButton('Add LIFX');
}

function createSubmittedState(name: string, fault: ServiceFault): ScreenshotState {
  return {
    name,
    prepareState: async (driver) => {
      await openTokenEntry(driver);
      await driver.changeEnvironment((environment, value) => environment.setFault('lifx', value), fault);
      await driver.page.getByLabel('Personal access token').fill(LIFX_TOKEN);
      await driver.pressButton('Connect');
    },
  };
}

export const states: ScreenshotState[] = [
  { name: 'lifx-empty', prepareState: openTokenEntry },
  createSubmittedState('lifx-checking', 'timeout'),
  createSubmittedState('lifx-unauthorized', 'unauthorized'),
  createSubmittedState('lifx-offline', 'unreachable'),
  createSubmittedState('lifx-success', 'none'),
];
