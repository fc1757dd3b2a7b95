import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useRoot } from '../../contexts/RootContext';

/** Replaces the app after a rendering error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { authentication, navigation } = useRoot();
  const [isRecovering, setIsRecovering] = useState(false);

  async function recover(): Promise<void> {
    const { session } = authentication.getState();
    setIsRecovering(true);
    // A damaged entity in the cache would cause the same error again.
    session?.cache.resetCursor();
    await session?.synchronize();
    navigation.setState({ pendingLink: null });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your appointments and unsent messages are safe."
        retrying={isRecovering}
        onRetry={() => void recover()}
      />
    </Screen>
  );
}
