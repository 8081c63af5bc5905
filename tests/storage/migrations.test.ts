import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';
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
