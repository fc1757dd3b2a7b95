import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useRoot } from '../../contexts/RootContext';

/** Replaces the app after a rendering error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { authentication, navigation } = useRoot();

  function recover(): void {
    // A damaged entity in the cache would cause the same error again.
    authentication.getState().session?.cache.resetCursor();
    navigation.setState({ pendingLink: null });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your appointments and unsent messages are safe."
        onRetry={recover}
      />
    </Screen>
  );
}
