import type { LightColor } from '@/domain/light';
import type { Clash } from '@/domain/plannedRun';
import type { RunIdentity, RunTrigger } from '@/domain/runLog';

const MAX_LISTED_NAMES = 2;

const TRIGGER_NAMES: Record<RunTrigger, string> = {
  alarm: 'Phone alarm',
  schedule: 'Schedule',
  intent: 'Automation',
  test: 'Test sunrise',
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `1 light` or `3 lights`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `Bedroom, Desk` or `Bedroom, Desk and 2 more`. */
export function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  return names.length > MAX_LISTED_NAMES
    ? `${listedNames} and ${names.length - MAX_LISTED_NAMES} more`
    : listedNames;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)} %`;
}

export function formatLightColor(color: LightColor): string {
  return typeof color === 'number' ? `${color} K` : capitalizeText(color);
}

/** Returns the schedule's name, or the name of the trigger. */
export function getRunName({ trigger, scheduleName }: RunIdentity): string {
  return scheduleName || TRIGGER_NAMES[trigger];
}

/** Returns the cause of a clash as a clause: `your alarm starts first`. */
export function formatClashCause({ winner, winnerHasStarted }: Omit<Clash, 'lightName'>): string {
  const winnerName = winner.trigger === 'alarm' ? 'your alarm' : `“${getRunName(winner)}”`;
  return `${winnerName} ${winnerHasStarted ? 'started' : 'starts'} first`;
}
