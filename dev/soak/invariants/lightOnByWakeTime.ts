import { ALARM_EXEMPTIONS } from './alarmExemptions';
import { FAULT_EXEMPTIONS } from './faultExemptions';
import { defineInvariant } from './invariant';
import { getReactionDeadline } from './reactionTime';
import { listLightChanges } from './recordQueries';
import { RULE_EXEMPTIONS } from './ruleExemptions';
import { listWakeTimes, type WakeCase } from './wakeTimes';
import type { SoakRecord } from '../replay/soakRecord';
import { listTargetLights } from '../scenario/scenarioQueries';

function listWakeCases(record: SoakRecord): WakeCase[] {
  return listWakeTimes(record).flatMap((wakeTime) => {
    const deadline = getReactionDeadline(record, wakeTime.timestamp);
    if (deadline > record.scenario.endAt) return [];
    return listTargetLights(record.scenario, wakeTime.targetIds).map((light) => {
      const changes = listLightChanges(record, light.id).filter(({ timestamp }) => timestamp <= deadline);
      return { ...wakeTime, light, changes, deadline };
    });
  });
}

export const lightOnByWakeTime = defineInvariant<WakeCase>({
  listCases: listWakeCases,
  isSatisfied: ({ changes, timestamp }) =>
    changes.some((change, index) => change.on && (changes[index + 1]?.timestamp ?? Infinity) > timestamp),
  exemptions: { ...ALARM_EXEMPTIONS, ...RULE_EXEMPTIONS, ...FAULT_EXEMPTIONS },
  describeViolation: ({ light, ring, run }) =>
    `lightId=${light.id} is off at the wake time of ${ring ? 'an alarm' : 'a schedule'}: state=${run?.state} reason=${run?.reason}`,
});
