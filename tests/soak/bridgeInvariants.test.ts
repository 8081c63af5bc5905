import {
  exportMatchesSchedule,
  foreignSchedulesKept,
  noOrphanedBridgeResource,
} from '@dev/soak/invariants/bridgeSchedules';
import { noUnplannedBridgeRun } from '@dev/soak/invariants/noUnplannedBridgeRun';
import type { BridgeContent } from '@dev/soak/replay/soakRecord';

import { createChange, createRecord, createRun, parseTime } from './testRecord';

const BRIDGE_SCHEDULE = { label: 'mark 1', wasEnabled: true };

/** By default the bridge holds exactly the one exported schedule. */
function createBridgeRecord(content: Partial<BridgeContent>) {
  return createRecord({
    requests: [{ timestamp: parseTime('00:00'), service: 'hue', method: 'POST' }],
    bridge: {
      exports: [{ id: 'work', enabled: true, targetIds: ['lamp'], mark: 'mark' }],
      schedules: [BRIDGE_SCHEDULE],
      groupLabels: [],
      foreignScheduleCount: 0,
      ...content,
    },
  });
}

test.each([
  ['a schedule of a deleted export', { exports: [] }],
  ['a group of a deleted export', { groupLabels: ['other'] }],
  ['a duplicate schedule', { schedules: [BRIDGE_SCHEDULE, BRIDGE_SCHEDULE] }],
])('%s violates noOrphanedBridgeResource', (_description, content) => {
  expect(noOrphanedBridgeResource(createBridgeRecord(content)).violations).toHaveLength(1);
});

test.each([
  ['a schedule that stays disabled', { schedules: [{ ...BRIDGE_SCHEDULE, wasEnabled: false }] }],
  ['an export without bridge schedules', { schedules: [] }],
])('%s violates exportMatchesSchedule', (_description, content) => {
  expect(exportMatchesSchedule(createBridgeRecord(content)).violations).toHaveLength(1);
});

test('a deleted schedule of another app violates foreignSchedulesKept', () => {
  expect(foreignSchedulesKept(createRecord({}, { foreignScheduleCount: 2 })).violations).toHaveLength(1);
});

test('a bridge command for a skipped occurrence violates noUnplannedBridgeRun', () => {
  const record = createRecord({
    runs: [createRun({ state: 'cancelled', reason: 'skipped', hasStarted: false })],
    lightChanges: [createChange('06:30', { origin: 'bridge' })],
  });

  expect(noUnplannedBridgeRun(record).violations).toHaveLength(1);
});
