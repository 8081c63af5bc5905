import type { RunTrigger } from '@/domain/runLog';
import { getRunEnd, type RunTimeline } from '@/domain/timeline';

const WAKE_TIME_LABELS: Record<RunTrigger, string> = {
  alarm: 'Alarm',
  schedule: 'Wake',
  intent: 'Full',
  test: 'End',
};

export interface TimelineMarker {
  timestamp: number;
  label: string;
}

export interface TimelineSegment {
  start: TimelineMarker;
  end: TimelineMarker;
}

function getMarkers(timeline: RunTimeline, trigger: RunTrigger): TimelineMarker[] {
  // Where instants coincide, the later entry provides the label.
  const labels = new Map([
    [timeline.runStart, 'Twilight'],
    [timeline.sunriseEnd, 'Full'],
    [timeline.sunriseStart, 'Sunrise'],
    [timeline.alarmAt, WAKE_TIME_LABELS[trigger]],
  ]);
  if (timeline.autoOffAt !== null) labels.set(timeline.autoOffAt, 'Off');
  return Array.from(labels, ([timestamp, label]) => ({ timestamp, label }))
    .filter(({ timestamp }) => timestamp >= timeline.runStart && timestamp <= getRunEnd(timeline))
    .sort((first, second) => first.timestamp - second.timestamp);
}

/** Splits a run at each instant that has a label. A run without any duration has no segments. */
export function getTimelineSegments(timeline: RunTimeline, trigger: RunTrigger): TimelineSegment[] {
  return getMarkers(timeline, trigger).flatMap((start, index, markers) => {
    const end = markers[index + 1];
    return end ? [{ start, end }] : [];
  });
}
