import { dequal } from 'dequal';

import type { ExportResult } from '../bridgeExporter';
import type { ExportPlan, PlannedSchedule } from './exportPlan';
import {
  createResource,
  deleteResources,
  ExportRefusedError,
  readMarkedResources,
  updateSchedule,
  type ExportResources,
} from './exportResources';
import type { HueClient } from './hueClient';
import type { HueGroup } from './hueGroups';

/** One pass that compares an installation's resources on the bridge with `plans`, and writes the differences. */
export class ExportSync {
  constructor(
    private readonly client: HueClient,
    private readonly plans: ExportPlan[],
    private readonly actual: ExportResources,
  ) {}

  async writeDifferences(): Promise<ExportResult[]> {
    // Disables are the most urgent writes, and deletions make room for new resources.
    await this.disableSchedules();
    await this.deleteUnplannedResources();
    const results: ExportResult[] = [];
    for (const plan of this.plans) results.push(await this.syncExport(plan));
    return results;
  }

  private async disableSchedules(): Promise<void> {
    for (const planned of this.plans.flatMap((plan) => plan.schedules)) {
      const schedule = this.findSchedule(planned);
      if (!schedule || schedule.status === 'disabled' || planned.status === 'enabled') continue;
      try {
        await updateSchedule(this.client, schedule.id, { status: 'disabled' });
        schedule.status = 'disabled';
      } catch (error) {
        // `syncExport` repeats a refused write, and then removes the export.
        if (!(error instanceof ExportRefusedError)) throw error;
      }
    }
  }

  private async deleteUnplannedResources(): Promise<void> {
    const plannedSchedules = this.plans.flatMap((plan) => plan.schedules);
    const usedSchedules = new Set(plannedSchedules.map((planned) => this.findSchedule(planned)));
    await deleteResources(this.client, {
      schedules: this.actual.schedules.filter((schedule) => !usedSchedules.has(schedule)),
      groups: this.actual.groups.filter(({ name }) => !this.plans.some(({ mark }) => name.startsWith(mark))),
    });
  }

  private async syncExport({ scheduleId, mark, schedules }: ExportPlan): Promise<ExportResult> {
    try {
      const bridgeScheduleIds: string[] = [];
      for (const planned of schedules) {
        const commandPath = await this.resolveCommandPath(mark, planned.lightIds);
        bridgeScheduleIds.push(await this.syncSchedule(planned, commandPath));
      }
      const usedGroups = schedules.map(({ lightIds }) => this.findGroup(mark, lightIds));
      const groups = this.listGroups(mark).filter((group) => !usedGroups.includes(group));
      await deleteResources(this.client, { groups });
      return { scheduleId, failure: null, bridgeScheduleIds };
    } catch (error) {
      if (!(error instanceof ExportRefusedError)) throw error;
      await deleteResources(this.client, await readMarkedResources(this.client, mark));
      return { scheduleId, failure: error.failure };
    }
  }

  /** Returns the schedule's id on the bridge. */
  private async syncSchedule(planned: PlannedSchedule, commandPath: string): Promise<string> {
    const { name, description, localtime, status, body } = planned;
    const command = { address: this.client.getAbsolutePath(commandPath), method: 'PUT', body };
    const fields = { command, localtime, status };
    const schedule = this.findSchedule(planned);
    if (!schedule) {
      return createResource(this.client, 'schedules', { name, description, ...fields, recycle: false });
    }
    const changes = Object.entries(fields).filter(([field, value]) => !dequal(value, schedule[field]));
    if (changes.length > 0) await updateSchedule(this.client, schedule.id, Object.fromEntries(changes));
    return schedule.id;
  }

  /** Returns the path that addresses `lightIds`, and creates their group if they need one. */
  private async resolveCommandPath(mark: string, lightIds: string[]): Promise<string> {
    if (lightIds.length === 1) return `/lights/${lightIds[0]}/state`;
    const group = this.findGroup(mark, lightIds) ?? (await this.createGroup(mark, lightIds));
    return `/groups/${group.id}/action`;
  }

  private async createGroup(mark: string, lightIds: string[]): Promise<HueGroup> {
    const fields = { name: mark, type: 'LightGroup', lights: lightIds };
    const group = { ...fields, id: await createResource(this.client, 'groups', fields) };
    this.actual.groups.push(group);
    return group;
  }

  private findSchedule({ description }: PlannedSchedule): ExportResources['schedules'][number] | undefined {
    return this.actual.schedules.find((schedule) => schedule.description === description);
  }

  /** The bridge appends a number to a group name that is already in use. */
  private listGroups(mark: string): HueGroup[] {
    return this.actual.groups.filter((group) => group.name.startsWith(mark));
  }

  /** A single light never uses a group, even one that has shrunk to that light. */
  private findGroup(mark: string, lightIds: string[]): HueGroup | undefined {
    if (lightIds.length === 1) return undefined;
    return this.listGroups(mark).find((group) => dequal(new Set(group.lights), new Set(lightIds)));
  }
}
