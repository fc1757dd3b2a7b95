import ResetIcon from '@material-symbols/svg-400/rounded/link_off.svg';
import { useState } from 'react';

import { getErrorMessage } from '../../../entities/errorMessages';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCalendarLinkReset } from '../../queries/calendarLink';

export function ResetSection() {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const linkReset = useCalendarLinkReset();
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    linkReset.reset();
    setIsConfirming(true);
  }

  function finishReset(): void {
    setIsConfirming(false);
    showToast('You have a new link');
  }

  return (
    <>
      <ListSection>
        <ListRow
          destructive
          icon={ResetIcon}
          title="Reset link"
          description={isOnline ? undefined : 'Not available while offline'}
          disabled={!isOnline}
          onPress={openSheet}
        />
      </ListSection>
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        title="Reset your calendar link?"
        message="The old link stops working at once. Each calendar that uses it needs the new one."
        confirmLabel="Reset link"
        submitting={linkReset.isPending}
        error={linkReset.error ? getErrorMessage(linkReset.error) : undefined}
        onConfirm={() => linkReset.mutate(undefined, { onSuccess: finishReset })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
