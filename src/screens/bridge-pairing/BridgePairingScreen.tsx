import { type ReactNode, useCallback } from 'react';

import type { StackScreenProps } from '@/constants/routes';
import { SECOND_MS } from '@/domain/localTime';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useQuery } from '@/hooks/useQuery';

import { LinkStep } from './LinkStep';
import { SearchStep } from './SearchStep';
import { usePairing } from './usePairing';

const DISCOVERY_TIMEOUT_MS = 4 * SECOND_MS;

export function BridgePairingScreen({ route }: StackScreenProps<'BridgePairing'>): ReactNode {
  const { bridgeDiscovery } = useDependencies();
  const storedBridge = useEngineStatus(({ connections }) =>
    connections
      .filter((connection) => connection.source === 'hue')
      .find(({ id }) => id === route.params.bridgeId),
  );
  const [state, setState] = usePairing(
    storedBridge ? { step: 'probing', address: storedBridge.ip } : { step: 'idle' },
  );
  const discovery = useQuery(
    'discoverBridges',
    useCallback(() => bridgeDiscovery.discoverBridges(DISCOVERY_TIMEOUT_MS), [bridgeDiscovery]),
  );
  const title = storedBridge ? 'Pair bridge again' : 'Add Hue bridge';

  if ('endpoint' in state) {
    return (
      <LinkStep
        title={title}
        state={state}
        isDiscovered={discovery.value?.some(({ id }) => id === state.endpoint.id) ?? false}
        doneLabel={storedBridge ? 'Done' : 'Choose lights'}
        onRetry={() => setState({ ...state, step: 'waiting' })}
        onCancel={() => setState({ step: 'idle' })}
      />
    );
  }
  return (
    <SearchStep
      title={title}
      state={state}
      discovery={discovery}
      onConnect={(address) => setState({ step: 'probing', address })}
      onReset={() => setState({ step: 'idle' })}
    />
  );
}
