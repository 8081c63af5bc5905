import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import type { ServiceName } from '@dev/fake-phone/networkHost';
import { IFTTT_KEY, LIFX_TOKEN } from '@dev/fake-services/credentials';
import type { ServiceFault } from '@dev/fake-services/fakeService';

import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Chip, ChoiceRow, ControlRow, Section } from './controls';

const SERVICES: { service: ServiceName; label: string }[] = [
  { service: 'hue', label: 'Hue' },
  { service: 'lifx', label: 'LIFX' },
  { service: 'ifttt', label: 'IFTTT' },
];

const FAULTS: Record<string, ServiceFault> = {
  None: 'none',
  Unreachable: 'unreachable',
  Timeout: 'timeout',
  Error: 'serverError',
  Revoked: 'unauthorized',
};

export function ServicesSection({ environment }: EnvironmentProps): ReactNode {
  const { bridge } = environment.home;
  const isLinkButtonActive = usePolledValue(() => bridge.isLinkButtonActive());
  const address = usePolledValue(() => bridge.address);
  return (
    <Section label="Services">
      <ControlRow label="Hue">
        <Chip
          label={isLinkButtonActive ? 'Link button pressed' : 'Press link button'}
          onPress={() => bridge.pressLinkButton()}
        />
        <AppText variant="code">{address}</AppText>
      </ControlRow>
      <ControlRow label="LIFX">
        <Chip label="Copy token" onPress={() => setStringAsync(LIFX_TOKEN)} />
        <AppText variant="code">{LIFX_TOKEN}</AppText>
      </ControlRow>
      <ControlRow label="IFTTT">
        <Chip label="Copy key" onPress={() => setStringAsync(IFTTT_KEY)} />
        <AppText variant="code">{IFTTT_KEY}</AppText>
      </ControlRow>
    </Section>
  );
}

export function FaultsSection({ environment }: EnvironmentProps): ReactNode {
  const { home, network } = environment;
  const faults = usePolledValue(() => SERVICES.map(({ service }) => home.services[service].fault));
  const isOnline = usePolledValue(() => network.isOnline);
  return (
    <Section label="Faults">
      {SERVICES.map(({ service, label }, index) => (
        <ChoiceRow
          key={service}
          label={label}
          options={FAULTS}
          value={faults[index] ?? 'none'}
          onChange={(fault) => environment.setFault(service, fault)}
        />
      ))}
      <ControlRow label="Wi-Fi">
        <Chip label="Internet" checked={isOnline} onPress={() => network.setOnline(!isOnline)} />
        <Chip label="Change bridge address" onPress={() => home.changeBridgeAddress()} />
      </ControlRow>
    </Section>
  );
}
