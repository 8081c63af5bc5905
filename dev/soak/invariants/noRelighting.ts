import type { LightChange } from '@dev/fake-services/fakeLight';

import { defineInvariant } from './invariant';
import { isTestRestore, listLightChanges, listOpenRuns, wasStateLost } from './recordQueries';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';

/** The user switched off a light that `run` had commanded. */
interface ManualOff extends LightChange {
  run: ObservedRun;
  firstCommand: LightChange;
  /** The command that next switched the light on, unless the user did. */
  relighting: LightChange | undefined;
}

function listManualOffs(record: SoakRecord): ManualOff[] {
  return record.lightChanges.flatMap((change) => {
    const run = change.origin === 'user' && !change.on ? listOpenRuns(record, change).at(-1) : undefined;
    if (!run) return [];
    const changes = listLightChanges(record, change.lightId);
    const index = changes.indexOf(change);
    const firstCommand = changes
      .slice(0, index)
      .find(({ origin, on, timestamp }) => origin !== 'user' && on && timestamp >= run.startAt);
    const nextOn = changes.slice(index).find(({ on }) => on);
    return firstCommand
      ? { ...change, run, firstCommand, relighting: nextOn?.origin === 'user' ? undefined : nextOn }
      : [];
  });
}

/** Only a later run may switch the light on again. */
export const noRelighting = defineInvariant<ManualOff>({
  listCases: listManualOffs,
  isSatisfied: ({ run, relighting }, record) =>
    !relighting || listOpenRuns(record, relighting).at(-1) !== run,
  exemptions: {
    restoredAfterTest: ({ relighting }, record) =>
      relighting !== undefined && isTestRestore(record, relighting),
    stateLost: ({ firstCommand: { timestamp } }, record) =>
      wasStateLost(record, { startAt: timestamp, endAt: timestamp }),
  },
  describeViolation: ({ lightId, relighting }) =>
    `lightId=${lightId} was switched on again after a manual off: origin=${relighting?.origin}`,
});
