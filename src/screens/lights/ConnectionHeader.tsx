import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { StatusDot } from '@/components/StatusDot';
import { spacing } from '@/constants/theme';
import { type Connection, getConnectionName } from '@/domain/connection';
import { useReconnect } from '@/hooks/useReconnect';

import { ConnectionMenu } from './ConnectionMenu';
import { SOURCE_TEXTS, STATUS_LABELS } from './connectionTexts';

interface ConnectionHeaderProps {
  connection: Connection;
  hasTargets: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function ConnectionNotice({ connection, isRefreshing, onRefresh }: ConnectionHeaderProps): ReactNode {
  const openReconnectScreen = useReconnect();
  const texts = SOURCE_TEXTS[connection.source];
  const refreshButton = (
    <IconButton icon="refresh" color="accent" accessibilityLabel="Try again" onPress={onRefresh} />
  );

  if (connection.status === 'unauthorized') {
    return (
      <Banner
        color="danger"
        icon="key-outline"
        {...texts.unauthorized}
        onPress={() => openReconnectScreen(connection)}
      />
    );
  }
  if (isRefreshing) {
    return <Row leading={<Spinner />} title="Looking for lights…" subtitle="This takes a few seconds" />;
  }
  if (connection.status === 'ok') {
    return <Banner color="accent" icon="bulb-outline" {...texts.empty} action={refreshButton} />;
  }
  return (
    <Banner color="warning" icon="cloud-offline-outline" {...texts.unreachable} action={refreshButton} />
  );
}

export function ConnectionHeader(props: ConnectionHeaderProps): ReactNode {
  const { connection, hasTargets, isRefreshing, onRefresh } = props;
  const { label, color } = STATUS_LABELS[isRefreshing ? 'refreshing' : connection.status];
  const hasNotice = connection.status !== 'ok' || !hasTargets;
  const status = (
    <View style={styles.status}>
      <StatusDot color={color} />
      <AppText variant="caption" color="textSecondary" aria-live="polite" style={styles.statusLabel}>
        {label}
      </AppText>
      <ConnectionMenu connection={connection} onRefresh={onRefresh} />
    </View>
  );
  return (
    <View style={!hasNotice && styles.labelOnly}>
      <SectionLabel trailing={status}>{getConnectionName(connection)}</SectionLabel>
      {hasNotice && <ConnectionNotice {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding of the menu button's touch target.
  labelOnly: { marginBottom: -spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  statusLabel: { marginLeft: spacing.sm },
});
