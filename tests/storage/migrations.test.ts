import { readFileSync } from 'node:fs';

import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import { openSqlJsDatabase } from '@dev/fake-phone/sqlJsDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1'];

async function openFirstVersion() {
  const connection = await openSqlJsDatabase();
  const database = createDatabase(connection);
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return { database, readNotes: () => connection.executeStatement('SELECT * FROM notes', []) };
}

test('applies only the migrations after the stored version', async () => {
  const { database, readNotes } = await openFirstVersion();

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readNotes()).toEqual([['kept', 1]]);
});

test('rolls back a migration that fails halfway', async () => {
  const { database, readNotes } = await openFirstVersion();

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'INVALID']]),
  ).rejects.toThrow();

  expect(await readNotes()).toEqual([['kept']]);
});

test('refuses a database from a later release', async () => {
  const { database } = await openFirstVersion();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    'Database version 1 is newer than the supported version 0',
  );
});

test('opens a database of format version 1 whole', async () => {
  const environment = await createNodeEnvironment({ startAt: '2027-01-12T06:45:10+01:00' });
  const [, ...statements] = readFileSync(`${__dirname}/version1.sql`, 'utf8').trim().split('\n');
  for (const statement of statements)
    await environment.phone.storage.database.executeStatement(statement, []);

  await environment.setAlarm('07:00');

  expect(await environment.getStatus()).toMatchObject({
    connections: [{ source: 'hue' }, { source: 'lifx' }],
    targets: [{ name: 'Bedside lamp', selected: true }, { name: 'Floor lamp' }],
    profiles: [{ name: 'Gentle' }],
    schedules: [{ name: 'Work', time: '23:30' }],
    exportStatuses: { work: 'exported' },
    ifttt: { enabled: true },
    openRuns: [{ trigger: 'alarm', state: 'sunrise' }],
  });
});
