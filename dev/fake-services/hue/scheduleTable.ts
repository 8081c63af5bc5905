import { z } from 'zod/v3';

import { createErrorItem, type ResourceRequest, type ResultItem } from './hueResults';
import { ResourceTable } from './resourceTable';
import { getNextOccurrence, WEEKLY_TIME_PATTERN } from './weeklyTime';

const scheduleSchema = z.strictObject({
  name: z.string().max(32).default('schedule'),
  description: z.string().max(64).default(''),
  command: z.strictObject({
    address: z.string().max(64).startsWith('/api/'),
    method: z.enum(['POST', 'PUT', 'DELETE']),
    body: z.record(z.string(), z.unknown()).refine((body) => JSON.stringify(body).length <= 90),
  }),
  localtime: z.string().regex(WEEKLY_TIME_PATTERN),
  status: z.enum(['enabled', 'disabled']).default('enabled'),
  recycle: z.boolean().default(false),
});

export type FakeSchedule = z.infer<typeof scheduleSchema>;

/** A bridge's weekly schedules. Its listeners are also notified of a new time zone. */
export class ScheduleTable extends ResourceTable<FakeSchedule> {
  private cachedFiring: { afterTimestamp: number; firingTime: number } | null = null;

  constructor(private timeZoneId: string | null) {
    super({ schema: scheduleSchema, capacity: 100, fullError: 'scheduleTableFull' });
    this.addChangeListener(() => {
      this.cachedFiring = null;
    });
  }

  getTimeZoneId(): string | null {
    return this.timeZoneId;
  }

  setTimeZoneId(timeZoneId: string | null): void {
    this.timeZoneId = timeZoneId;
    this.notifyListeners();
  }

  /** Adds `count` disabled schedules of another app. By default it fills the table. */
  addForeignSchedules(count = this.getCapacity().available): void {
    for (let index = 0; index < count; index += 1) {
      this.setResource({
        name: 'Other app',
        description: '',
        command: { address: '/api/other-app/sensors/1/state', method: 'PUT', body: { flag: true } },
        localtime: 'W127/T12:00:00',
        status: 'disabled',
        recycle: false,
      });
    }
  }

  /** Returns the first time later than `afterTimestamp` at which a schedule fires, or null if none is enabled. */
  getNextFiringTime(afterTimestamp: number): number | null {
    let firing = this.cachedFiring;
    if (!firing || afterTimestamp < firing.afterTimestamp || afterTimestamp >= firing.firingTime) {
      const firingTimes = this.listFirings(afterTimestamp).map(({ firingTime }) => firingTime);
      firing = { afterTimestamp, firingTime: Math.min(...firingTimes) };
      this.cachedFiring = firing;
    }
    return Number.isFinite(firing.firingTime) ? firing.firingTime : null;
  }

  listDueSchedules(timestamp: number): FakeSchedule[] {
    return this.listFirings(timestamp - 1)
      .filter(({ firingTime }) => firingTime === timestamp)
      .map(({ schedule }) => schedule);
  }

  protected override handleCreate(request: ResourceRequest): ResultItem[] {
    return this.timeZoneId ? super.handleCreate(request) : [createErrorItem('noTimeZone', request.segments)];
  }

  private listFirings(afterTimestamp: number): { schedule: FakeSchedule; firingTime: number }[] {
    return [...this.getResources().values()]
      .filter((schedule) => schedule.status === 'enabled')
      .map((schedule) => ({
        schedule,
        firingTime: getNextOccurrence(schedule.localtime, this.timeZoneId ?? 'UTC', afterTimestamp),
      }));
  }
}
