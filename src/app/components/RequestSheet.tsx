import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { getErrorMessage } from '../../entities/errorMessages';
import { ConfirmationSheet } from './ConfirmationSheet';

type Props = Omit<ComponentProps<typeof ConfirmationSheet>, 'submitting' | 'error' | 'onConfirm'> & {
  sendRequest: () => Promise<unknown>;
};

/** Asks before an online-only request. It closes when `sendRequest` resolves, and shows why when it rejects. */
export function RequestSheet({ sendRequest, onClose, ...sheetProps }: Props) {
  const request = useMutation({ mutationFn: sendRequest });

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      submitting={request.isPending}
      error={request.error ? getErrorMessage(request.error) : undefined}
      onConfirm={() => request.mutate(undefined, { onSuccess: closeSheet })}
      // Closing cannot cancel the request, and would hide its failure.
      onClose={() => request.isPending || closeSheet()}
    />
  );
}
