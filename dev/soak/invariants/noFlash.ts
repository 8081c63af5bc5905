import type { ProfileColor, SunriseProfile } from '@/domain/profile';
import type { LightChange } from '@dev/fake-services/fakeLight';

import { REQUEST_TIMEOUT_MS } from '../scenario/scenarioQueries';
import { createInstant, hasOverlap } from '../time';
import { defineInvariant } from './invariant';
import { isTestRestore, listSwitchOns, MAX_BRIGHTNESS_ERROR, wasStateLost } from './recordQueries';
import type { SoakRecord } from '../replay/soakRecord';
import type { SoakLight } from '../scenario/soakScenario';

/** A white that is sent as xy reads back approximately. */
const MAX_MIRED_ERROR = 10;

function hasColor({ color }: LightChange, light: SoakLight, { mode, kelvin }: ProfileColor): boolean {
  if (light.type === 'dimmable') return true;
  if (mode === 'red' && light.supportsColor) return color === 'red';
  if (typeof color !== 'number') return false;
  const requestedKelvin = mode === 'red' ? light.minKelvin : kelvin;
  const clampedKelvin = Math.min(Math.max(requestedKelvin, light.minKelvin), light.maxKelvin);
  // As xy, a colour light also shows whites outside its range.
  const [minMired, maxMired] = [
    1e6 / Math.max(requestedKelvin, clampedKelvin),
    1e6 / Math.min(requestedKelvin, clampedKelvin),
  ];
  return 1e6 / color >= minMired - MAX_MIRED_ERROR && 1e6 / color <= maxMired + MAX_MIRED_ERROR;
}

function isFirstState(change: LightChange, light: SoakLight, profile: SunriseProfile): boolean {
  if (change.color === 'blue') return profile.twilightOn && change.brightness === 1;
  const [brightness, color] =
    profile.durationMin === 0 ? [profile.endBri, profile.endColor] : [profile.startBri, profile.startColor];
  return Math.abs(change.brightness - brightness) <= MAX_BRIGHTNESS_ERROR && hasColor(change, light, color);
}

function listPossibleProfiles(record: SoakRecord, change: LightChange): SunriseProfile[] {
  if (change.origin === 'app') {
    const sendPeriod = { startAt: change.timestamp - REQUEST_TIMEOUT_MS, endAt: change.timestamp };
    return record.runs
      .filter((run) => run.hasStarted && run.lightIds.includes(change.lightId) && hasOverlap(run, sendPeriod))
      .map((run) => run.profile);
  }
  // A bridge plays whichever version of a profile it last received.
  const { profiles, events } = record.scenario;
  return [...profiles, ...events.flatMap((event) => (event.type === 'saveProfile' ? event.profile : []))];
}

/** A light comes on without a transition and in the first state of a run, so its previous state never shows. */
export const noFlash = defineInvariant<LightChange>({
  listCases: listSwitchOns,
  isSatisfied: (change, record) =>
    change.transitionSec === 0 &&
    record.scenario.lights.some(
      (light) =>
        light.id === change.lightId &&
        listPossibleProfiles(record, change).some((profile) => isFirstState(change, light, profile)),
    ),
  exemptions: {
    restoredAfterTest: (change, record) => isTestRestore(record, change),
    /** The run that sent the command never reached the log, so its first state is unknown. */
    stateLost: ({ timestamp, transitionSec }, record) =>
      transitionSec === 0 && wasStateLost(record, createInstant(timestamp)),
  },
  describeViolation: ({ lightId, origin, brightness, color, transitionSec }) =>
    `lightId=${lightId} came on in no run's first state: origin=${origin} brightness=${brightness} color=${color} transitionSec=${transitionSec}`,
});
