import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import { getCurveState } from '@/domain/curve';
import { SECOND_MS } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import type { SunriseProfile } from '@/domain/profile';
import { formatCount, formatPercent, joinDetails } from '@/hooks/textFormat';
import { formatDuration } from '@/hooks/timeFormat';
import { useCommand } from '@/hooks/useCommand';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useTestCommand } from '@/hooks/useTestCommand';

function useTestRun(): OpenRun | undefined {
  return useEngineStatus(({ openRuns }) =>
    openRuns.find((run) => run.trigger === 'test' && run.cancelledAt === null),
  );
}

interface TestButtonProps {
  profile: SunriseProfile;
  targetIds?: string[];
}

export function TestButton({ profile, targetIds }: TestButtonProps): ReactNode {
  const engine = useEngine();
  const run = useTestRun();
  const [startTest, isStarting] = useTestCommand(() => engine.testProfile(profile, targetIds));
  const [stopTest, isStopping] = useCommand('stop the test', (runId: string) => engine.stopRun(runId));
  return run ? (
    <Button variant="text" icon="stop" label="Stop" loading={isStopping} onPress={() => stopTest(run.id)} />
  ) : (
    <Button variant="text" icon="play" label="Test profile" loading={isStarting} onPress={startTest} />
  );
}

function TestProgress({ run: { profile, timeline, lights } }: { run: OpenRun }): ReactNode {
  const now = Math.max(useCurrentTime(SECOND_MS), timeline.sunriseStart);
  const { color, brightness } = getCurveState(profile, timeline, now);
  return (
    <Row
      leading={<ColorDot color={color} />}
      title={lights.length > 0 ? `Testing on ${formatCount(lights.length, 'light')}` : 'Test playing'}
      subtitle={joinDetails(formatPercent(brightness), `${formatDuration(timeline.sunriseEnd - now)} left`)}
      style={styles.progress}
    />
  );
}

/** Shows the progress of the test that is playing, if any. */
export function TestStatus(): ReactNode {
  const run = useTestRun();
  return run && <TestProgress run={run} />;
}

const styles = StyleSheet.create({
  progress: { backgroundColor: colors.accentSurface },
});
