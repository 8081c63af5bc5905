import type { GateStep } from './gateSteps';

interface GateText {
  title: string;
  explanation: string;
  requestLabel: string;
  /** Android may still be showing its own screen when this appears, so it must not claim a refusal. */
  warning: string;
  retryLabel: string;
}

export const GATE_TEXTS: Record<GateStep, GateText> = {
  overlay: {
    title: 'Wake up to light, before your alarm',
    explanation:
      'Foredawn needs “Display over other apps” to show its screens on this version of Android. Choose Foredawn in the list and switch it on.',
    requestLabel: 'Allow display over apps',
    warning: "Foredawn can't open without this permission. Choose Foredawn in the list and switch it on.",
    retryLabel: 'Open settings again',
  },
  notifications: {
    title: 'Know that your sunrise is ready',
    explanation:
      "A silent notification shows when the next sunrise starts, and tells you at bedtime if a light can't be reached.",
    requestLabel: 'Allow notifications',
    warning: "Without notifications you won't be told if a sunrise fails.",
    retryLabel: 'Open notification settings',
  },
  batteryExempt: {
    title: 'Keep every sunrise right on time',
    explanation:
      'Battery savers stop apps during the night. Let Foredawn run in the background: it sleeps until your sunrise is due.',
    requestLabel: 'Allow background use',
    warning: 'A battery saver may delay your sunrise, or stop it.',
    retryLabel: 'Try again',
  },
};
