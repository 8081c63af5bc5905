import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SkyScreen } from '@/components/sky/SkyScreen';
import { colors, landscapeColors, radii, spacing } from '@/constants/theme';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';
import { useEngine } from '@/hooks/useEngine';

import { GateIllustration } from './GateIllustration';
import type { GateStep } from './gateSteps';
import { GATE_TEXTS } from './gateTexts';

const SUN_PROGRESS: Record<GateStep, number> = { overlay: 0, notifications: 0.15, batteryExempt: 0.5 };

interface GateStepScreenProps {
  step: GateStep;
  steps: GateStep[];
  onSkip: () => void;
}

export function GateStepScreen({ step, steps, onSkip }: GateStepScreenProps): ReactNode {
  const engine = useEngine();
  const { permissions } = useDependencies();
  const [requestedStep, setRequestedStep] = useState<GateStep | null>(null);
  const wasRefused = requestedStep === step;
  const stepIndex = steps.indexOf(step);
  const showsProgress = steps.length > 1;
  const texts = GATE_TEXTS[step];

  const [requestPermission] = useCommand('open the permission request', async () => {
    // Android stops showing the notification dialog after a refusal.
    if (step === 'notifications' && wasRefused) await permissions.openNotificationSettings();
    else await permissions.requestPermission(step);
    await engine.refreshPermissions();
    setRequestedStep(step);
  });

  const skyContent = (
    <>
      <View style={styles.progressBar}>
        {showsProgress &&
          steps.map((key, index) => (
            <View key={key} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
          ))}
      </View>
      <GateIllustration step={step} />
    </>
  );

  const footer = (
    <>
      <Button label={wasRefused ? texts.retryLabel : texts.requestLabel} onPress={requestPermission} />
      {step !== 'overlay' && (
        <Button
          variant="text"
          color="textSecondary"
          label={wasRefused ? 'Continue anyway' : 'Not now'}
          onPress={onSkip}
        />
      )}
    </>
  );

  return (
    <SkyScreen
      state={{ phase: 'sunrise', progress: SUN_PROGRESS[step] }}
      skyContent={skyContent}
      footer={footer}
      insetBottom
    >
      <View style={styles.spacer} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="sectionLabel" color="textSecondary">
          {showsProgress ? `Step ${stepIndex + 1} of ${steps.length}` : 'Permission needed'}
        </AppText>
        <AppText role="heading" variant="title" style={styles.title}>
          {texts.title}
        </AppText>
        {wasRefused ? (
          <Banner color="warning" icon="warning-outline" title="Not allowed yet" message={texts.warning} />
        ) : (
          <AppText color="textBody">{texts.explanation}</AppText>
        )}
      </View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  progressBar: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: landscapeColors.track },
  filledSegment: { backgroundColor: colors.accent },
  spacer: { flexGrow: 1, maxHeight: spacing.xxl, marginBottom: -spacing.sm },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  title: { maxWidth: 280, marginBottom: spacing.xs },
});
