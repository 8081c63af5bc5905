import type { LightChange } from '@dev/fake-services/fakeLight';

import { defineInvariant } from './invariant';
import { listLightChanges, listOpenRuns, MAX_BRIGHTNESS_ERROR } from './recordQueries';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import { hasEvent } from '../scenario/scenarioQueries';

/** A command of a rising alarm or schedule run to a light that is on. */
interface Step extends LightChange {
  run: ObservedRun;
  previous: LightChange;
}

/** An IKEA bulb receives its colour in a separate command, which says nothing about brightness. */
function listBrightnessChanges(record: SoakRecord, lightId: string): LightChange[] {
  return listLightChanges(record, lightId).filter(({ on, brightness, color, origin }, index, changes) => {
    const previous = changes[index - 1];
    return origin === 'user' || color === 'blue' || on !== previous?.on || brightness !== previous.brightness;
  });
}

function listSteps(record: SoakRecord): Step[] {
  return record.scenario.lights.flatMap(({ id }) =>
    listBrightnessChanges(record, id).flatMap((change, index, changes) => {
      const previous = changes[index - 1];
      const run = listOpenRuns(record, change).at(-1);
      if (change.origin !== 'app' || !change.on || !previous?.on || !run) return [];
      const isPlanned = run.trigger === 'alarm' || run.trigger === 'schedule';
      return isPlanned && run.profile.endBri >= run.profile.startBri ? { ...change, run, previous } : [];
    }),
  );
}

export const noDimming = defineInvariant<Step>({
  listCases: listSteps,
  isSatisfied: ({ brightness, previous }) => brightness >= previous.brightness - 2 * MAX_BRIGHTNESS_ERROR,
  exemptions: {
    /** Twilight ends with a fade to the start state. */
    twilightEnded: ({ run, previous }) => previous.color === 'blue' && previous.timestamp >= run.startAt,
    /** A light that follows the curve is not read again during the sunrise. */
    raisedByUser: ({ run, previous }) => previous.origin === 'user' && previous.timestamp >= run.startAt,
    /** `noUnplannedBridgeRun` judges that command. */
    raisedByBridge: ({ run, previous }) => previous.origin === 'bridge' && previous.timestamp >= run.startAt,
    /** A run treats the lights of a test as off. */
    takenFromTest: ({ run, previous }, record) =>
      listOpenRuns(record, { ...previous, timestamp: run.startAt }).some(({ trigger }) => trigger === 'test'),
    /** The curve follows the phone's clock. */
    clockSetBack: ({ previous, timestamp }, { scenario }) =>
      hasEvent(scenario, ['shiftClock'], { startAt: previous.timestamp, endAt: timestamp }),
  },
  describeViolation: ({ lightId, brightness, previous }) =>
    `lightId=${lightId} was dimmed from ${previous.brightness} to ${brightness}`,
});
