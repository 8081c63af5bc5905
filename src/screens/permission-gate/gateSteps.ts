import type { PermissionState } from '@/platform/permissions';

const GATE_STEPS = ['overlay', 'notifications', 'batteryExempt'] as const;

export type GateStep = (typeof GATE_STEPS)[number];

/** Returns the steps that apply to this launch. After the first launch only the overlay permission blocks entry. */
export function getGateSteps(permissions: PermissionState, isGateCompleted: boolean): GateStep[] {
  return GATE_STEPS.filter((step) =>
    step === 'overlay' ? permissions.overlay !== 'notRequired' : !isGateCompleted,
  );
}
