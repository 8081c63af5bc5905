import type { LightChange } from '@dev/fake-services/fakeLight';

import { listFaults, losesResponses } from '../scenario/scenarioQueries';
import { createInstant } from '../time';
import { defineInvariant } from './invariant';
import { REACTION_TIME_MS } from './reactionTime';
import {
  getPlayedPeriod,
  hasDeath,
  isTestRestore,
  listLightChanges,
  listOpenRuns,
  wasStateLost,
} from './recordQueries';
import type { ObservedRun, SoakRecord } from '../replay/soakRecord';

/** The user switched off a light that `run` had commanded. */
interface ManualOff extends LightChange {
  run: ObservedRun;
  firstCommand: LightChange;
  lastCommand: LightChange;
  /** The command that next switched the light on, unless the user did. */
  relighting: LightChange | undefined;
}

function listManualOffs(record: SoakRecord): ManualOff[] {
  return record.lightChanges.flatMap((change) => {
    const run = change.origin === 'user' && !change.on ? listOpenRuns(record, change).at(-1) : undefined;
    // At the instant of a run's start, the trace cannot show whether the user or the run was first.
    if (!run || run.startAt === change.timestamp) return [];
    const changes = listLightChanges(record, change.lightId);
    const index = changes.indexOf(change);
    const commands = changes
      .slice(0, index)
      .filter(
        ({ origin, on, timestamp }) => origin !== 'user' && on && timestamp >= getPlayedPeriod(run).startAt,
      );
    const [firstCommand, lastCommand] = [commands[0], commands.at(-1)];
    const nextOn = changes.slice(index).find(({ on }) => on);
    return firstCommand && lastCommand
      ? {
          ...change,
          run,
          firstCommand,
          lastCommand,
          relighting: nextOn?.origin === 'user' ? undefined : nextOn,
        }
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
    /** To the app, a light that is off after a first command without a response may never have received it. */
    firstCommandUnconfirmed({ lastCommand: { timestamp, transitionSec } }, record) {
      const period = { startAt: timestamp, endAt: timestamp + REACTION_TIME_MS };
      return (
        transitionSec === 0 &&
        (hasDeath(record, period) || listFaults(record.scenario, period).some(losesResponses))
      );
    },
    /** The app lost its record of the first command, or of the later run. */
    stateLost: ({ firstCommand, relighting }, record) =>
      [firstCommand, relighting].some(
        (command) => command && wasStateLost(record, createInstant(command.timestamp)),
      ),
  },
  describeViolation: ({ lightId, relighting }) =>
    `lightId=${lightId} was switched on again after a manual off: origin=${relighting?.origin}`,
});
