import type { TimeOfDay } from '@/domain/localTime';

import { useCommand } from './useCommand';
import { useDependencies } from './useDependencies';

/** Returns a function that opens the system time picker at `time`. `onChange` is not called if the user cancels. */
export function useTimePicker(time: TimeOfDay, onChange: (time: TimeOfDay) => void): () => Promise<void> {
  const { timePicker } = useDependencies();
  const [pickTime] = useCommand('open the time picker', async () => {
    const pickedTime = await timePicker.pickTime(time);
    if (pickedTime !== null) onChange(pickedTime);
  });
  return pickTime;
}
