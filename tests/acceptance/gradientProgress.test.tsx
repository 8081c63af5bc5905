import { MINUTE_MS } from '@/domain/localTime';

import { renderProfileEditor } from '../support/renderSchedules';

test('a test of 1500 K to 6500 K over 10 minutes is near 4000 K and 50 % after 5 minutes', async () => {
  const app = await renderProfileEditor({
    durationMin: 10,
    startColor: { mode: 'kelvin', kelvin: 1500 },
    endColor: { mode: 'kelvin', kelvin: 6500 },
    startBri: 1,
    endBri: 100,
  });

  await app.pressButton('Test profile');
  await app.advanceClockBy(5 * MINUTE_MS);

  const { on, color, brightness } = app.environment.getLightOutput('bedside');
  expect(on).toBe(true);
  expect(Math.abs(Number(color) - 4000)).toBeLessThanOrEqual(50);
  expect(Math.abs(brightness - 50)).toBeLessThanOrEqual(1);
});
