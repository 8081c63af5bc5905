import type { BridgeProgram, DesiredExport } from '@/domain/bridgeExport';
import { HueExporter } from '@/services/hue/hueExporter';
import type { FakeHueBridge } from '@dev/fake-services/hue/fakeHueBridge';

import { createFade, createSwitchOn, createTestBridge } from './testServices';

/** Monday to Friday: twilight at 06:00, a sunrise from 06:15 to 06:45, and auto-off at 07:00. */
export function createExport({
  scheduleId = 'work',
  mode = 'enabled',
  ...programOverrides
}: Partial<Omit<DesiredExport, 'program'> & BridgeProgram> = {}): DesiredExport {
  const weekdays = [1, 2, 3, 4, 5];
  const program: BridgeProgram = {
    remoteIds: { all: ['1', '2', '3'], color: ['1', '2'], white: ['3'] },
    needsXyWhite: true,
    commands: [
      { weekdays, secondOfDay: 21_600, lightSet: 'color', action: createSwitchOn(1, 'blue') },
      { weekdays, secondOfDay: 22_499, lightSet: 'color', action: { type: 'setColor', color: 2500 } },
      { weekdays, secondOfDay: 22_500, lightSet: 'white', action: createSwitchOn(1, 2500) },
      { weekdays, secondOfDay: 22_502, lightSet: 'all', action: createFade(100, 5000, 1_798_000) },
      { weekdays, secondOfDay: 25_200, lightSet: 'all', action: { type: 'switchOff' } },
    ],
    ...programOverrides,
  };
  return { scheduleId, mode, program };
}

export function createTestExporter() {
  const context = createTestBridge([
    { id: 'bedside' },
    { id: 'iris', type: 'color' },
    { id: 'ceiling', type: 'colorTemperature' },
  ]);
  const exporter = new HueExporter(context.client, 'this-phone');

  /** Synchronizes, and returns the write requests as `<method> <path> <body>`. */
  async function recordSyncWrites(desiredExports: DesiredExport[]) {
    context.requests.length = 0;
    await exporter.syncExports(desiredExports);
    return context.requests
      .filter(({ method }) => method !== 'GET')
      .map(
        ({ method, url, body }) => `${method} ${url.split('/').slice(5).join('/')} ${JSON.stringify(body)}`,
      );
  }

  return { ...context, exporter, recordSyncWrites };
}

export function listResources({ schedules, groups }: FakeHueBridge) {
  return { schedules: [...schedules.getResources().values()], groups: [...groups.getResources().values()] };
}
