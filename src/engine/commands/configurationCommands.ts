import type { StoreApi } from 'zustand/vanilla';

import { alarmFollowSchema } from '@/domain/alarmFollow';
import type { ExportFailure } from '@/domain/bridgeExport';
import { findById, getById, removeById, upsertById } from '@/domain/collections';
import { profileSchema } from '@/domain/profile';
import { createSavedSchedule, getScheduleSchema } from '@/domain/schedule';
import { appSettingsSchema } from '@/domain/settings';

import type { ConfigurationCommands, EngineStatus } from '../engine';
import type { EngineContext } from '../engineContext';
import { publishStatus } from '../engineStatus';
import { recordPermissions } from './permissionFlags';
import { applyEdit } from './stateChanges';

function waitForExport(
  statusStore: StoreApi<EngineStatus>,
  scheduleId: string,
): Promise<ExportFailure | null> {
  return new Promise((resolve) => {
    const resolveIfSettled = ({ schedules, exportStatuses }: EngineStatus): void => {
      const schedule = findById(schedules, scheduleId);
      if (schedule?.exportToBridge && exportStatuses[scheduleId] === 'exporting') return;
      unsubscribe();
      resolve(schedule?.exportFailure ?? null);
    };
    const unsubscribe = statusStore.subscribe(resolveIfSettled);
    resolveIfSettled(statusStore.getState());
  });
}

export function createConfigurationCommands(
  context: EngineContext,
  statusStore: StoreApi<EngineStatus>,
): ConfigurationCommands {
  const { clock } = context.dependencies;
  return {
    updateFollow: (changes) =>
      applyEdit(context, (draft) => {
        const follow = alarmFollowSchema.parse({ ...context.store.state.follow, ...changes });
        draft.follow = { ...follow, profileId: getById(draft.profiles, follow.profileId).id };
      }),

    saveProfile: (profile) =>
      applyEdit(context, (draft) => {
        draft.profiles = upsertById(draft.profiles, profileSchema.parse(profile));
      }),

    deleteProfile: (profileId, replacementId) =>
      applyEdit(context, (draft) => {
        draft.profiles = removeById(draft.profiles, profileId);
        const replacement = getById(draft.profiles, replacementId);
        for (const trigger of [draft.follow, ...draft.schedules]) {
          if (trigger.profileId === profileId) trigger.profileId = replacement.id;
        }
      }),

    async saveSchedule(input) {
      await applyEdit(context, (draft) => {
        const schedule = getScheduleSchema(draft.settings.iftttOnlyMode).parse(input);
        const profileId = getById(draft.profiles, schedule.profileId).id;
        const savedSchedule = createSavedSchedule({ ...schedule, profileId }, clock.getCurrentTime());
        draft.schedules = upsertById(draft.schedules, savedSchedule);
      });
      return waitForExport(statusStore, input.id);
    },

    setScheduleEnabled: (scheduleId, enabled) =>
      applyEdit(context, (draft) => {
        const schedule = getById(draft.schedules, scheduleId);
        schedule.enabled = enabled;
        schedule.savedAt = clock.getCurrentTime();
      }),

    deleteSchedule: (scheduleId) =>
      applyEdit(context, (draft) => {
        draft.schedules = removeById(draft.schedules, scheduleId);
      }),

    setTargetSelected: (targetId, selected) =>
      applyEdit(context, (draft) => {
        getById(draft.targets, targetId).selected = selected;
      }),

    updateSettings: (changes) =>
      applyEdit(context, (draft) => {
        draft.settings = appSettingsSchema.parse({ ...draft.settings, ...changes });
      }),

    async refreshPermissions() {
      const permissions = await context.dependencies.permissions.getPermissionState();
      publishStatus(statusStore, { permissions });
      await recordPermissions(context, permissions);
      await context.reconcileRuns();
    },
  };
}
