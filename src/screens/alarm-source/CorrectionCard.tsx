import { Fragment, type ReactNode } from 'react';

import { Card, Divider } from '@/components/Card';
import { RadioRow } from '@/components/SelectionRows';
import { ALARM_CORRECTIONS_MIN, type AlarmFollow } from '@/domain/alarmFollow';
import { useCommand } from '@/hooks/useCommand';
import { useEngine } from '@/hooks/useEngine';
import { useEngineStatus } from '@/hooks/useEngineStatus';

export function CorrectionCard(): ReactNode {
  const engine = useEngine();
  const selectedMin = useEngineStatus((status) => status.follow.alarmCorrectionMin);
  const [setCorrection] = useCommand(
    'change the correction',
    (alarmCorrectionMin: AlarmFollow['alarmCorrectionMin']) => engine.updateFollow({ alarmCorrectionMin }),
  );
  return (
    <Card padded={false} role="radiogroup">
      {ALARM_CORRECTIONS_MIN.map((correctionMin, index) => (
        <Fragment key={correctionMin}>
          {index > 0 && <Divider />}
          <RadioRow
            grouped
            title={correctionMin === 0 ? 'No correction' : `Add ${correctionMin} minutes`}
            selected={correctionMin === selectedMin}
            onSelect={() => setCorrection(correctionMin)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
