import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, spacing } from '@/constants/theme';

import { type EnvironmentProps, usePolledValue } from '../previewStore';
import { Chip, Note, Section } from './controls';

const ACTION_LABELS = { skip: 'Skip', stop: 'Stop' };

interface NotificationProps {
  title: string;
  text?: string;
  onPress: () => void;
  children?: ReactNode;
}

export function NotificationsSection({ environment: { phone } }: EnvironmentProps): ReactNode {
  const serviceNotification = usePolledValue(() => phone.notifications.serviceNotification);
  const alerts = usePolledValue(() => [...phone.notifications.alerts.values()]);
  return (
    <Section label="Notifications">
      {serviceNotification ? (
        <Notification title={serviceNotification.text} onPress={() => phone.pressNotification('service')}>
          {serviceNotification.action && (
            <Chip
              label={ACTION_LABELS[serviceNotification.action.type]}
              onPress={() => phone.pressNotificationAction()}
            />
          )}
        </Notification>
      ) : (
        <Note>The foreground service is not running.</Note>
      )}
      {alerts.map(({ kind, title, text }) => (
        <Notification key={kind} title={title} text={text} onPress={() => phone.pressNotification(kind)} />
      ))}
    </Section>
  );
}

function Notification({ title, text, onPress, children }: NotificationProps): ReactNode {
  return (
    <View style={styles.notification}>
      <Pressable role="button" onPress={onPress} style={styles.texts}>
        <AppText variant="captionStrong">{title}</AppText>
        {!!text && <Note>{text}</Note>}
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, padding: spacing.md },
});
