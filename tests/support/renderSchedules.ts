import type { AppSetup, ProfileDescription, ScheduleDescription } from '@dev/environment/setUpApp';

import { renderApp } from './renderApp';

export const SCHOOL: ScheduleDescription = {
  id: 'school',
  name: 'School',
  time: '07:10',
  weekdays: [1, 2, 3, 4, 5],
  targetIds: ['bedside'],
};

/** Renders the Schedules tab on a Monday at 22:41, with the bedside lamp selected. */
export async function renderSchedules(setup: AppSetup = {}) {
  const app = await renderApp({ setup: { selectedIds: ['bedside'], ...setup } });
  await app.openTab('Schedules');
  return app;
}

/** Renders the editor of `SCHOOL`, stored with `changes`. */
export async function renderScheduleEditor(changes: Partial<ScheduleDescription> = {}, setup: AppSetup = {}) {
  const app = await renderSchedules({ schedules: [{ ...SCHOOL, ...changes }], ...setup });
  await app.pressButton(/School/);
  return app;
}

export async function renderNewSchedule(setup: AppSetup = {}) {
  const app = await renderSchedules(setup);
  await app.pressButton('New schedule');
  return app;
}

/** Renders the editor of the follow profile, stored with `changes`. */
export async function renderProfileEditor(changes: Partial<ProfileDescription> = {}, setup: AppSetup = {}) {
  const app = await renderSchedules({ profiles: [{ id: 'gentle', ...changes }], ...setup });
  await app.pressButton(/^Sunrise,/);
  await app.pressButton('Edit profile');
  return app;
}
