import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { getErrorMessage } from '../../entities/errorMessages';
import { ConfirmationSheet } from './ConfirmationSheet';

type Props = Omit<ComponentProps<typeof ConfirmationSheet>, 'submitting' | 'error' | 'onConfirm'> & {
  sendRequest: () => Promise<unknown>;
  /** Without it the sheet stays open until the request has ended, so that a failure is seen. */
  abortRequest?: () => void;
};

/** Asks before an online-only request. It closes when `sendRequest` resolves, and shows why when it rejects. */
export function RequestSheet({ sendRequest, abortRequest, onClose, ...sheetProps }: Props) {
  const request = useMutation({ mutationFn: sendRequest });

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  function dismissSheet(): void {
    if (request.isPending) {
      if (!abortRequest) return;
      abortRequest();
    }
    closeSheet();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      submitting={request.isPending}
      error={request.error ? getErrorMessage(request.error) : undefined}
      onConfirm={() => request.mutate(undefined, { onSuccess: closeSheet })}
      onClose={dismissSheet}
    />
  );
}
