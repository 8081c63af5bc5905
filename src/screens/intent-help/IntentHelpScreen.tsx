import type { ReactNode } from 'react';

import { HelpNote } from '@/components/HelpNote';
import { InstructionsCard } from '@/components/InstructionsCard';
import { SectionLabel } from '@/components/SectionLabel';
import { SettingSwitchRow } from '@/components/SettingSwitchRow';
import { StackScreen } from '@/components/StackScreen';
import { APP_PACKAGE, BROADCAST_ACTIONS, DURATION_EXTRA, INTENT_ACTIONS } from '@/domain/intents';
import { PROFILE_RANGES } from '@/domain/profile';

import { CopyRow } from './CopyRow';
import { AUTOMATE_INSTRUCTIONS, TASKER_INSTRUCTIONS } from './intentInstructions';

export function IntentHelpScreen(): ReactNode {
  const { min, max } = PROFILE_RANGES.durationMin;
  return (
    <StackScreen title="Tasker and Automate">
      <SettingSwitchRow
        settingKey="intentsEnabled"
        icon="swap-horizontal"
        title="Allow intents"
        subtitle="Other apps can start, stop and skip a sunrise"
      />
      <InstructionsCard icon="flash-outline" {...TASKER_INSTRUCTIONS} />
      <InstructionsCard icon="git-network-outline" {...AUTOMATE_INSTRUCTIONS} />

      <SectionLabel>Actions you can send</SectionLabel>
      <CopyRow title="Start a sunrise now" text={INTENT_ACTIONS.start} />
      <CopyRow title="Stop the sunrise" text={INTENT_ACTIONS.cancel} />
      <CopyRow title="Skip the next sunrise" text={INTENT_ACTIONS.skip} />

      <SectionLabel>Send them with</SectionLabel>
      <CopyRow title="Package (required)" text={APP_PACKAGE} />
      <CopyRow title="Duration extra (optional)" text={DURATION_EXTRA} />
      <HelpNote>
        {`The sunrise uses the profile and lights of “Follow phone alarm”. The extra replaces its duration, from ${min} to ${max} minutes.`}
      </HelpNote>

      <SectionLabel>Broadcasts you can receive</SectionLabel>
      <CopyRow title="Sunrise started" text={BROADCAST_ACTIONS.started} />
      <CopyRow title="Sunrise ended" text={BROADCAST_ACTIONS.ended} />
      <HelpNote>
        Both carry the text extras “trigger” (alarm, schedule, intent or test) and “state” (at the end: done,
        cancelled or failed).
      </HelpNote>
    </StackScreen>
  );
}
