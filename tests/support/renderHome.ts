import type { AppSetup } from '@dev/environment/setUpApp';

import { renderApp } from './renderApp';

/** Renders Home on a Monday at 22:41, with the bedroom selected and a phone alarm at 07:00. */
export async function renderHome(setup: AppSetup = {}) {
  const app = await renderApp({ setup: { selectedIds: ['bedroom'], ...setup } });
  await app.setAlarm('07:00');
  return app;
}
