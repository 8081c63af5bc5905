import { create } from 'zustand';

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
  /** The fakes are mutable and emit no change events, so each tick makes the selectors read them again. */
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

export function reportError(error: unknown): void {
  console.error(error);
  usePreviewStore.setState({ errorMessage: String(error) });
}
