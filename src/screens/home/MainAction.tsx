import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { OpenRun } from '@/domain/openRun';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useTestCommand } from '@/hooks/useTestCommand';

interface MainActionProps {
  openRuns: OpenRun[];
  canTest: boolean;
}

function getStopLabel(openRuns: OpenRun[]): string {
  if (openRuns.length > 1) return 'Stop all sunrises';
  return openRuns[0]?.trigger === 'test' ? 'Stop test' : 'Stop sunrise';
}

export function MainAction({ openRuns, canTest }: MainActionProps): ReactNode {
  const engine = useEngine();
  const [stopRuns, isStopping] = useCommand('stop the sunrise', async () => {
    await engine.stopAllRuns();
    const leavesLightsOn = openRuns.some((run) => run.trigger !== 'test' && run.lights.length > 0);
    if (leavesLightsOn) showToast('info', 'Sunrise stopped', 'Your lights stay as they are.');
  });
  const [startTest, isStarting] = useTestCommand(() => engine.startTestRun());

  return openRuns.length > 0 ? (
    <Button
      variant="secondary"
      icon="stop"
      label={getStopLabel(openRuns)}
      loading={isStopping}
      onPress={stopRuns}
    />
  ) : (
    <Button
      icon="play"
      label="Test sunrise now"
      loading={isStarting}
      disabled={!canTest}
      onPress={startTest}
    />
  );
}
