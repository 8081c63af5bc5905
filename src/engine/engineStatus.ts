import { dequal } from 'dequal';
import type { StoreApi } from 'zustand/vanilla';

import type { AppData } from '@/domain/appData';

import type { EngineStatus } from './engine';

export function selectStoredStatus(data: AppData): Pick<EngineStatus, keyof EngineStatus & keyof AppData> {
  return {
    connections: data.connections,
    targets: data.targets,
    profiles: data.profiles,
    follow: data.follow,
    schedules: data.schedules,
    ifttt: data.ifttt,
    settings: data.settings,
    alarmSourcePackages: data.alarmSourcePackages,
    openRuns: data.openRuns,
    lastFailedRun: data.lastFailedRun,
    lightsCheckedAt: data.lightsCheckedAt,
  };
}

/** Replaces only the fields whose content differs, so that an unchanged field causes no render. */
export function publishStatus(statusStore: StoreApi<EngineStatus>, fields: Partial<EngineStatus>): void {
  const publishedValues = new Map(Object.entries(statusStore.getState()));
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => !dequal(value, publishedValues.get(name)),
  );
  if (changedFields.length > 0) statusStore.setState(Object.fromEntries(changedFields));
}
