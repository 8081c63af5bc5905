import { HOUR_MS } from '@/domain/localTime';
import type { RunLog } from '@/domain/runLog';
import { openStorage } from '@/storage/storage';
import { createNodeEnvironment } from '@dev/environment/createNodeEnvironment';
import type { Environment } from '@dev/environment/environment';
import { createScheduleInput, setUpApp } from '@dev/environment/setUpApp';
import type { Trace } from '@dev/environment/trace';

import { applyEvent } from './applyEvent';
import type { Scenario } from './scenario';

type RunSummary = Pick<RunLog, 'trigger' | 'alarmAt' | 'state' | 'reason'>;

export interface ScenarioResult extends Trace {
  /** Oldest first. */
  runs: RunSummary[];
}

/** Rejects if one of the engine's commands or background tasks rejects. */
export async function replayScenario(scenario: Scenario): Promise<ScenarioResult> {
  const environment = await createNodeEnvironment({ ...scenario, startAt: scenario.startAt - HOUR_MS });
  const { clock, phone } = environment;
  try {
    await startApp(environment, scenario);
    for (const event of scenario.events) {
      await clock.advanceToStartOf(event.timestamp);
      applyEvent(environment, event);
    }
    await clock.advanceTo(scenario.endAt);
    if (phone.records.taskErrors.length > 0) throw phone.records.taskErrors[0];
    return { ...environment.getTrace(), runs: await readRuns(environment) };
  } finally {
    await environment.closeEnvironment();
  }
}

/** The set-up runs in an earlier process, so the app starts from storage at `startAt`. */
export async function startApp(environment: Environment, scenario: Scenario): Promise<void> {
  const { clock, home, phone } = environment;
  await setUpApp(environment, { ...scenario, schedules: [] });
  phone.powerOff();
  await clock.advanceTo(scenario.startAt);
  phone.powerOn();
  phone.startBackgroundTask(async (engine) => {
    for (const schedule of scenario.schedules)
      await engine.saveSchedule(createScheduleInput(engine, home, schedule));
  });
}

/** Reads the database directly, because starting the engine would reconcile the runs. */
async function readRuns({ phone }: Environment): Promise<RunSummary[]> {
  const storage = await openStorage(phone.storage.database, phone.storage.keyValueStore);
  const runs = await storage.listRuns();
  return runs.map(({ trigger, alarmAt, state, reason }) => ({ trigger, alarmAt, state, reason })).reverse();
}
