import type { TestRunResult } from '@/engine/engine';

import { showToast } from './toasts';
import { type Command, useCommand } from './useCommand';

/** Wraps `startTest` for a press handler, and shows the reason if the engine refuses the test. */
export function useTestCommand(startTest: () => Promise<TestRunResult>): Command<[]> {
  return useCommand('start the test', async () => {
    const result = await startTest();
    if (result === 'busy') showToast('info', 'A sunrise is already playing', 'Test again when it has ended.');
    if (result === 'noLights') showToast('info', 'No lights selected', 'Select one on the Lights tab.');
  });
}
