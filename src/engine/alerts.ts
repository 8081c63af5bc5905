import type { FailureReason } from '@/domain/runLog';
import type { AlertNotification } from '@/platform/notifier';

export function createFailureAlert(
  runId: string,
  reason: FailureReason,
  connectionName = '',
): AlertNotification {
  const runDetail = { kind: 'failure', destination: { screen: 'runDetail', runId } } as const;
  const lights = { kind: 'failure', destination: { screen: 'lights' } } as const;
  switch (reason) {
    case 'missed':
      return {
        ...runDetail,
        title: 'Sunrise missed',
        text: 'Your phone was off, or did not wake Foredawn in time.',
      };
    case 'unreachable':
      return { ...lights, title: 'Sunrise failed', text: `${connectionName} could not be reached.` };
    case 'unauthorized':
      return {
        ...lights,
        title: 'Sunrise failed',
        text: `${connectionName} refused access. Connect it again.`,
      };
    case 'noLights':
      return { ...lights, title: 'Sunrise has no lights', text: 'Choose the lights that should wake you.' };
  }
}

export function createReadinessAlert(unreachableNames: string[]): AlertNotification {
  return {
    kind: 'readiness',
    title: 'Your next sunrise may not play',
    text: `Not responding: ${unreachableNames.join(', ')}`,
    destination: { screen: 'lights' },
  };
}

export function createExportAlert(scheduleName: string): AlertNotification {
  return {
    kind: 'failure',
    title: 'Bridge export switched off',
    text: `${scheduleName} could not be updated on the bridge, and now runs from your phone.`,
    destination: { screen: 'schedules' },
  };
}
