import type { ReactNode } from 'react';

import { DURATION_EXTRA, INTENT_ACTIONS } from '@/domain/intents';

import { formatPhoneTime } from '../phoneTime';
import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Chip, ControlRow, Note, Section } from './controls';

const VISIBLE_WEBHOOK_COUNT = 3;

export function AutomationSection({ environment }: EnvironmentProps): ReactNode {
  const webhookTexts = usePolledValue(() =>
    environment.home.ifttt.events
      .slice(-VISIBLE_WEBHOOK_COUNT)
      .map(({ timestamp, event }) => `${formatPhoneTime(environment.phone, timestamp)} ${event}`),
  );
  return (
    <Section label="Automation">
      <ControlRow label="Intent">
        <Chip label="Start" onPress={() => environment.sendIntent(INTENT_ACTIONS.start)} />
        <Chip
          label="Start, 5 min"
          onPress={() => environment.sendIntent(INTENT_ACTIONS.start, { [DURATION_EXTRA]: 5 })}
        />
        <Chip label="Cancel" onPress={() => environment.sendIntent(INTENT_ACTIONS.cancel)} />
        <Chip label="Skip" onPress={() => environment.sendIntent(INTENT_ACTIONS.skip)} />
      </ControlRow>
      <ControlRow label="IFTTT">
        <Note>{webhookTexts.join(' · ') || 'No webhook received'}</Note>
      </ControlRow>
    </Section>
  );
}
