import { type ReactNode, useState } from 'react';

import { MenuButton } from '@/components/MenuButton';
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
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { reconnectLabel, removeLabel } = SOURCE_TEXTS[connection.source];
  return (
    <>
      <MenuButton
        title={getConnectionName(connection)}
        message={details}
        items={[
          { icon: 'refresh', title: 'Refresh lights', onPress: onRefresh },
          { icon: 'key-outline', title: reconnectLabel, onPress: () => openReconnectScreen(connection) },
          {
            icon: 'trash-outline',
            title: removeLabel,
            destructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      {isConfirmingRemoval && (
        <RemovalDialog connection={connection} onCancel={() => setIsConfirmingRemoval(false)} />
      )}
    </>
  );
}
