import { dequal } from 'dequal';

import { openStorage, type Storage } from '@/storage/storage';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import { startApp } from '@dev/simulator/replayScenario';

import { SCHEDULE_EDIT_TYPES, type SoakEvent, type SoakScenario } from '../scenario/soakScenario';
import { HOUR_MS } from '../time';
import { applySoakEvent, setFaultActive, type Replay } from './applySoakEvent';
import { ClockApp } from './clockApp';
import { IoFaults } from './ioFaults';
import { observeBridge } from './observeBridge';
import { RunObserver } from './runObserver';
import type { SoakRecord } from './soakRecord';

const EDIT_TYPES = [...SCHEDULE_EDIT_TYPES, 'saveProfile', 'setFollowEnabled'];

/** Returns false if the phone is off, or if a failed write or process death prevented the edit. */
async function applyEdit(replay: Replay, storage: Storage, event: SoakEvent): Promise<boolean> {
  const { environment, ioFaults } = replay;
  if (!environment.phone.isPoweredOn) return false;
  const countIncidents = (): number => ioFaults.deaths.length + ioFaults.failedWriteCount;
  const readSettings = async (): Promise<unknown> => {
    const { follow, profiles, schedules } = await storage.loadAppData(environment.phone.createId);
    return [follow, profiles, schedules.map(({ name, enabled }) => ({ name, enabled }))];
  };

  // The app reconciles when it becomes visible, which precedes any edit.
  environment.phone.startBackgroundTask((engine) => engine.reconcileRuns());
  await environment.clock.advanceToStartOf(event.timestamp);
  const [incidentCount, settings] = [countIncidents(), await readSettings()];
  applySoakEvent(replay, event);
  await environment.clock.advanceToStartOf(event.timestamp);
  return countIncidents() === incidentCount || !dequal(await readSettings(), settings);
}

/** Returns the events that took effect. */
async function playEvents(replay: Replay, storage: Storage): Promise<SoakEvent[]> {
  const { scenario } = replay;
  const { clock } = replay.environment;
  for (const fault of scenario.faults) {
    clock.scheduleEvent(fault.startAt, () => setFaultActive(replay, fault, true));
    clock.scheduleEvent(fault.endAt, () => setFaultActive(replay, fault, false));
  }
  const lostEdits: SoakEvent[] = [];
  for (const event of scenario.events) {
    await clock.advanceToStartOf(event.timestamp);
    if (!EDIT_TYPES.includes(event.type)) applySoakEvent(replay, event);
    else if (!(await applyEdit(replay, storage, event))) lostEdits.push(event);
  }
  await clock.advanceTo(scenario.endAt);
  return scenario.events.filter((event) => !lostEdits.includes(event));
}

function describeError(error: unknown): string {
  return error instanceof Error && error.cause ? describeError(error.cause) : String(error);
}

/** Rejects if the app loops without virtual time advancing. */
export async function replaySoakScenario(scenario: SoakScenario): Promise<SoakRecord> {
  const environment = await createNodeEnvironment({ ...scenario, startAt: scenario.startAt - HOUR_MS });
  const { home, network, phone } = environment;
  try {
    const runObserver = new RunObserver(phone);
    const storage = await openStorage(phone.storage.database, phone.storage.keyValueStore);
    home.bridge.schedules.addForeignSchedules(scenario.foreignScheduleCount);
    await startApp(environment, { ...scenario, events: [] });
    network.latencyMs = scenario.latencyMs;
    const clockApp = new ClockApp(phone, scenario);
    const ioFaults = new IoFaults(phone, home.bridge);
    phone.ioInterceptor = (call, phase) => {
      runObserver.recordCall();
      ioFaults.interceptCall(call, phase);
    };

    const events = await playEvents({ scenario, environment, clockApp, ioFaults }, storage);
    const bridge = await observeBridge(environment, storage);
    const endAt = environment.clock.getCurrentTime();
    return {
      ...environment.getTrace(),
      scenario: { ...scenario, events, endAt },
      runs: runObserver.observeRuns(scenario, await storage.listRuns()),
      alarmRings: clockApp.rings,
      alarmAnnouncements: clockApp.announcements,
      deaths: ioFaults.deaths,
      failedWriteCount: ioFaults.failedWriteCount,
      hueCommands: ioFaults.hueCommands,
      wakeLockPeriods: phone.power.wakeLockPeriods.map((period) => ({ ...period })),
      errors: [
        ...(await storage.listLogEntries()).filter(({ level }) => level === 'error'),
        ...phone.records.taskErrors.map((error) => ({ timestamp: endAt, message: describeError(error) })),
      ],
      bridge,
    };
  } finally {
    await environment.closeEnvironment();
  }
}
