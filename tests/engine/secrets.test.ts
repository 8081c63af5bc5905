import { INTENT_ACTIONS } from '@/domain/intents';
import { createBugReport } from '@/services/bugReport';
import { IFTTT_KEY, LIFX_TOKEN } from '@dev/fake-services/credentials';

import { createTestApp, type TestApp } from './createTestApp';

const OPTIONS = { selectedIds: ['bedside', 'floor'], ifttt: {}, profile: { autoOff: true } };

/** Returns the bridge username, the LIFX token and the IFTTT key, separated by `|`. */
function joinSecrets(app: TestApp) {
  return [...app.phone.storage.secrets.values()].join('|');
}

async function sendEveryKindOfRequest(app: TestApp) {
  const ifttt = { key: IFTTT_KEY, startEvent: 'start', endEvent: 'end', enabled: true };
  await app.runCommand((engine) => engine.refreshLights());
  await app.runCommand((engine) => engine.saveLifxAccount({ accountId: null, token: LIFX_TOKEN, label: '' }));
  await app.runCommand((engine) => engine.sendIftttTestEvent(ifttt));
  await app.saveSchedule({ id: 'work', time: '12:00', targetIds: ['bedside'], exportToBridge: true });
  await app.setAlarm('23:20');
  await app.advanceClockTo('00:00');
}

function getBugReport(app: TestApp, description: string) {
  const { dependencies } = app.phone.startProcess();
  return app.runCommand((engine) => createBugReport({ description, includeLog: true }, dependencies, engine));
}

/** Returns every table, flag and notification, and a bug report with the log. */
async function dumpAppOutput(app: TestApp) {
  const { database, keyValues } = app.phone.storage;
  const tableNames = await database.executeStatement(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const tables = await Promise.all(
    tableNames.map(([name]) => database.executeStatement(`SELECT * FROM ${name}`, [])),
  );
  return JSON.stringify([tables, [...keyValues], app.getTrace().notifications, await getBugReport(app, '')]);
}

test.each(['unreachable', 'timeout', 'serverError', 'unauthorized', 'malformed', 'rateLimited'] as const)(
  'stores no secret after the fault "%s"',
  async (fault) => {
    const app = await createTestApp(OPTIONS);
    for (const service of ['hue', 'lifx', 'ifttt'] as const) app.setFault(service, fault);

    await sendEveryKindOfRequest(app);

    const output = await dumpAppOutput(app);
    expect(output).toContain('Run ended: trigger=alarm state=failed');
    expect(output).not.toMatch(new RegExp(joinSecrets(app)));
  },
);

test('stores no secret after an unexpected error that quotes the URL', async () => {
  const app = await createTestApp(OPTIONS);
  app.phone.ioInterceptor = (call) => {
    if (call.kind === 'network') throw new Error(`Cannot open ${call.description}`);
  };

  await sendEveryKindOfRequest(app);

  expect(await dumpAppOutput(app)).not.toMatch(new RegExp(joinSecrets(app)));
});

test('does not log a secret that arrives as an intent extra', async () => {
  const app = await createTestApp(OPTIONS);

  await app.sendIntent(INTENT_ACTIONS.start, { durationMin: LIFX_TOKEN });

  expect(await dumpAppOutput(app)).not.toMatch(new RegExp(joinSecrets(app)));
});

test('redacts secrets that the user pastes into a bug report', async () => {
  const app = await createTestApp(OPTIONS);
  app.phone.killProcess();

  const report = await getBugReport(app, `Tried ${joinSecrets(app)}`);

  expect(report).toContain('Tried [redacted]|[redacted]|[redacted]');
});
