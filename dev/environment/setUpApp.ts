import type { AlarmFollow } from '@/domain/alarmFollow';
import type { LightSource } from '@/domain/connection';
import { DEFAULT_IFTTT_CONFIG, type IftttInput } from '@/domain/ifttt';
import { createDefaultProfile, type SunriseProfile } from '@/domain/profile';
import type { ScheduleInput } from '@/domain/schedule';
import type { Engine } from '@/engine/engine';
import { PERMISSION_KINDS } from '@dev/fake-phone/phoneSettings';
import { IFTTT_KEY, LIFX_TOKEN } from '@dev/fake-services/credentials';

import type { Environment } from './environment';
import type { FakeHome } from './fakeHome';

/** Omitted fields are those of the default profile. */
export type ProfileDescription = Partial<SunriseProfile> & Pick<SunriseProfile, 'id'>;

/** By default the schedule is enabled, runs daily with the follow profile, and is not exported. */
export type ScheduleDescription = Partial<ScheduleInput> & Pick<ScheduleInput, 'id' | 'time' | 'targetIds'>;

/** Lights and groups are referred to by the ids of the home's description. */
export interface AppSetup {
  /** Defaults to each source that has a light in the home. */
  connections?: LightSource[];
  selectedIds?: string[];
  /** They replace the default profile, and the first becomes the follow profile. */
  profiles?: ProfileDescription[];
  follow?: Partial<AlarmFollow>;
  schedules?: ScheduleDescription[];
  /** By default IFTTT is enabled with the test key. Null leaves it unconfigured, as omitting it does. */
  ifttt?: Partial<IftttInput> | null;
  iftttOnlyMode?: boolean;
}

/** Grants every permission and configures a fresh install through the engine's commands, then clears the trace. */
export async function setUpApp(environment: Environment, setup: AppSetup = {}): Promise<void> {
  const { home, phone } = environment;
  const {
    connections,
    selectedIds = [],
    profiles = [],
    follow = {},
    schedules = [],
    iftttOnlyMode = false,
  } = setup;
  const isConnected = (source: LightSource): boolean =>
    connections?.includes(source) ?? home.hasLights(source);
  for (const kind of PERMISSION_KINDS) phone.settings.setPermissionGranted(kind, true);

  await environment.runCommand(async (engine) => {
    await engine.refreshPermissions();
    if (isConnected('hue')) await pairBridge(engine, home);
    if (isConnected('lifx')) await addLifxAccount(engine);
    for (const targetId of getTargetIds(engine, home, selectedIds))
      await engine.setTargetSelected(targetId, true);
    await replaceProfiles(engine, profiles);
    await engine.updateFollow({ ...follow, targetIds: getTargetIds(engine, home, follow.targetIds ?? []) });
    if (setup.ifttt) await saveIfttt(engine, setup.ifttt);
    await engine.updateSettings({ iftttOnlyMode, permissionGateCompleted: true });
    for (const schedule of schedules) await engine.saveSchedule(createScheduleInput(engine, home, schedule));
  });
  environment.clearTrace();
}

export function createScheduleInput(
  engine: Engine,
  home: FakeHome,
  schedule: ScheduleDescription,
): ScheduleInput {
  return {
    name: '',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    profileId: engine.statusStore.getState().follow.profileId,
    exportToBridge: false,
    ...schedule,
    targetIds: getTargetIds(engine, home, schedule.targetIds),
  };
}

function getTargetIds(engine: Engine, home: FakeHome, ids: string[]): string[] {
  return ids.map((id) => home.getTarget(id, engine.statusStore.getState().targets).id);
}

async function pairBridge(engine: Engine, { bridge }: FakeHome): Promise<void> {
  const probeResult = await engine.probeBridge(bridge.address);
  if (probeResult.type !== 'found') throw new Error(`probeBridge failed: type=${probeResult.type}`);
  bridge.pressLinkButton();
  const result = await engine.pairBridge(probeResult.endpoint, new AbortController().signal);
  if (result !== 'paired') throw new Error(`pairBridge failed: result=${result}`);
}

async function addLifxAccount(engine: Engine): Promise<void> {
  const result = await engine.saveLifxAccount({ accountId: null, token: LIFX_TOKEN, label: '' });
  if (result.type !== 'saved') throw new Error(`saveLifxAccount failed: type=${result.type}`);
}

async function replaceProfiles(engine: Engine, profiles: ProfileDescription[]): Promise<void> {
  const defaultProfileId = engine.statusStore.getState().follow.profileId;
  for (const profile of profiles)
    await engine.saveProfile({ ...createDefaultProfile(profile.id), ...profile });
  if (profiles[0]) await engine.deleteProfile(defaultProfileId, profiles[0].id);
}

function saveIfttt(engine: Engine, input: Partial<IftttInput>): Promise<void> {
  const { startEvent, endEvent } = DEFAULT_IFTTT_CONFIG;
  return engine.saveIfttt({ key: IFTTT_KEY, startEvent, endEvent, enabled: true, ...input });
}
