import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, spacing, typography } from '@/constants/theme';
import { MINUTE_MS } from '@/domain/localTime';
import { CLOCK_PACKAGE } from '@dev/fake-phone/phoneSettings';

import { formatPhoneTime, parseTypedTime } from '../phoneTime';
import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Chip, ChoiceRow, ControlRow, Note, Section } from './controls';

const SNOOZE_MS = 10 * MINUTE_MS;

export function AlarmSection({ environment }: EnvironmentProps): ReactNode {
  const { phone } = environment;
  const [text, setText] = useState('07:00');
  const [sourcePackage, setSourcePackage] = useState(CLOCK_PACKAGE);
  const time = parseTypedTime(text);
  const alarmTime = usePolledValue(() => {
    const alarm = phone.nextAlarm.getNextAlarm();
    return alarm && formatPhoneTime(phone, alarm.triggerAt);
  });
  const sourceOptions = Object.fromEntries(
    [...phone.settings.appLabels].map(([packageName, label]) => [label, packageName]),
  );

  async function setAlarm(): Promise<void> {
    if (time) await environment.setAlarm(time, sourcePackage);
  }

  return (
    <Section label="Phone alarm">
      <ControlRow label="Time">
        <TextInput
          aria-label="Alarm time"
          value={text}
          onChangeText={setText}
          onSubmitEditing={setAlarm}
          style={[styles.input, !time && styles.invalidInput]}
        />
        <Chip label="Set alarm" disabled={!time} onPress={setAlarm} />
        <Chip label="Clear" disabled={!alarmTime} onPress={() => environment.clearAlarm()} />
        <Chip
          label="Snooze"
          disabled={!!alarmTime}
          onPress={() => environment.setAlarm(phone.wallClock.getCurrentTime() + SNOOZE_MS, sourcePackage)}
        />
        <Note>{alarmTime ? `Rings ${alarmTime}` : 'Not set'}</Note>
      </ControlRow>
      <ChoiceRow label="App" options={sourceOptions} value={sourcePackage} onChange={setSourcePackage} />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.footnote,
    width: 60,
    height: 30,
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
    color: colors.text,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.danger, color: colors.danger },
});
