import { type BugReportInput, createBugReport, type DiagnosticsSource } from '@/services/bugReport';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import type { Environment } from '@dev/environment/environment';
import { setUpApp } from '@dev/environment/setUpApp';
import { LIFX_TOKEN } from '@dev/fake-services/credentials';

let environment: Environment;

beforeAll(async () => {
  environment = await createNodeEnvironment();
  await setUpApp(environment, { selectedIds: ['bedside'] });
  await environment.setAlarm('07:00');
  await environment.advanceClockTo('08:00');
  await environment.runCommand(async (engine) => engine.logError('operation', new Error('Logged failure')));
});

afterAll(() => environment.closeEnvironment());

function createReport(input: Partial<BugReportInput>, overrides: Partial<DiagnosticsSource> = {}) {
  const { dependencies } = environment.phone.startProcess();
  return environment.runCommand((engine) =>
    createBugReport({ description: 'The light stayed off', includeLog: true, ...input }, dependencies, {
      ...engine,
      ...overrides,
    }),
  );
}

test.each([
  'The light stayed off',
  'Foredawn 1.0.0',
  'Android 16 (API 36)',
  'Google Pixel 9',
  'batteryExempt: true',
  'trigger=alarm state=done',
  'Logged failure',
])('contains "%s"', async (expected) => {
  expect(await createReport({})).toContain(expected);
});

test('omits the runs and the log without includeLog', async () => {
  expect(await createReport({ includeLog: false })).not.toMatch(/trigger=alarm|Logged failure/);
});

test('redacts a token in the description', async () => {
  expect(await createReport({ description: `My token is ${LIFX_TOKEN}` })).not.toContain(LIFX_TOKEN);
});

test('states the error of a section that cannot be read', async () => {
  const report = await createReport({}, { listRuns: () => Promise.reject(new Error('disk I/O error')) });

  expect(report).toContain('## Recent runs\nUnavailable: Error: disk I/O error');
});
