import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { colors, opacities, radii, spacing } from '@/constants/theme';
import type { FakePhone, RunningApp } from '@dev/fake-phone/fakePhone';

import { formatPhoneTime } from './phoneTime';
import { usePolledValue } from './previewStore';
import { createScreenTimer } from './screenTimer';

export const SAFE_AREA_INSETS = { top: 28, right: 0, bottom: 16, left: 0 };

interface PhoneProps {
  phone: FakePhone;
}

export function PhoneScreen({ phone }: PhoneProps): ReactNode {
  const app = usePolledValue(() => (phone.runningApp?.activity.isCreated ? phone.runningApp : null));
  const isAppVisible = usePolledValue(() => app?.activity.isVisible);
  return (
    <View style={StyleSheet.absoluteFill}>
      {app && <PreviewApp key={app.processId} {...app} />}
      {!isAppVisible && (
        <View style={[StyleSheet.absoluteFill, styles.launcher]}>
          <AppText color="textSecondary" align="center">
            Foredawn is not on screen. Sunrises still run in the background.
          </AppText>
          <Button label="Open Foredawn" variant="secondary" icon="sunny" onPress={() => phone.openApp()} />
        </View>
      )}
      <StatusBar phone={phone} />
      <View style={styles.gestureHandle} />
    </View>
  );
}

function PreviewApp({ dependencies, loadEngine }: RunningApp): ReactNode {
  const screenDependencies = useMemo(
    () => ({ ...dependencies, timer: createScreenTimer(dependencies.timer) }),
    [dependencies],
  );
  return <App dependencies={screenDependencies} loadEngine={loadEngine} />;
}

function StatusBar({ phone }: PhoneProps): ReactNode {
  const time = usePolledValue(() => formatPhoneTime(phone));
  return (
    <View aria-hidden style={styles.statusBar}>
      <AppText variant="captionStrong" style={styles.time}>
        {time}
      </AppText>
      <Icon name="wifi" size={16} />
      <Icon name="battery-full" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  launcher: {
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.background,
  },
  statusBar: {
    position: 'absolute',
    width: '100%',
    height: SAFE_AREA_INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  time: { flex: 1 },
  gestureHandle: {
    position: 'absolute',
    bottom: 6,
    alignSelf: 'center',
    width: 108,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    opacity: opacities.disabled,
    pointerEvents: 'none',
  },
});
