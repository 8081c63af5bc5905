import type { AppData } from '@/domain/appData';
import type { Identified } from '@/domain/collections';

import type { Queries } from './database';
import { readOpenRuns } from './runRepository';
import * as schema from './schema';
import { readRows, writeRows, type IdentifiedTable, type Row } from './tableRows';

/** The part of `AppData` that is in SQLite. */
export type DatabaseData = Omit<AppData, 'settings'>;

function omitId<Value extends Identified>({ id, ...fields }: Value): Omit<Value, 'id'> {
  return fields;
}

/** Returns null before the first write. */
export async function readAppData(queries: Queries): Promise<DatabaseData | null> {
  const [engineState] = await readRows(queries, schema.engineState);
  const [follow] = await readRows(queries, schema.alarmFollow);
  const [ifttt] = await readRows(queries, schema.iftttConfig);
  if (!engineState || !follow || !ifttt) return null;

  const bridges = await readRows(queries, schema.bridges);
  const lifxAccounts = await readRows(queries, schema.lifxAccounts);
  return {
    ...omitId(engineState),
    follow: omitId(follow),
    ifttt: omitId(ifttt),
    connections: [
      ...bridges.map((bridge) => ({ ...bridge, source: 'hue' as const })),
      ...lifxAccounts.map((account) => ({ ...account, source: 'lifx' as const })),
    ],
    targets: await readRows(queries, schema.lightTargets),
    profiles: await readRows(queries, schema.profiles),
    schedules: await readRows(queries, schema.schedules),
    bridgeExports: await readRows(queries, schema.bridgeExports),
    occurrences: await readRows(queries, schema.occurrences),
    openRuns: await readOpenRuns(queries),
  };
}

function createEngineStateRow(data: DatabaseData): Row<typeof schema.engineState> {
  return {
    id: schema.SINGLETON_ID,
    installationId: data.installationId,
    alarmTracking: data.alarmTracking,
    alarmSourcePackages: data.alarmSourcePackages,
    lastFailedRun: data.lastFailedRun,
    checkedOccurrenceKeys: data.checkedOccurrenceKeys,
    lightsCheckedAt: data.lightsCheckedAt,
  };
}

/** Writes what differs between `storedData` and `newData`, except the runs. */
export async function writeAppData(
  queries: Queries,
  storedData: DatabaseData | null,
  newData: DatabaseData,
): Promise<void> {
  const writeTable = <Table extends IdentifiedTable>(
    table: Table,
    getRows: (data: DatabaseData) => Row<Table>[],
  ): Promise<void> => writeRows(queries, table, storedData ? getRows(storedData) : [], getRows(newData));

  await writeTable(schema.engineState, (data) => [createEngineStateRow(data)]);
  await writeTable(schema.alarmFollow, (data) => [{ id: schema.SINGLETON_ID, ...data.follow }]);
  await writeTable(schema.iftttConfig, (data) => [{ id: schema.SINGLETON_ID, ...data.ifttt }]);
  await writeTable(schema.bridges, (data) => data.connections.filter((item) => item.source === 'hue'));
  await writeTable(schema.lifxAccounts, (data) => data.connections.filter((item) => item.source === 'lifx'));
  await writeTable(schema.lightTargets, (data) => data.targets);
  await writeTable(schema.profiles, (data) => data.profiles);
  await writeTable(schema.schedules, (data) => data.schedules);
  await writeTable(schema.bridgeExports, (data) => data.bridgeExports);
  await writeTable(schema.occurrences, (data) => data.occurrences);
}
