import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { StackScreen } from '@/components/StackScreen';
import { SECOND_MS } from '@/domain/localTime';
import { formatCount } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLightCount } from '@/hooks/useLightCount';
import { PAIRING_TIMEOUT_MS } from '@/services/hue/bridgePairing';

import { PairingHero } from './PairingHero';
import type { LinkState } from './usePairing';

interface LinkStepProps {
  title: string;
  state: LinkState;
  isDiscovered: boolean;
  doneLabel: string;
  onRetry: () => void;
  onCancel: () => void;
}

function CountdownHero(): ReactNode {
  const now = useCurrentTime(SECOND_MS);
  const [deadline] = useState(now + PAIRING_TIMEOUT_MS);
  const remainingSec = Math.max(0, deadline - now) / SECOND_MS;
  return (
    <PairingHero
      mode="linking"
      remainingSec={remainingSec}
      title="Press the link button"
      message="It's the round button on top of your bridge."
    >
      <AppText role="timer" variant="heading" color="accent" align="center">
        {`${remainingSec} s left`}
      </AppText>
    </PairingHero>
  );
}

function LinkHero({ step, endpoint }: LinkState): ReactNode {
  const lightCount = useLightCount(endpoint.id);
  switch (step) {
    case 'waiting':
      return <CountdownHero />;
    case 'linkButtonNotPressed':
      return (
        <PairingHero
          mode="linking"
          title="Link button not pressed, retry"
          message="Press the round button on top of your bridge, then retry."
        />
      );
    case 'unreachable':
      return (
        <PairingHero
          mode="absent"
          title="The bridge stopped answering"
          message="Check that it's on and that your phone is on the same Wi-Fi."
        />
      );
    case 'paired':
      return (
        <PairingHero
          mode="paired"
          title="Bridge connected"
          message={
            lightCount > 0
              ? `Found ${formatCount(lightCount, 'light')}.`
              : 'It has no lights yet. Add them in the Hue app.'
          }
        />
      );
  }
}

function LinkButtons({ state, doneLabel, onRetry, onCancel }: LinkStepProps): ReactNode {
  const navigation = useAppNavigation();
  if (state.step === 'paired') return <Button label={doneLabel} onPress={() => navigation.goBack()} />;
  return (
    <>
      {state.step !== 'waiting' && <Button label="Retry" onPress={onRetry} />}
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}

export function LinkStep(props: LinkStepProps): ReactNode {
  const { title, state, isDiscovered } = props;
  return (
    <StackScreen title={title} footer={<LinkButtons {...props} />}>
      <LinkHero {...state} />
      <Row
        icon="hardware-chip-outline"
        title={state.endpoint.name}
        subtitle={isDiscovered ? 'Found on your Wi-Fi' : state.endpoint.ip}
      />
    </StackScreen>
  );
}
