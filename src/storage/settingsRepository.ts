import { appSettingsSchema, type AppSettings } from '@/domain/settings';
import type { KeyValueStore } from '@/platform/persistence';

const SETTINGS_KEY = 'settings';

/** A flag that was never stored has its default value. */
export async function readSettings(keyValueStore: KeyValueStore): Promise<AppSettings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  return appSettingsSchema.parse(JSON.parse(json ?? '{}'));
}

export function writeSettings(keyValueStore: KeyValueStore, settings: AppSettings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
