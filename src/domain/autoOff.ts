import { clampKelvin, clampStateToLight, getCurveState } from './curve';
import type { LightCommand, LightReading, LightState } from './light';
import { MINUTE_MS, SECOND_MS } from './localTime';
import { listControlledLights, type OpenRun, type RunConnection, type RunLight } from './openRun';

const MIN_POLL_INTERVAL_MS = MINUTE_MS;
const MAX_POLL_COUNT = 30;
/** Leaves time to disable a bridge's auto-off schedule after the last read. */
const BRIDGE_POLL_LEAD_MS = 10 * SECOND_MS;
/** A light may report an intermediate value until this long after a transition. */
const SETTLING_TIME_MS = MINUTE_MS;
const MAX_BRIGHTNESS_DIFFERENCE = 10;
const MAX_MIRED_DIFFERENCE = 20;

/** Returns when the connection's lights are next read while the run awaits auto-off, or null if they are not. */
export function getNextPollAt(run: OpenRun, connection: RunConnection): number | null {
  const { sunriseEnd, autoOffAt } = run.timeline;
  if (autoOffAt === null || connection.stage !== 'steps' || connection.failureCount > 0) return null;
  if (listControlledLights(run, connection.id).length === 0) return null;

  const intervalMs = Math.max(MIN_POLL_INTERVAL_MS, Math.ceil((autoOffAt - sunriseEnd) / MAX_POLL_COUNT));
  const lastPollAt = connection.lastPollAt ?? sunriseEnd - intervalMs;
  const nextPollAt = sunriseEnd + (Math.floor((lastPollAt - sunriseEnd) / intervalMs) + 1) * intervalMs;
  if (nextPollAt < autoOffAt) return nextPollAt;

  const bridgePollAt = autoOffAt - BRIDGE_POLL_LEAD_MS;
  return connection.autoOffDriver === 'bridge' && lastPollAt < bridgePollAt ? bridgePollAt : null;
}

function differsFromState(reading: LightReading, state: LightState, light: RunLight): boolean {
  if (Math.abs(reading.brightness - state.brightness) > MAX_BRIGHTNESS_DIFFERENCE) return true;
  if (typeof state.color !== 'number' || reading.color === null) return false;
  if (reading.color.mode !== 'kelvin') return true;
  // A white that was sent as xy may lie outside the light's colour temperature range.
  return Math.abs(1e6 / clampKelvin(reading.color.kelvin, light) - 1e6 / state.color) > MAX_MIRED_DIFFERENCE;
}

/** A step can take effect without being recorded, if the process dies or the response is lost. */
function matchesLaterStep(
  run: OpenRun,
  light: RunLight,
  reading: LightReading,
  lastStepEnd: number,
): boolean {
  const { profile, timeline } = run;
  for (let stepEnd = timeline.sunriseEnd; stepEnd > lastStepEnd; stepEnd -= SECOND_MS) {
    const state = clampStateToLight(getCurveState(profile, timeline, stepEnd), light);
    if (!differsFromState(reading, state, light)) return true;
  }
  return false;
}

type ManualChanges = Pick<RunLight, 'wasReadOff' | 'wasTurnedOn' | 'differsFromLastStep'>;

/** Returns the fields of `light` that `reading`, taken at `readAt`, changes. */
export function detectManualChanges(
  run: OpenRun,
  light: RunLight,
  reading: LightReading,
  readAt: number,
): Partial<ManualChanges> {
  const { sunriseEnd } = run.timeline;
  if (!reading.reachable || readAt < sunriseEnd) return {};
  if (!reading.on) return { wasReadOff: true, differsFromLastStep: false };

  const { lastStep } = light;
  const hasSettled = lastStep !== null && readAt >= Math.max(sunriseEnd, lastStep.endsAt) + SETTLING_TIME_MS;
  return {
    wasTurnedOn: light.wasReadOff,
    differsFromLastStep:
      hasSettled &&
      differsFromState(reading, lastStep.state, light) &&
      !matchesLaterStep(run, light, reading, lastStep.endsAt),
  };
}

export function wasChangedByUser(light: ManualChanges): boolean {
  return light.wasTurnedOn || light.differsFromLastStep;
}

/** Returns the commands that end the run: the restore after a test, or auto-off. */
export function listFinalCommands(run: OpenRun, connectionId: string): LightCommand[] {
  const lights = listControlledLights(run, connectionId);
  if (run.trigger === 'test') {
    return lights.flatMap((light) => {
      const reading = light.initialReading;
      if (!reading) return [];
      return {
        light,
        action: { type: 'restore', reading: { ...reading, on: reading.on && reading.reachable } },
      };
    });
  }
  if (run.timeline.autoOffAt === null) return [];
  return lights
    .filter((light) => !wasChangedByUser(light))
    .map((light) => ({ light, action: { type: 'switchOff' } }));
}
