import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import type { StackScreenProps } from '@/constants/routes';
import { formatCount } from '@/hooks/textFormat';
import { useEngineStatus } from '@/hooks/useEngineStatus';
import { useLightCount } from '@/hooks/useLightCount';

import { TokenForm } from './TokenForm';

function ConnectedState({ accountId }: { accountId: string }): ReactNode {
  const lightCount = useLightCount(accountId);
  return (
    <EmptyState
      icon="checkmark"
      iconColor="success"
      title="LIFX connected"
      message={
        lightCount > 0
          ? `Found ${formatCount(lightCount, 'light')}.`
          : 'This account has no lights yet. Add them in the LIFX app.'
      }
    />
  );
}

export function LifxTokenScreen({ navigation, route }: StackScreenProps<'LifxToken'>): ReactNode {
  const storedAccount = useEngineStatus(({ connections }) =>
    connections
      .filter((connection) => connection.source === 'lifx')
      .find(({ id }) => id === route.params.accountId),
  );
  const [savedAccountId, setSavedAccountId] = useState<string | null>(null);
  const title = storedAccount ? 'Replace token' : 'Add LIFX';

  if (savedAccountId === null)
    return <TokenForm title={title} account={storedAccount} onSaved={setSavedAccountId} />;
  return (
    <StackScreen
      title={title}
      footer={<Button label={storedAccount ? 'Done' : 'Choose lights'} onPress={() => navigation.goBack()} />}
    >
      <ConnectedState accountId={savedAccountId} />
    </StackScreen>
  );
}
