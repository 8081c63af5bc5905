import { screen } from '@testing-library/react-native';

import { LIFX_TOKEN } from '@dev/fake-services/credentials';

import { renderApp } from '../support/renderApp';

describe('a database that cannot be opened', () => {
  const renderWithoutDatabase = () =>
    renderApp({ beforeLaunch: ({ phone }) => (phone.storage.failsToOpenDatabase = true) });

  test('opens on a retry once the fault is gone', async () => {
    const app = await renderWithoutDatabase();
    expect(screen.getByText("Can't open your settings")).toBeOnTheScreen();

    app.environment.phone.storage.failsToOpenDatabase = false;
    await app.pressButton('Try again');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('can be reported without an engine', async () => {
    const app = await renderWithoutDatabase();

    await app.pressButton('Share a bug report');

    expect(app.environment.phone.records.sharedFiles).toEqual([
      { fileName: 'foredawn-bug-report.txt', content: expect.stringContaining('## Error') },
    ]);
  });
});

describe('a render error', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderCrashedApp() {
    // React reports every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp({ setup: { selectedIds: ['bedside'] } });
    const getAppLabel = jest.spyOn(app.environment.phone.settings.appLabels, 'get').mockImplementation(() => {
      throw new Error(`Injected failure: token=${LIFX_TOKEN}`);
    });
    await app.setAlarm('07:00');
    getAppLabel.mockRestore();
    return app;
  }

  test('is replaced by the app on a retry', async () => {
    const app = await renderCrashedApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await app.pressButton('Try again');

    expect(screen.getByLabelText('Status: Waiting')).toBeOnTheScreen();
  });

  test('is reported without the secrets in its message', async () => {
    const app = await renderCrashedApp();

    await app.pressButton('Share a bug report');

    const report = app.environment.phone.records.sharedFiles[0]?.content;
    expect(report).toContain('Injected failure');
    expect(report).not.toContain(LIFX_TOKEN);
  });

  test('does not stop the sunrise', async () => {
    const app = await renderCrashedApp();

    await app.advanceClockTo('06:31');

    expect(app.environment.getLightOutput('bedside').on).toBe(true);
  });
});
