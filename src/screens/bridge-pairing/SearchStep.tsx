import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineNote } from '@/components/InlineNote';
import { Row } from '@/components/Row';
import { Spinner } from '@/components/Spinner';
import { StackScreen } from '@/components/StackScreen';
import { findById } from '@/domain/collections';
import { joinDetails } from '@/hooks/textFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import type { Query } from '@/hooks/useQuery';
import type { DiscoveredBridge } from '@/platform/network';

import { AddressDialog } from './AddressDialog';
import { PairingHero, type PairingHeroProps } from './PairingHero';
import type { ProbeFailure, SearchState } from './usePairing';

const PROBE_ERRORS: Record<ProbeFailure, string> = {
  invalidAddress: 'Enter an address like 192.168.1.20',
  unreachable: 'Nothing answered. Check that the bridge is on and on the same Wi-Fi as your phone.',
  notABridge: "The device at that address isn't a Hue bridge.",
  untrustedCertificate: "That device couldn't prove that it's a Hue bridge, so Foredawn didn't connect.",
};

const HEROES = {
  searching: {
    mode: 'searching',
    title: 'Looking for your bridge',
    message: 'Keep your phone on the same Wi-Fi.',
  },
  found: { mode: 'found', title: 'Choose your bridge', message: "You'll press its link button next." },
  absent: {
    mode: 'absent',
    title: 'No bridge found',
    message: "Check that it's on and that your phone is on the same Wi-Fi.",
  },
} satisfies Record<string, PairingHeroProps>;

interface SearchStepProps {
  title: string;
  state: SearchState;
  discovery: Query<DiscoveredBridge[]>;
  onConnect: (address: string) => void;
  /** Cancels the probe, or clears its error. */
  onReset: () => void;
}

interface BridgeRowProps {
  bridge: DiscoveredBridge;
  isProbing: boolean;
  onPress: () => void;
}

function BridgeRow({ bridge, isProbing, onPress }: BridgeRowProps): ReactNode {
  const isStored = useEngineStatus(({ connections }) => findById(connections, bridge.id) !== undefined);
  return (
    <Row
      icon="hardware-chip-outline"
      title={bridge.name}
      subtitle={joinDetails(bridge.ip, isStored && 'already added')}
      trailing={
        isProbing ? (
          <Spinner />
        ) : (
          <AppText variant="row" color="accent">
            Pair
          </AppText>
        )
      }
      chevron={false}
      onPress={onPress}
    />
  );
}

export function SearchStep({ title, state, discovery, onConnect, onReset }: SearchStepProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const bridges = discovery.value ?? [];
  const isSearching = discovery.status === 'loading';
  const resultHero = bridges.length > 0 ? HEROES.found : HEROES.absent;
  const error = state.step === 'probeFailed' ? PROBE_ERRORS[state.failure] : null;

  function changeDialogVisibility(isVisible: boolean): void {
    onReset();
    setIsDialogVisible(isVisible);
  }

  const footer = (
    <>
      {!isSearching && (
        <Button
          variant={bridges.length > 0 ? 'secondary' : 'primary'}
          label="Search again"
          onPress={discovery.reloadValue}
        />
      )}
      <Button variant="secondary" label="Enter IP address" onPress={() => changeDialogVisibility(true)} />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <PairingHero {...(isSearching ? HEROES.searching : resultHero)}>
        {isSearching && <Spinner />}
      </PairingHero>
      {bridges.map((bridge) => (
        <BridgeRow
          key={bridge.id}
          bridge={bridge}
          isProbing={state.step === 'probing' && state.address === bridge.ip}
          onPress={() => onConnect(bridge.ip)}
        />
      ))}
      {!isSearching && bridges.length === 0 && (
        <Row
          icon="bluetooth"
          iconColor="twilight"
          title="Hue needs a bridge"
          subtitle="Bluetooth-only Hue lights are not supported"
        />
      )}
      {error !== null && !isDialogVisible && <InlineNote tone="error">{error}</InlineNote>}
      <AddressDialog
        visible={isDialogVisible}
        error={error}
        isProbing={state.step === 'probing'}
        onConnect={onConnect}
        onEdit={onReset}
        onCancel={() => changeDialogVisibility(false)}
      />
    </StackScreen>
  );
}
