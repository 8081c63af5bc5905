import type { Instructions } from '@/components/InstructionsCard';
import { APP_PACKAGE, DURATION_EXTRA } from '@/domain/intents';

export const TASKER_INSTRUCTIONS: Instructions = {
  title: 'Set up Tasker',
  steps: [
    'In a task, add System › Send Intent.',
    `Paste one of the actions below. Set Package to ${APP_PACKAGE} and Target to Broadcast Receiver.`,
    `For a 5-minute sunrise, set Extra to ${DURATION_EXTRA}:5`,
    'To react to a sunrise, add the event System › Intent Received with one of the broadcasts. It sets %trigger and %state.',
  ],
};

export const AUTOMATE_INSTRUCTIONS: Instructions = {
  title: 'Set up Automate',
  steps: [
    'In a flow, add a Broadcast send block.',
    `Set Package to ${APP_PACKAGE}, and paste one of the actions below.`,
    `For a 5-minute sunrise, set Extras to {"${DURATION_EXTRA}": 5}`,
    'To react to a sunrise, add a Broadcast receive block with one of the broadcasts.',
  ],
};
