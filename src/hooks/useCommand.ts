import { useContext, useRef, useState } from 'react';

import { EngineContext } from '@/context/EngineContext';

import { showToast } from './toasts';

export type Command<Args extends unknown[]> = [
  runCommand: (...args: Args) => Promise<void>,
  isRunning: boolean,
];

/**
 * Wraps `command` for a press handler: a call is ignored while the previous one is running, and a rejection is
 * logged and shown. `operation` completes the toast "Couldn't …", as in `save the schedule`.
 */
export function useCommand<Args extends unknown[]>(
  operation: string,
  command: (...args: Args) => Promise<unknown>,
): Command<Args> {
  // The database error screen runs commands without an engine.
  const engine = useContext(EngineContext);
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runCommand(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await command(...args);
    } catch (error) {
      engine?.logError(operation, error);
      showToast('error', `Couldn't ${operation}`, 'Please try again.');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runCommand, isRunning];
}
