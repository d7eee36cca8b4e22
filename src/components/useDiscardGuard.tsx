import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';

import { Dialog } from './Dialog';

interface DiscardGuard {
  /** The screen renders this element. */
  discardDialog: ReactNode;
  /** Lets later navigation proceed without the dialog. Call it after a save. */
  disableGuard: () => void;
}

/** Asks for confirmation before a button, gesture or back press removes a screen with changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    disableGuard() {
      isDisabled.current = true;
    },
    discardDialog: blockedAction && (
      <Dialog
        title="Discard changes?"
        message="What you have entered here hasn’t been saved."
        actions={[
          {
            label: 'Discard',
            variant: 'destructive',
            onPress: () => discardChanges(blockedAction),
          },
        ]}
        dismissLabel="Keep editing"
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
