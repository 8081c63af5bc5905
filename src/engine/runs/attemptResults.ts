import { detectManualChanges } from '@/domain/autoOff';
import { getById } from '@/domain/collections';
import { CLOCK_SKEW_MARGIN_MS } from '@/domain/exportPlanning';
import type { LightCommand, LightReading } from '@/domain/light';
import { SECOND_MS } from '@/domain/localTime';
import { listControlledLights, type OpenRun, type RunConnection } from '@/domain/openRun';
import { getNextStepAt, getStatusAfterReading, listDueLights, needsReading } from '@/domain/steps';
import { getWakeEnd, STEP_INTERVAL_MS } from '@/domain/timeline';

import { setConnectionStatus } from '../connections/connectionStatus';
import type { EngineState } from '../engineState';
import { addConnectionEvent, addLightEvent } from './runEvents';
import { markFailed } from './runLifecycle';

const RETRY_COUNT = 3;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Stands for a light that its connection no longer lists. */
const UNLISTED_READING: LightReading = { reachable: false, on: false, brightness: 0, color: null };

/** The drafts that the result of one attempt changes. */
export interface AttemptScope {
  draft: EngineState;
  run: OpenRun;
  connection: RunConnection;
  startedAt: number;
  now: number;
}

export type Readings = Map<string, LightReading>;

export function recordInitialReadings(
  { run, connection, startedAt, now }: AttemptScope,
  readings: Readings,
): void {
  const lights = listDueLights(run, connection.id, startedAt).filter(needsReading);
  for (const light of lights) {
    const reading = readings.get(light.remoteId) ?? UNLISTED_READING;
    light.status = getStatusAfterReading(run, light, reading);
    light.initialReading = reading;
  }
  addLightEvent(
    run,
    'alreadyOn',
    lights.filter(({ status, lastStep }) => status === 'alreadyOn' && !lastStep),
    now,
  );
  addLightEvent(
    run,
    'notResponding',
    lights.filter(({ initialReading }) => !initialReading?.reachable),
    now,
  );
}

export function recordManualChanges({ run, connection, startedAt }: AttemptScope, readings: Readings): void {
  connection.lastPollAt = startedAt;
  // The bridge may not have switched the lights on yet.
  if (connection.drivenByBridge && startedAt < run.timeline.sunriseStart + CLOCK_SKEW_MARGIN_MS) return;
  for (const light of listControlledLights(run, connection.id)) {
    const reading = readings.get(light.remoteId) ?? UNLISTED_READING;
    Object.assign(light, detectManualChanges(run, light, reading, startedAt));
  }
}

export function recordAcceptedCommands({ run, now }: AttemptScope, commands: LightCommand[]): void {
  for (const {
    light: { id },
    action,
  } of commands) {
    const light = getById(run.lights, id);
    if (light.status === 'takenOver') continue;
    if (action.type === 'switchOn') {
      const wasUnreachable = light.status === 'unread' && !light.initialReading?.reachable;
      light.status = wasUnreachable ? 'unconfirmed' : 'active';
      light.lastStep = { state: action.state, endsAt: now };
      light.wasReadOff = false;
    } else if (action.type === 'fade') {
      if (light.status === 'alreadyOn') light.status = 'active';
      light.lastStep = { state: action.state, endsAt: now + action.transitionMs };
      light.differsFromLastStep = false;
    }
  }
  const listLights = (type: LightCommand['action']['type']): LightCommand['light'][] =>
    commands.filter(({ action }) => action.type === type).map(({ light }) => light);
  addLightEvent(run, 'switchedOff', listLights('switchOff'), now);
  addLightEvent(run, 'restored', listLights('restore'), now);
}

export function closeConnection(connection: RunConnection): void {
  connection.stage = 'closed';
  connection.nextAttemptAt = null;
}

export function recordSuccess(
  { draft, run, connection, startedAt, now }: AttemptScope,
  sentRequest: boolean,
): void {
  if (sentRequest) setConnectionStatus(draft, connection.id, 'ok', now);
  if (sentRequest && connection.failureCount > 0) addConnectionEvent(run, 'recovered', connection, now);
  connection.failureCount = 0;
  connection.lastAttemptAt = startedAt;
  if (connection.stage === 'final') closeConnection(connection);
  else connection.nextAttemptAt = getNextStepAt(run, connection.id, startedAt);
}

export function recordUnauthorized({ draft, run, connection, now }: AttemptScope, message: string): void {
  closeConnection(connection);
  setConnectionStatus(draft, connection.id, 'unauthorized', now);
  addConnectionEvent(run, 'unauthorized', connection, now);
  run.error ??= message;
  markFailed(draft, run, 'unauthorized', connection.name);
}

/** `retryAt` is the end of a rate limit, if there is one. */
export function recordFailure(scope: AttemptScope, message: string, retryAt: number | null): void {
  const { draft, run, connection, startedAt, now } = scope;
  connection.failureCount += 1;
  connection.lastAttemptAt = startedAt;
  if (connection.failureCount === 1) addConnectionEvent(run, 'retrying', connection, now);
  if (!connection.retriesExhausted && connection.failureCount <= RETRY_COUNT) {
    connection.nextAttemptAt = Math.max(startedAt + RETRY_INTERVAL_MS, retryAt ?? 0);
    return;
  }

  setConnectionStatus(draft, connection.id, 'unreachable', now);
  if (!connection.retriesExhausted) {
    connection.retriesExhausted = true;
    addConnectionEvent(run, 'unreachable', connection, now);
    run.error ??= message;
    markFailed(draft, run, 'unreachable', connection.name);
  }
  const nextAttemptAt = Math.max(startedAt + STEP_INTERVAL_MS, retryAt ?? 0);
  connection.nextAttemptAt =
    nextAttemptAt <= getWakeEnd(run.timeline) && !run.lightsReleased ? nextAttemptAt : null;
  if (connection.stage === 'final') closeConnection(connection);
}

export function retryImmediately({ connection, now }: AttemptScope): void {
  if (connection.nextAttemptAt !== null) connection.nextAttemptAt = now;
}
