import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { isPermissionDenied } from '@/platform/permissions';

import { GateStepScreen } from './GateStepScreen';
import { type GateStep, getGateSteps } from './gateSteps';

/** Renders `children` only when no permission step is pending. */
export function PermissionGate({ children }: PropsWithChildren): ReactNode {
  const engine = useEngine();
  const permissions = useEngineStatus((status) => status.permissions);
  const isGateCompleted = useEngineStatus((status) => status.settings.permissionGateCompleted);
  const [skippedSteps, setSkippedSteps] = useState<GateStep[]>([]);

  const steps = getGateSteps(permissions, isGateCompleted);
  const pendingStep = steps.find(
    (step) => isPermissionDenied(permissions[step]) && !skippedSteps.includes(step),
  );

  useEffect(() => {
    if (pendingStep || isGateCompleted) return;
    engine
      .updateSettings({ permissionGateCompleted: true })
      .catch((error: unknown) => engine.logError('updateSettings', error));
  }, [engine, pendingStep, isGateCompleted]);

  if (!pendingStep) return children;
  return (
    <GateStepScreen
      step={pendingStep}
      steps={steps}
      onSkip={() => setSkippedSteps([...skippedSteps, pendingStep])}
    />
  );
}
