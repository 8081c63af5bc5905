import { SECOND_MS } from '@/domain/localTime';
import type { RequestRecord } from '@dev/fake-phone/fakeNetwork';
import type { FakePhone } from '@dev/fake-phone/fakePhone';
import type { PhoneRecords } from '@dev/fake-phone/phoneRecords';
import type { WebhookEvent } from '@dev/fake-services/fakeIfttt';
import type { LightChange } from '@dev/fake-services/fakeLight';

import type { FakeHome } from './fakeHome';

/** What the fakes have observed. Timestamps are epoch milliseconds in true time. */
export interface Trace extends Pick<PhoneRecords, 'notifications' | 'broadcasts' | 'firedAlarms'> {
  lightChanges: LightChange[];
  requests: RequestRecord[];
  webhooks: WebhookEvent[];
  bridgeScheduleCount: number;
  wakeLockSec: number;
}

export function getTrace(phone: FakePhone, home: FakeHome): Trace {
  return {
    lightChanges: [...home.lightChanges],
    requests: [...phone.network.requests],
    notifications: [...phone.records.notifications],
    webhooks: [...home.ifttt.events],
    broadcasts: [...phone.records.broadcasts],
    firedAlarms: [...phone.records.firedAlarms],
    bridgeScheduleCount: home.bridge.schedules.getResources().size,
    wakeLockSec: phone.power.getWakeLockMs() / SECOND_MS,
  };
}

export function clearTrace({ network, records, power }: FakePhone, home: FakeHome): void {
  const phoneLists = [network.requests, records.notifications, records.broadcasts, records.firedAlarms];
  for (const list of [home.lightChanges, home.ifttt.events, ...phoneLists]) list.length = 0;
  power.resetWakeLockMs();
}
