import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import type { OpenRun } from '@/domain/openRun';
import { showToast } from '@/hooks/toasts';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';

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
  const [stopRuns, isStopping] = useCommand('stop the sunrise', () => engine.stopAllRuns());
  const [startTest, isStarting] = useCommand('start the test', async () => {
    const result = await engine.startTestRun();
    if (result === 'busy') showToast('info', 'A sunrise is already playing');
    if (result === 'noLights') showToast('info', 'No lights selected');
  });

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
