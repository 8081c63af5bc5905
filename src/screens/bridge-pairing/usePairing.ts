import { useEffect, useState } from 'react';

import type { BridgeEndpoint } from '@/domain/connection';
import type { Engine, PairingResult, ProbeResult } from '@/engine/engine';
import { showToast } from '@/hooks/toasts';
import { useEngine } from '@/hooks/useEngine';

export type ProbeFailure = Exclude<ProbeResult['type'], 'found'>;

/** The states before a bridge has answered. */
export type SearchState =
  { step: 'idle' } | { step: 'probing'; address: string } | { step: 'probeFailed'; failure: ProbeFailure };

export interface LinkState {
  step: 'waiting' | Exclude<PairingResult, 'cancelled'>;
  endpoint: BridgeEndpoint;
}

type PairingState = SearchState | LinkState;

/** Performs the request of a `probing` or `waiting` state. Any other state is returned unchanged. */
async function resolveNextState(
  engine: Engine,
  state: PairingState,
  signal: AbortSignal,
): Promise<PairingState> {
  if (state.step === 'probing') {
    const result = await engine.probeBridge(state.address);
    return result.type === 'found'
      ? { step: 'waiting', endpoint: result.endpoint }
      : { step: 'probeFailed', failure: result.type };
  }
  if (state.step === 'waiting') {
    const result = await engine.pairBridge(state.endpoint, signal);
    return result === 'cancelled' ? { step: 'idle' } : { step: result, endpoint: state.endpoint };
  }
  return state;
}

/** The pairing state machine. Setting another state, or an unmount, cancels the request of the current one. */
export function usePairing(initialState: PairingState): [PairingState, (state: PairingState) => void] {
  const engine = useEngine();
  const [state, setState] = useState(initialState);

  useEffect(() => {
    const controller = new AbortController();
    const applyState = (nextState: PairingState): void => {
      if (!controller.signal.aborted) setState(nextState);
    };
    resolveNextState(engine, state, controller.signal).then(applyState, (error: unknown) => {
      engine.logError('pairBridge', error);
      showToast('error', "Couldn't add the bridge", 'Please try again.');
      applyState({ step: 'idle' });
    });
    return () => controller.abort();
  }, [engine, state]);

  return [state, setState];
}
