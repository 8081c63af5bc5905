import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';

const LONG_RUN = { id: 'run', name: 'Long run', time: '08:15', weekdays: [6], targetIds: ['bedside'] };
const SCHOOL = { id: 'school', name: 'School', time: '07:10', targetIds: ['bedside'] };

test('opens the app that set the alarm from the row that names it', async () => {
  const app = await renderHome();
  await app.runInAct((environment) => environment.setAlarm('07:30', 'com.urbandroid.sleep'));

  await app.pressButton('Phone alarm · 07:30, Sleep as Android · Bedroom');

  expect(app.environment.phone.records.openedApps).toEqual(['com.urbandroid.sleep']);
});

test('shows a toast if the clock app cannot be opened', async () => {
  const app = await renderApp({ setup: {}, beforeLaunch: ({ phone }) => phone.settings.appLabels.clear() });

  await app.pressButton('Open your clock app');

  expect(screen.getByText("Couldn't open your clock app")).toBeOnTheScreen();
});

test('names the app that hides the alarm', async () => {
  const app = await renderApp({ setup: {} });

  await app.runInAct((environment) => environment.setAlarm('23:50', 'com.android.providers.calendar'));

  expect(screen.getByText('Calendar hides any later alarm until 23:50 today.')).toBeOnTheScreen();
});

test('shows the alarm as not followed while follow is off', async () => {
  await renderHome({ follow: { enabled: false } });

  expect(screen.getByText('No sunrise planned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone alarm · 07:00, Clock · Not followed')).toBeOnTheScreen();
});

test('shows the next schedule together with "No alarm found"', async () => {
  await renderApp({ setup: { schedules: [LONG_RUN] } });

  expect(screen.getByLabelText(/^Sunrise starts on Saturday at 07:45/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Long run · Sat 08:15, Next schedule · Bedside lamp')).toBeOnTheScreen();
  expect(screen.getByText('No alarm found')).toBeOnTheScreen();
});

test('says which sunrise loses a clash, and why', async () => {
  await renderHome({ schedules: [SCHOOL] });

  expect(screen.getByText("Won't run tomorrow: your alarm starts first on Bedside lamp")).toBeOnTheScreen();
});

test('leaves the lights off after Skip', async () => {
  const app = await renderHome();

  await app.pressButton('Skip the next sunrise');
  await app.reopenAppAt('06:45');

  expect(screen.getByText('Sunrise skipped')).toBeOnTheScreen();
  expect(app.environment.getLightOutput('bedside').on).toBe(false);
});

test('plans the sunrise again after Undo', async () => {
  const app = await renderHome();
  await app.pressButton('Skip the next sunrise');

  await app.pressButton(/^Undo/);

  expect(screen.getByLabelText(/^Sunrise starts tomorrow at 06:30/)).toBeOnTheScreen();
});

test('offers no Undo once the skipped run would have started', async () => {
  const app = await renderHome();
  await app.pressButton('Skip the next sunrise');

  await app.reopenAppAt('06:30');

  expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
});

test('counts down to the sunrise', async () => {
  const app = await renderHome();

  await app.advanceClockTo('23:00');

  expect(screen.getByText('in 7 h 30 min')).toBeOnTheScreen();
});

test('uses the 12-hour clock after the user selects it in the system settings', async () => {
  const app = await renderHome();

  app.environment.phone.settings.uses24HourClock = false;
  await app.resumeApp();

  expect(screen.getByLabelText(/^Sunrise starts tomorrow at 6:30 AM/)).toBeOnTheScreen();
});

test('confirms that the lights of the next sunrise answered', async () => {
  await renderHome();

  expect(screen.getByText('3 lights ready · checked 22:41')).toBeOnTheScreen();
});
