import type { AppData } from '@/domain/appData';
import { createExportMark } from '@/services/hue/ownershipMark';
import type { Storage } from '@/storage/storage';
import type { Environment } from '@dev/environment/environment';
import type { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';

import { DAY_MS, HOUR_MS } from '../time';
import type { BridgeContent } from './soakRecord';

/** A weekly schedule that was skipped several times stays disabled for as many weeks. */
const MAX_WAIT_MS = 50 * DAY_MS;

function listExports({ installationId, schedules, targets }: AppData): BridgeContent['exports'] {
  return schedules
    .filter((schedule) => schedule.exportToBridge)
    .map(({ id, enabled, targetIds }) => ({
      id,
      enabled,
      // A target's name is its id in the scenario.
      targetIds: targets.filter((target) => targetIds.includes(target.id)).map(({ name }) => name),
      mark: createExportMark(installationId, id),
    }));
}

function readContent(bridge: FakeHueBridge, data: AppData, previous: BridgeContent | null): BridgeContent {
  const schedules = [...bridge.schedules.getResources().values()];
  const enabledLabels =
    previous?.schedules.filter(({ wasEnabled }) => wasEnabled).map(({ label }) => label) ?? [];
  return {
    exports: listExports(data),
    schedules: schedules
      .filter(({ description }) => description !== '')
      .map(({ description: label, status }) => ({
        label,
        wasEnabled: status === 'enabled' || enabledLabels.includes(label),
      })),
    groupLabels: [...bridge.groups.getResources().values()]
      .filter(({ type }) => type !== 'Room')
      .map(({ name }) => name),
    foreignScheduleCount: schedules.filter(({ description }) => description === '').length,
  };
}

function awaitsEnabling({ exports, schedules }: BridgeContent): boolean {
  return exports.some(
    ({ enabled, mark }) =>
      enabled && schedules.some(({ label, wasEnabled }) => label.startsWith(mark) && !wasEnabled),
  );
}

/** Advances the clock until each bridge schedule of an enabled export has been seen enabled. */
export async function observeBridge(
  { clock, home, phone }: Environment,
  storage: Storage,
): Promise<BridgeContent> {
  const deadline = clock.getCurrentTime() + MAX_WAIT_MS;
  let content = readContent(home.bridge, await storage.loadAppData(phone.createId), null);
  while (awaitsEnabling(content) && clock.getCurrentTime() < deadline) {
    await clock.advanceBy(2 * HOUR_MS);
    content = readContent(home.bridge, await storage.loadAppData(phone.createId), content);
  }
  return content;
}
