import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { sizes, spacing } from '@/constants/theme';
import { type Connection, getConnectionName } from '@/domain/connection';
import { joinDetails } from '@/hooks/textFormat';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useReconnect } from '@/hooks/useReconnect';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { RemovalDialog } from './RemovalDialog';
import { SOURCE_TEXTS } from './connectionTexts';

interface ConnectionMenuProps {
  connection: Connection;
  onRefresh: () => void;
}

function useConnectionDetails(connection: Connection): string {
  const { formatDayPhrase, formatTime } = useTimeFormat();
  const now = useCurrentTime();
  if (connection.source === 'lifx') return 'LIFX account';
  const { ip, lastSeenAt, status } = connection;
  return joinDetails(
    ip,
    status !== 'ok' && `last seen ${formatDayPhrase(lastSeenAt, now)} at ${formatTime(lastSeenAt)}`,
  );
}

/** The menu button of a connection, with the dialogs that it opens. */
export function ConnectionMenu({ connection, onRefresh }: ConnectionMenuProps): ReactNode {
  const openReconnectScreen = useReconnect();
  const details = useConnectionDetails(connection);
  const [openDialog, setOpenDialog] = useState<'menu' | 'removal' | null>(null);
  const name = getConnectionName(connection);
  const { reconnectLabel, removeLabel } = SOURCE_TEXTS[connection.source];

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function handleRefresh(): void {
    closeDialog();
    onRefresh();
  }

  function handleReconnect(): void {
    closeDialog();
    openReconnectScreen(connection);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={sizes.smallIcon}
        color="textSecondary"
        accessibilityLabel={`Options for ${name}`}
        onPress={() => setOpenDialog('menu')}
      />
      <Dialog
        visible={openDialog === 'menu'}
        title={name}
        message={details}
        onDismiss={closeDialog}
        actions={<Button variant="text" color="textBody" label="Close" onPress={closeDialog} />}
      >
        <View style={styles.items}>
          <Row grouped chevron={false} icon="refresh" title="Refresh lights" onPress={handleRefresh} />
          <Row grouped chevron={false} icon="key-outline" title={reconnectLabel} onPress={handleReconnect} />
          <Row
            grouped
            chevron={false}
            icon="trash-outline"
            iconColor="danger"
            title={removeLabel}
            titleColor="danger"
            onPress={() => setOpenDialog('removal')}
          />
        </View>
      </Dialog>
      {openDialog === 'removal' && <RemovalDialog connection={connection} onCancel={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -spacing.lg },
});
