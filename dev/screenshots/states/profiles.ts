import type { SunriseProfile } from '@/domain/profile';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';
import { createSchedulesState } from '../scheduleSetup';

function createListState(name: string, ...buttonNames: string[]): ScreenshotState {
  return createSchedulesState(`profiles-${name}`, {}, async (driver) => {
    for (const buttonName of [/^Sunrise,/, 'All profiles', ...buttonNames])
      await driver.pressButton(buttonName);
  });
}

function createEditorState(
  name: string,
  profile: Partial<SunriseProfile>,
  continueState?: ScreenshotState['prepareState'],
): ScreenshotState {
  const setup = { profiles: [{ id: 'gentle', name: 'Gentle', ...profile }], schedules: [] };
  return createSchedulesState(`profile-editor-${name}`, setup, async (driver) => {
    await driver.pressButton(/^Sunrise,/);
    await driver.pressButton('Edit profile');
    await continueState?.(driver);
  });
}

function scrollToEnd({ page }: PreviewDriver): Promise<void> {
  return page.getByText('White-only lights skip').scrollIntoViewIfNeeded();
}

export const states: ScreenshotState[] = [
  createListState('list'),
  createListState('menu', 'Options for Gentle'),
  createListState('rename', 'Options for Gentle', 'Rename'),
  createListState('delete-in-use', 'Options for Gentle', 'Delete'),
  createEditorState('red', { twilightOn: true }),
  createEditorState(
    'kelvin',
    {
      startColor: { mode: 'kelvin', kelvin: 2200 },
      endColor: { mode: 'kelvin', kelvin: 4000 },
      startBri: 20,
      endBri: 80,
      durationMin: 20,
      autoOff: false,
    },
    ({ page }) => page.getByRole('slider', { name: 'End temperature' }).scrollIntoViewIfNeeded(),
  ),
  createEditorState('revealed', { autoOff: false }, async (driver) => {
    await driver.pressControl('switch', 'Twilight');
    await driver.pressControl('switch', 'Auto-off');
    await scrollToEnd(driver);
  }),
  createEditorState('zero-duration', { durationMin: 0, twilightOn: true }),
  createEditorState('early-auto-off', { durationMin: 60, autoOffMin: 10 }, scrollToEnd),
  createEditorState('test-playing', {}, async (driver) => {
    await driver.pressButton('Test profile');
    await driver.advanceClockTo('22:53');
  }),
];
