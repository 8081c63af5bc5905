import { MAX_BRIDGE_SCHEDULES, type BridgeCommand, type BridgeProgram, type LightSet } from './bridgeExport';
import {
  clampStateToLight,
  getSunriseState,
  getTwilightState,
  TWILIGHT_START_STATE,
  type CurveState,
} from './curve';
import type { Light, LightState } from './light';
import { DAY_MS, MINUTE_MS, parseTimeOfDay, SECOND_MS } from './localTime';
import type { SunriseProfile } from './profile';
import type { ScheduleInput } from './schedule';
import { getSunriseStartState } from './steps';
import { getRunEnd, getSunriseProgress, planTimeline, STEP_INTERVAL_MS, type RunTimeline } from './timeline';

/** Separates two commands to one light: a bridge does not order the schedules of one second. */
const COMMAND_GAP_MS = 2 * SECOND_MS;

/** `timeline` counts from midnight on the day of the wake time. */
interface ProgramInput {
  profile: SunriseProfile;
  timeline: RunTimeline;
  lights: Record<LightSet, Light[]>;
}

interface TimedCommand extends Pick<BridgeCommand, 'lightSet' | 'action'> {
  timeMs: number;
}

/** Clamps to the widest range among `lights`. The bridge then clamps to each light's own. */
function clampStateToLights(state: CurveState, lights: Light[]): LightState {
  const tunableLights = lights.filter((light) => light.lightType !== 'dimmable');
  return clampStateToLight(state, {
    lightType: tunableLights[0]?.lightType ?? 'dimmable',
    supportsColor: lights.some((light) => light.supportsColor),
    minKelvin: Math.min(...tunableLights.map((light) => light.minKelvin)),
    maxKelvin: Math.max(...tunableLights.map((light) => light.maxKelvin)),
  });
}

/** Returns one state for all lights, or two if red must be replaced for the white-only ones. */
function splitState(
  state: CurveState,
  { lights }: ProgramInput,
): { lightSet: LightSet; state: LightState }[] {
  const isMixed = lights.color.length > 0 && lights.white.length > 0;
  const lightSets: LightSet[] = state.color === 'red' && isMixed ? ['color', 'white'] : ['all'];
  return lightSets.map((lightSet) => ({ lightSet, state: clampStateToLights(state, lights[lightSet]) }));
}

function createSwitchOn(lightSet: LightSet, state: LightState, timeMs: number): TimedCommand {
  return { timeMs, lightSet, action: { type: 'switchOn', state } };
}

function createFade(lightSet: LightSet, state: LightState, startMs: number, endMs: number): TimedCommand {
  return { timeMs: startMs, lightSet, action: { type: 'fade', state, transitionMs: endMs - startMs } };
}

/** Returns the commands that bring every light to the state at `sunriseStart`. */
function listStartCommands(input: ProgramInput): TimedCommand[] {
  const { profile, timeline, lights } = input;
  const { runStart, sunriseStart } = timeline;
  const startState = getSunriseStartState(profile, timeline);
  if (runStart === sunriseStart || lights.color.length === 0) {
    return splitState(startState, input).map(({ lightSet, state }) =>
      createSwitchOn(lightSet, state, sunriseStart),
    );
  }

  const lastFadeStart = profile.durationMin === 0 ? sunriseStart : sunriseStart - STEP_INTERVAL_MS;
  const commands = [
    createSwitchOn('color', TWILIGHT_START_STATE, runStart),
    createFade('color', getTwilightState(profile), runStart + COMMAND_GAP_MS, runStart + STEP_INTERVAL_MS),
    createFade('color', clampStateToLights(startState, lights.color), lastFadeStart, sunriseStart),
  ];
  if (lights.white.length > 0) {
    commands.push(createSwitchOn('white', clampStateToLights(startState, lights.white), sunriseStart));
  }
  return commands;
}

/** Returns the commands that move the lights along the curve from `startMs` to `endMs`. */
function listSegmentCommands(input: ProgramInput, startMs: number, endMs: number): TimedCommand[] {
  const { profile, timeline, lights } = input;
  const endState = getSunriseState(profile, getSunriseProgress(timeline, endMs));
  const brightnessState = { brightness: endState.brightness, color: null };
  if (profile.startColor.mode === 'red' && profile.endColor.mode === 'red') {
    return [createFade('all', brightnessState, startMs, endMs)];
  }
  if (!lights.all.some((light) => light.needsSeparateTransitions)) {
    return splitState(endState, input).map(({ lightSet, state }) =>
      createFade(lightSet, state, startMs, endMs),
    );
  }
  const colorCommands = splitState(endState, input).flatMap(
    ({ lightSet, state: { color } }): TimedCommand[] =>
      color === null ? [] : [{ timeMs: startMs, lightSet, action: { type: 'setColor', color } }],
  );
  return [...colorCommands, createFade('all', brightnessState, startMs + COMMAND_GAP_MS, endMs)];
}

/** Divides the sunrise into as many equal segments as `commandLimit` allows. */
function listSunriseCommands(input: ProgramInput, commandLimit: number): TimedCommand[] {
  const { sunriseStart, sunriseEnd } = input.timeline;
  const lengthSec = (Math.min(sunriseEnd, getRunEnd(input.timeline)) - sunriseStart) / SECOND_MS;
  const maxSegmentCount = Math.min(commandLimit, (lengthSec * SECOND_MS) / STEP_INTERVAL_MS);

  for (let segmentCount = maxSegmentCount; segmentCount > 0; segmentCount -= 1) {
    const getBoundary = (index: number): number =>
      sunriseStart + Math.max(Math.round((lengthSec * index) / segmentCount) * SECOND_MS, COMMAND_GAP_MS);
    const commands = Array.from({ length: segmentCount }, (_, index) =>
      listSegmentCommands(input, getBoundary(index), getBoundary(index + 1)),
    ).flat();
    if (commands.length <= commandLimit) return commands;
  }
  return [];
}

/** Rotates the weekdays of a command that lies on the other side of midnight. */
function createWeeklyCommand(
  { timeMs, lightSet, action }: TimedCommand,
  wakeWeekdays: number[],
): BridgeCommand {
  const dayOffset = Math.floor(timeMs / DAY_MS);
  return {
    weekdays: wakeWeekdays.map((weekday) => (weekday + dayOffset + 7) % 7).sort(),
    secondOfDay: (timeMs - dayOffset * DAY_MS) / SECOND_MS,
    lightSet,
    action,
  };
}

/** Returns the weekly commands that play `profile` on `bridgeLights`, which must belong to one bridge. */
export function createBridgeProgram(
  schedule: Pick<ScheduleInput, 'time' | 'weekdays'>,
  profile: SunriseProfile,
  bridgeLights: Light[],
): BridgeProgram {
  const timeline = planTimeline(profile, parseTimeOfDay(schedule.time) * MINUTE_MS);
  const lights = {
    all: bridgeLights,
    color: bridgeLights.filter((light) => light.supportsColor),
    white: bridgeLights.filter((light) => !light.supportsColor),
  };
  const input = { profile, timeline, lights };

  const startCommands = listStartCommands(input);
  const endCommands: TimedCommand[] =
    timeline.autoOffAt === null
      ? []
      : [{ timeMs: timeline.autoOffAt, lightSet: 'all', action: { type: 'switchOff' } }];
  const sunriseCommands = listSunriseCommands(
    input,
    MAX_BRIDGE_SCHEDULES - startCommands.length - endCommands.length,
  );

  const listRemoteIds = (lightSet: LightSet): string[] => lights[lightSet].map((light) => light.remoteId);
  return {
    remoteIds: { all: listRemoteIds('all'), color: listRemoteIds('color'), white: listRemoteIds('white') },
    needsXyWhite: bridgeLights.some((light) => light.lightType === 'color'),
    commands: [...startCommands, ...sunriseCommands, ...endCommands].map((command) =>
      createWeeklyCommand(command, schedule.weekdays),
    ),
  };
}
