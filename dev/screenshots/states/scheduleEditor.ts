import type { PreviewDriver, ScreenshotState } from '../previewDriver';
import { createSchedulesState, removeTargets } from '../scheduleSetup';

const NO_CONNECTIONS = { connections: [], selectedIds: [], schedules: [] };

function createEditorState(
  name: string,
  scheduleName: string,
  continueState?: ScreenshotState['prepareState'],
): ScreenshotState {
  return createSchedulesState(`schedule-editor-${name}`, {}, async (driver) => {
    await driver.pressButton(scheduleName);
    await continueState?.(driver);
  });
}

async function startExportWithTimeout(driver: PreviewDriver): Promise<void> {
  await driver.changeEnvironment((environment) => environment.setFault('hue', 'timeout'));
  await driver.pressControl('switch', 'Export to bridge');
  await driver.pressButton('Save');
}

export const states: ScreenshotState[] = [
  createSchedulesState('schedule-editor-new', { schedules: [] }, (driver) =>
    driver.pressButton('New schedule'),
  ),
  createEditorState('edit', 'Long run'),
  createEditorState('skipped', 'Long run', (driver) => driver.pressButton('Skip')),
  createEditorState('delete', 'Long run', (driver) => driver.pressButton('Delete schedule')),
  createEditorState('loses-clash', 'School', (driver) => driver.setAlarm('07:00')),
  createEditorState('wins-clash', 'School', (driver) => driver.setAlarm('07:20')),
  createEditorState('exporting', 'School', startExportWithTimeout),
  createEditorState('export-failed', 'School', async (driver) => {
    await startExportWithTimeout(driver);
    await driver.advanceClockBy(60_000);
  }),
  createEditorState('no-weekday', 'Long run', async (driver) => {
    await driver.pressControl('checkbox', 'Saturday');
    await driver.pressButton('Save');
  }),
  createEditorState('discard', 'Long run', async (driver) => {
    await driver.pressControl('checkbox', 'Sunday');
    await driver.pressButton('Close');
  }),
  createEditorState('missing-target', 'Long run', async (driver) => {
    await removeTargets(driver);
    await driver.pressButton(/^Lights,/);
  }),
  createSchedulesState('schedule-editor-no-lights', NO_CONNECTIONS, async (driver) => {
    await driver.pressButton('New schedule');
    await driver.pressButton('Save');
  }),
  createSchedulesState('schedule-editor-empty-picker', NO_CONNECTIONS, async (driver) => {
    await driver.pressButton('New schedule');
    await driver.pressButton(/^Lights,/);
  }),
  createSchedulesState('schedule-editor-ifttt-only', { ...NO_CONNECTIONS, iftttOnlyMode: true }, (driver) =>
    driver.pressButton('New schedule'),
  ),
];
