import { dequal } from 'dequal';

import { findById, getById } from '@/domain/collections';
import type { SunriseProfile } from '@/domain/profile';
import { type CustomSchedule, getScheduleSchema, type ScheduleInput } from '@/domain/schedule';
import { findTargets, getFollowTargetIds } from '@/domain/targetExpansion';
import type { EngineStatus } from '@/engine/engine';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { type Form, useForm } from '@/hooks/useForm';

interface ScheduleForm {
  form: Form<ScheduleInput>;
  profile: SunriseProfile;
  /** Undefined until a new schedule is saved. */
  storedSchedule: CustomSchedule | undefined;
}

function createScheduleInput(id: string, { follow, targets }: EngineStatus): ScheduleInput {
  return {
    id,
    name: '',
    time: '07:00',
    weekdays: [1, 2, 3, 4, 5],
    enabled: true,
    profileId: follow.profileId,
    targetIds: findTargets(getFollowTargetIds(follow, targets), targets).map((target) => target.id),
    exportToBridge: false,
  };
}

function getScheduleInput({ savedAt, exportFailure, ...input }: CustomSchedule): ScheduleInput {
  return input;
}

/** Falls back to the stored choice, because the user can delete the chosen profile while the form is open. */
function getChosenProfile(
  input: ScheduleInput,
  { profiles, schedules, follow }: EngineStatus,
): SunriseProfile {
  const storedProfileId = (findById(schedules, input.id) ?? follow).profileId;
  return findById(profiles, input.profileId) ?? getById(profiles, storedProfileId);
}

/** A new schedule gets its id when the form is created, so a repeated save cannot add a second schedule. */
export function useScheduleForm(scheduleId: string | undefined, iftttOnlyMode: boolean): ScheduleForm {
  const { statusStore } = useEngine();
  const { createId } = useDependencies();
  const schema = getScheduleSchema(iftttOnlyMode);
  const form = useForm(schema, () => {
    const status = statusStore.getState();
    const schedule = status.schedules.find(({ id }) => id === scheduleId);
    return schedule ? getScheduleInput(schedule) : createScheduleInput(createId(), status);
  });
  const storedSchedule = useEngineStatus(({ schedules }) => findById(schedules, form.values.id));
  const profile = useEngineStatus((status) => getChosenProfile(form.values, status));
  // A save stores the schedule before its export ends, and nothing can be lost from then on.
  const hasChanges = storedSchedule
    ? !dequal(form.values, getScheduleInput(storedSchedule))
    : form.hasChanges;
  return { form: { ...form, hasChanges }, profile, storedSchedule };
}
