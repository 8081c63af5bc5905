import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { MINUTE_MS } from '@/domain/localTime';

import { formatPhoneDate, formatPhoneTime } from '../phoneTime';
import { previewController } from '../previewController';
import { type EnvironmentProps, usePolledValue, usePreviewStore } from '../previewStore';
import { Chip, ChoiceRow, ControlRow, Note, Section } from './controls';

const CLOCK_SPEEDS = { Paused: 0, '1×': 1, '60×': 60, '600×': 600 };

export function ClockSection({ environment }: EnvironmentProps): ReactNode {
  const { phone } = environment;
  const clockSpeed = usePreviewStore((state) => state.clockSpeed);
  const hasWakeUp = usePolledValue(() => phone.exactAlarms.getNextAlarmTime() !== null);
  const time = usePolledValue(() => formatPhoneTime(phone));
  const date = usePolledValue(() => formatPhoneDate(phone));

  function jumpToWakeUp(): Promise<void> {
    const wakeUpAt = phone.exactAlarms.getNextAlarmTime() ?? 0;
    return environment.advanceClockBy(Math.max(0, wakeUpAt - phone.wallClock.getCurrentTime()));
  }

  return (
    <Section label="Clock">
      <AppText variant="heading">
        {time} <Note>{date}</Note>
      </AppText>
      <ChoiceRow
        label="Speed"
        options={CLOCK_SPEEDS}
        value={clockSpeed}
        onChange={previewController.setClockSpeed}
      />
      <ControlRow label="Jump">
        <Chip label="Next wake-up" disabled={!hasWakeUp} onPress={jumpToWakeUp} />
        <Chip label="+5 min" onPress={() => environment.advanceClockBy(5 * MINUTE_MS)} />
      </ControlRow>
    </Section>
  );
}
