import { screen } from '@testing-library/react-native';

import { renderSchedules, SCHOOL } from '../support/renderSchedules';

test('switching follow off removes the run of the phone alarm', async () => {
  const app = await renderSchedules();
  await app.setAlarm('07:00');

  await app.pressControl('switch', 'Follow phone alarm');

  expect((await app.getStatus()).upcomingRuns).toEqual([]);
  expect(screen.getByText("Your alarm won't start a sunrise")).toBeOnTheScreen();
});

test('stores active hours that cross midnight', async () => {
  const app = await renderSchedules();
  app.answerTimePicker('22:00', '10:00');

  await app.pressButton('Active hours, All day');
  await app.pressControl('switch', 'All day');
  await app.pressButton(/^Start,/);
  await app.pressButton(/^End,/);
  await app.pressButton('Done');

  expect(screen.getByText('22:00 – 10:00')).toBeOnTheScreen();
});

test('"All day" follows an alarm outside the previous active hours', async () => {
  const app = await renderSchedules({ follow: { activeStart: '05:00', activeEnd: '09:00' } });
  await app.setAlarm('14:00');

  await app.pressButton(/^Active hours/);
  await app.pressControl('switch', 'All day');
  await app.pressButton('Done');

  expect((await app.getStatus()).phoneAlarm.type).toBe('followed');
});

test('stores the chosen profile', async () => {
  const app = await renderSchedules({ profiles: [{ id: 'gentle' }, { id: 'quick', name: 'Quick' }] });

  await app.pressButton('Sunrise, Gentle');
  await app.pressControl('radio', /^Quick/);

  expect((await app.getStatus()).follow.profileId).toBe('quick');
});

test('stores the chosen lights', async () => {
  const app = await renderSchedules();

  await app.pressButton('Lights, All selected');
  await app.pressControl('checkbox', /^Floor lamp/);
  await app.pressButton('Done');

  expect(screen.getByRole('button', { name: 'Lights, Floor lamp' })).toBeOnTheScreen();
});

test('"All selected" stores empty target ids', async () => {
  const app = await renderSchedules({ follow: { targetIds: ['floor'] } });

  await app.pressButton('Lights, Floor lamp');
  await app.pressControl('radio', /^All selected/);
  await app.pressButton('Done');

  expect((await app.getStatus()).follow.targetIds).toEqual([]);
});

test('says when the phone alarm will lose a clash', async () => {
  const app = await renderSchedules({ schedules: [SCHOOL] });

  await app.setAlarm('07:20');

  expect(screen.getByText("Won't run tomorrow: “School” starts first on Bedside lamp")).toBeOnTheScreen();
});

test('has no light picker in IFTTT-only mode', async () => {
  await renderSchedules({ iftttOnlyMode: true });

  expect(screen.queryByRole('button', { name: /^Lights,/ })).toBeNull();
});
