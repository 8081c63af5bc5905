import { renderApp } from './renderApp';

/** Renders the Settings tab with the bedroom selected, and opens the row that matches `rowName`, if any. */
export async function renderSettings(rowName: RegExp | null, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ ...options, setup: { selectedIds: ['bedroom'], ...options.setup } });
  await app.openTab('Settings');
  if (rowName) await app.pressButton(rowName);
  return app;
}
