import { getCurveState } from '@/domain/curve';
import type { OpenRun } from '@/domain/openRun';
import { formatCount, formatLightColor, formatNames, getRunName, joinDetails } from '@/hooks/textFormat';

import type { HomeInput, RowContent } from './homeModel';
import { isRunDisconnected } from './serviceState';
import { createTriggerRow, getSourceLabel } from './triggerRow';

const KELVIN_PRECISION = 50;

function createLightsRow({ id, profile, timeline, targetNames, lights }: OpenRun, now: number): RowContent {
  const { color } = getCurveState(profile, timeline, now);
  const lightColor =
    typeof color === 'number' ? Math.round(color / KELVIN_PRECISION) * KELVIN_PRECISION : color;
  return {
    key: `${id}:lights`,
    lightColor,
    title: formatNames(targetNames),
    subtitle: joinDetails(formatCount(lights.length, 'light'), formatLightColor(lightColor)),
  };
}

function describeRunEnd({ trigger, timeline, lights }: OpenRun, { timeFormat }: HomeInput): string {
  if (lights.length === 0) return 'Sends an event when it ends';
  if (trigger === 'test') return 'Lights go back to how they were';
  return timeline.autoOffAt === null
    ? 'Lights stay on'
    : `Lights off at ${timeFormat.formatTime(timeline.autoOffAt)}`;
}

export function getOpenRunRows(input: HomeInput): RowContent[] {
  return input.openRuns.flatMap((run) => {
    const triggerRow: RowContent = {
      ...createTriggerRow(run.id, run, input),
      subtitle: joinDetails(getSourceLabel(run, input), describeRunEnd(run, input)),
      button:
        input.openRuns.length > 1
          ? {
              label: 'Stop',
              accessibilityLabel: `Stop ${getRunName(run)}`,
              action: { type: 'stopRun', runId: run.id },
            }
          : undefined,
    };
    return run.lights.length === 0 || isRunDisconnected(run)
      ? [triggerRow]
      : [createLightsRow(run, input.now), triggerRow];
  });
}
