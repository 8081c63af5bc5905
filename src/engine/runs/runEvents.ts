import type { Light } from '@/domain/light';
import type { RunConnection } from '@/domain/openRun';
import type { ConnectionEventType, LightEventType, RunEventDetail, RunLog } from '@/domain/runLog';

/** Bounds the log of a connection that fails and recovers repeatedly. */
const MAX_EVENTS_PER_CONNECTION_AND_TYPE = 5;

export function addRunEvent(run: RunLog, detail: RunEventDetail, timestamp: number): void {
  run.events.push({ ...detail, timestamp });
}

export function addRunEventOnce(run: RunLog, detail: RunEventDetail, timestamp: number): void {
  if (!run.events.some((event) => event.type === detail.type)) addRunEvent(run, detail, timestamp);
}

/** Names each light at most once per `type`. */
export function addLightEvent(run: RunLog, type: LightEventType, lights: Light[], timestamp: number): void {
  if (lights.length === 0) return;
  const loggedNames = run.events.flatMap((event) => (event.type === type ? event.lightNames : []));
  const lightNames = lights.map((light) => light.name).filter((name) => !loggedNames.includes(name));
  if (lightNames.length > 0) addRunEvent(run, { type, lightNames }, timestamp);
}

export function addConnectionEvent(
  run: RunLog,
  type: ConnectionEventType,
  connection: RunConnection,
  timestamp: number,
): void {
  const equalEvents = run.events.filter(
    (event) => event.type === type && event.connectionId === connection.id,
  );
  if (equalEvents.length < MAX_EVENTS_PER_CONNECTION_AND_TYPE) {
    addRunEvent(run, { type, connectionId: connection.id, connectionName: connection.name }, timestamp);
  }
}
