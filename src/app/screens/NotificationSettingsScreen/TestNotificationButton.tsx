import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../../entities/errorMessages';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';

type Props = { hasPermission: boolean };

/** The notification takes the same path as any other: from the server, through a sync, to the system. */
export function TestNotificationButton({ hasPermission }: Props) {
  const session = useSession();
  const isOnline = useIsOnline();
  const send = useMutation({
    mutationFn: async () => {
      await session.api.POST('/notifications/test');
      await session.synchronize();
    },
  });
  const isAvailable = hasPermission && isOnline;

  return (
    <>
      <Button
        label="Send a test notification"
        variant="tonal"
        disabled={!isAvailable}
        submitting={send.isPending}
        onPress={send.mutate}
      />
      {!isAvailable && (
        <Text variant="secondary" color="textSecondary" align="center">
          {hasPermission ? 'The test needs a connection.' : 'Turn notifications on first.'}
        </Text>
      )}
      <FieldError message={send.error ? getErrorMessage(send.error) : undefined} />
    </>
  );
}
