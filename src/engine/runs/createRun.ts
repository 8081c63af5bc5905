import { getStartTimeline } from '@/domain/clashes';
import { getConnectionName, type Connection } from '@/domain/connection';
import { clampStateToLight, getSunriseState } from '@/domain/curve';
import type { Light } from '@/domain/light';
import type { OpenRun, RunConnection, RunLight } from '@/domain/openRun';
import type { RunRequest } from '@/domain/plannedRun';
import { getRunIdentity, type RunLog } from '@/domain/runLog';
import { getRunPhase } from '@/domain/timeline';

import { addConnectionEvent, addLightEvent, addRunEvent } from './runEvents';

export function createRunLog(id: string, request: RunRequest): RunLog {
  const { occurrenceKey, profile, targetNames, timeline } = request;
  return {
    ...getRunIdentity(request),
    id,
    occurrenceKey,
    startedAt: timeline.runStart,
    closedAt: null,
    state: getRunPhase(timeline, timeline.runStart),
    reason: null,
    error: null,
    clashWinner: null,
    profile,
    targetNames,
    timeline,
    events: [],
  };
}

function createRunLight(light: Light, request: RunRequest): RunLight {
  const runLight: RunLight = {
    ...light,
    status: 'unread',
    initialReading: null,
    lastStep: null,
    wasReadOff: false,
    wasTurnedOn: false,
    differsFromLastStep: false,
  };
  if (!request.drivingBridgeIds.includes(light.parentId)) return runLight;

  const state = clampStateToLight(getSunriseState(request.profile, 1), light);
  return { ...runLight, status: 'active', lastStep: { state, endsAt: request.timeline.sunriseEnd } };
}

function createRunConnection(connection: Connection, request: RunRequest, now: number): RunConnection {
  const drivenByBridge = request.drivingBridgeIds.includes(connection.id);
  return {
    id: connection.id,
    name: getConnectionName(connection),
    drivenByBridge,
    autoOffDriver: drivenByBridge ? 'bridge' : 'phone',
    stage: 'steps',
    nextAttemptAt: drivenByBridge ? null : now,
    lastAttemptAt: null,
    lastPollAt: null,
    failureCount: 0,
    retriesExhausted: false,
  };
}

export interface RunOptions {
  id: string;
  now: number;
  stepIntervalMs: number;
}

export function createOpenRun(request: RunRequest, connections: Connection[], options: RunOptions): OpenRun {
  const { id, now, stepIntervalMs } = options;
  const timeline = getStartTimeline(request, now);
  const run: OpenRun = {
    ...createRunLog(id, { ...request, timeline }),
    stepIntervalMs,
    lightsReleased: false,
    cancelledAt: null,
    lights: request.lights.map((light) => createRunLight(light, request)),
    connections: connections
      .filter((connection) => request.lights.some((light) => light.parentId === connection.id))
      .map((connection) => createRunConnection(connection, request, now)),
  };

  for (const connection of run.connections) {
    if (connection.drivenByBridge) addConnectionEvent(run, 'drivenByBridge', connection, run.startedAt);
  }
  if (timeline.sunriseStart !== request.timeline.sunriseStart) addRunEvent(run, { type: 'startedLate' }, now);
  if (run.state === 'twilight') {
    addRunEvent(run, { type: 'twilightStarted' }, run.startedAt);
    const whiteLights = run.lights.filter((light) => !light.supportsColor);
    addLightEvent(run, 'twilightSkipped', whiteLights, run.startedAt);
  }
  return run;
}
