import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

type Props = {
  /** Must have rendered as false before the screen leaves after a save, so leave from an effect. */
  hasChanges: boolean;
  onDiscard?: () => void;
};

/** Asks before the back button, the back gesture or a link removes the enclosing screen. */
export function DiscardChangesPrompt({ hasChanges, onDiscard }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [confirmedAction, setConfirmedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmationSheet
      destructive
      visible={blockedAction !== undefined}
      title="Discard changes?"
      message="What you entered here will be lost."
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onConfirm={() => {
        onDiscard?.();
        setConfirmedAction(blockedAction);
        setBlockedAction(undefined);
      }}
      onClose={() => setBlockedAction(undefined)}
      onHidden={() => confirmedAction && navigation.dispatch(confirmedAction)}
    />
  );
}
