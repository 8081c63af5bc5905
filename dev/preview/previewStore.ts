import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TimeOfDay } from '@/domain/localTime';
import type { Environment } from '@dev/environment/environment';

export interface TimePickerRequest {
  initialTime: TimeOfDay;
  resolve: (time: TimeOfDay | null) => void;
}

interface PreviewState {
  /** Null while an environment is being set up. */
  environment: Environment | null;
  /** Virtual milliseconds per real millisecond. */
  clockSpeed: number;
  tickCount: number;
  timePickerRequest: TimePickerRequest | null;
  errorMessage: string | null;
}

export interface EnvironmentProps {
  environment: Environment;
}

export const usePreviewStore = create<PreviewState>(() => ({
  environment: null,
  clockSpeed: 1,
  tickCount: 0,
  timePickerRequest: null,
  errorMessage: null,
}));

/** The fakes emit no change events, so `readValue` runs at every tick. Its results are compared shallowly. */
export function usePolledValue<Value>(readValue: () => Value): Value {
  return usePreviewStore(useShallow(readValue));
}

export function reportError(error: unknown): void {
  console.error(error);
  usePreviewStore.setState({ errorMessage: String(error) });
}
