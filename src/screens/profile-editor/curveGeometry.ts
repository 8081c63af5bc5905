import { getCurveState } from '@/domain/curve';
import { HOUR_MS, MINUTE_MS } from '@/domain/localTime';
import type { SunriseProfile } from '@/domain/profile';
import { getRunEnd, planTimeline, type RunTimeline } from '@/domain/timeline';

export const PLOT_HEIGHT = 88;
/** Keeps 1 % brightness visible. */
const MIN_CURVE_HEIGHT = 2;
/** The preview assumes an alarm at 07:00. Its timestamps are milliseconds since midnight. */
const EXAMPLE_ALARM_AT = 7 * HOUR_MS;
/** Without auto-off, the plot continues for this long after the run, to show that the lights stay on. */
const STAY_ON_MS = 10 * MINUTE_MS;

/** Maps a profile's timeline to a plot that is `width` wide and `PLOT_HEIGHT` high. */
export interface Plot {
  profile: SunriseProfile;
  timeline: RunTimeline;
  /** Where the sunrise stops: at `sunriseEnd`, or at an earlier auto-off. */
  rampEnd: number;
  plotEnd: number;
  width: number;
}

export function createPlot(profile: SunriseProfile, width: number): Plot {
  'worklet';
  const timeline = planTimeline(profile, EXAMPLE_ALARM_AT);
  const plotEnd = timeline.autoOffAt ?? getRunEnd(timeline) + STAY_ON_MS;
  return { profile, timeline, rampEnd: Math.min(timeline.sunriseEnd, plotEnd), plotEnd, width };
}

export function getPlotX({ timeline, plotEnd, width }: Plot, timestamp: number): number {
  'worklet';
  return ((timestamp - timeline.runStart) / (plotEnd - timeline.runStart)) * width;
}

/** Returns the distance from the top of the plot to the brightness at `timestamp`. */
export function getPlotY({ profile, timeline }: Plot, timestamp: number): number {
  'worklet';
  const { brightness } = getCurveState(profile, timeline, timestamp);
  return (PLOT_HEIGHT - MIN_CURVE_HEIGHT) * (1 - brightness / 100);
}

export function getPlotSpan(plot: Plot, start: number, end: number): { left: number; width: number } {
  'worklet';
  return { left: getPlotX(plot, start), width: getPlotX(plot, end) - getPlotX(plot, start) };
}

/** Returns the SVG path of the area above the curve. Brightness is linear within each phase. */
export function getMaskPath(plot: Plot): string {
  'worklet';
  const { runStart, sunriseStart } = plot.timeline;
  const twilightEnd = Math.max(runStart, sunriseStart - 1);
  const points = [runStart, twilightEnd, sunriseStart, plot.rampEnd, plot.plotEnd].map(
    (timestamp) => `${getPlotX(plot, timestamp).toFixed(1)} ${getPlotY(plot, timestamp).toFixed(1)}`,
  );
  return `M0 0 L${points.join(' L')} h1 V0 Z`;
}
