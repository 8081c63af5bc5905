import { dequal } from 'dequal';

import {
  clampStateToLight,
  getSunriseState,
  getTwilightState,
  TWILIGHT_START_STATE,
  type CurveState,
} from './curve';
import type { LightCommand, LightReading } from './light';
import { listControlledLights, type OpenRun, type RunLight, type RunLightStatus } from './openRun';
import type { SunriseProfile } from './profile';
import { getRunPhase, getSunriseProgress, START_TOLERANCE_MS, type RunTimeline } from './timeline';

/** Absorbs the rounding of a brightness that was read back from a light, in percent. */
const BRIGHTNESS_TOLERANCE = 0.5;

type SteppedRun = Pick<OpenRun, 'profile' | 'timeline' | 'stepIntervalMs'>;

interface Step {
  state: CurveState;
  transitionMs: number;
}

/** Returns the state at `sunriseStart`, which is the end state if the duration is 0. */
export function getSunriseStartState(profile: SunriseProfile, timeline: RunTimeline): CurveState {
  return getSunriseState(profile, getSunriseProgress(timeline, timeline.sunriseStart));
}

/** Returns the step to send at `now`: the value at the end of its transition, so that the light is on the curve. */
function getStep({ profile, timeline, stepIntervalMs }: SteppedRun, now: number): Step {
  const isInstant = timeline.sunriseEnd === timeline.sunriseStart;
  switch (getRunPhase(timeline, now)) {
    case 'twilight': {
      const endsAt = Math.min(now + stepIntervalMs, timeline.sunriseStart);
      const isLastStep = endsAt === timeline.sunriseStart && !isInstant;
      const state = isLastStep ? getSunriseState(profile, 0) : getTwilightState(profile);
      return { state, transitionMs: endsAt - now };
    }
    case 'sunrise': {
      const endsAt = Math.min(now + stepIntervalMs, timeline.sunriseEnd);
      return {
        state: getSunriseState(profile, getSunriseProgress(timeline, endsAt)),
        transitionMs: endsAt - now,
      };
    }
    case 'holding': {
      const isOnTime = isInstant && now <= timeline.sunriseEnd + START_TOLERANCE_MS;
      return { state: getSunriseState(profile, 1), transitionMs: isOnTime ? 0 : stepIntervalMs };
    }
  }
}

/** Returns the lights that take part at `now`. Lights without colour support skip twilight. */
export function listDueLights(run: OpenRun, connectionId: string, now: number): RunLight[] {
  const isTwilight = getRunPhase(run.timeline, now) === 'twilight';
  return listControlledLights(run, connectionId).filter((light) => light.supportsColor || !isTwilight);
}

export function needsReading({ status }: RunLight): boolean {
  return status === 'unread' || status === 'alreadyOn' || status === 'unconfirmed';
}

/** A light that is read as off stays `unread`, so that it is read again if its first command is interrupted. */
export function getStatusAfterReading(run: OpenRun, light: RunLight, reading: LightReading): RunLightStatus {
  if (run.trigger === 'test') return 'assumedOff';
  if (!reading.reachable) return light.status;
  if (!reading.on) return 'unread';
  const takesEveryLight = run.trigger === 'intent' || run.profile.endBri < run.profile.startBri;
  if (!takesEveryLight) return 'alreadyOn';
  return light.status === 'unconfirmed' ? 'active' : 'unread';
}

export function listFirstCommands(run: OpenRun, connectionId: string, now: number): LightCommand[] {
  const isTwilight = getRunPhase(run.timeline, now) === 'twilight';
  const state = isTwilight ? TWILIGHT_START_STATE : getSunriseStartState(run.profile, run.timeline);
  return listDueLights(run, connectionId, now)
    .filter(
      ({ status, initialReading }) => status === 'assumedOff' || (status === 'unread' && initialReading),
    )
    .map((light) => ({ light, action: { type: 'switchOn', state: clampStateToLight(state, light) } }));
}

function hasAcceptedState(light: RunLight, state: CurveState): boolean {
  return dequal(light.lastStep?.state, clampStateToLight(state, light));
}

function wouldDimLight({ initialReading }: RunLight, state: CurveState): boolean {
  return initialReading !== null && state.brightness < initialReading.brightness - BRIGHTNESS_TOLERANCE;
}

export function listStepCommands(run: OpenRun, connectionId: string, now: number): LightCommand[] {
  const { state, transitionMs } = getStep(run, now);
  const isTwilight = getRunPhase(run.timeline, now) === 'twilight';
  return listDueLights(run, connectionId, now)
    .filter((light) =>
      light.status === 'alreadyOn'
        ? !isTwilight && !wouldDimLight(light, state)
        : light.status === 'active' || light.status === 'unconfirmed',
    )
    .filter((light) => !hasAcceptedState(light, state))
    .map((light) => ({
      light,
      action: { type: 'fade', state: clampStateToLight(state, light), transitionMs },
    }));
}

/** Returns when the step after the one at `stepAt` is due, or null after the last. */
export function getNextStepAt(run: OpenRun, connectionId: string, stepAt: number): number | null {
  const { sunriseStart, sunriseEnd } = run.timeline;
  const stepIndex = Math.floor((stepAt - sunriseStart) / run.stepIntervalMs);
  const nextStepAt = sunriseStart + (stepIndex + 1) * run.stepIntervalMs;
  if (nextStepAt <= sunriseStart || nextStepAt < sunriseEnd) return nextStepAt;

  // A light that refused the last step is tried once more.
  const endState = getSunriseState(run.profile, 1);
  const isIncomplete = listControlledLights(run, connectionId).some(
    (light) => light.status !== 'alreadyOn' && !hasAcceptedState(light, endState),
  );
  return isIncomplete && stepAt < sunriseEnd ? sunriseEnd : null;
}
