import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Text } from './Text';

type Props = {
  visible: boolean;
  /** A question, such as "Deactivate Daniel Kovac?". */
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  destructive?: boolean;
  submitting?: boolean;
  confirmDisabled?: boolean;
  error?: string;
  /** The owner closes the sheet once the action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
  onHidden?: () => void;
  /** Further fields below the message, such as a reason. */
  children?: ReactNode;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  dismissLabel = 'Cancel',
  destructive = false,
  submitting = false,
  confirmDisabled = false,
  error,
  onConfirm,
  children,
  ...sheetProps
}: Props) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        submitting={submitting}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={dismissLabel} variant="neutral" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={buttons}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <FieldError message={error} />
    </BottomSheet>
  );
}
