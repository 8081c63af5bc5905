import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

export interface DiscardDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

interface DiscardConfirmation {
  discardDialogProps: DiscardDialogProps;
  /** Goes back without a confirmation, for use after a save or a deletion. */
  closeScreen: () => void;
}

/** Holds back any navigation away from the screen while `hasChanges` is true, until the user confirms it. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function closeScreen(): void {
    isClosingRef.current = true;
    // The user may have left during a slow save; going back then would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    discardDialogProps: {
      visible: pendingAction !== null,
      onConfirm: discardChanges,
      onCancel: () => setPendingAction(null),
    },
    closeScreen,
  };
}
