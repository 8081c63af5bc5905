import { createTestApp, type TestAppOptions } from './createTestApp';

export const WORK = { id: 'work', time: '06:45', targetIds: ['bedside', 'ceiling'], exportToBridge: true };

export async function createExportApp(time: string, options?: TestAppOptions) {
  const app = await createTestApp({
    profile: { autoOff: true, autoOffMin: 10 },
    schedules: [WORK],
    ...options,
  });
  await app.advanceClockTo(time);
  app.clearTrace();
  return app;
}
