import { useEffect, useState } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { BackHeader } from '../BackHeader';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { ListSkeleton } from '../Skeleton';
import { UnavailableState } from '../UnavailableState';

type Props = { noun: 'chat' | 'group'; onBack: () => void };

/** Stands in for a thread that the cache lacks. It may be new, so access is denied only after a sync. */
export function MissingThreadScreen({ noun, onBack }: Props) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [isSyncing, setIsSyncing] = useState(true);

  useEffect(() => {
    if (isSyncing) void session.synchronize().then(() => setIsSyncing(false));
  }, [session, isSyncing]);

  function renderState() {
    if (isSyncing) return <ListSkeleton avatarSize={32} />;
    if (!isOnline) {
      return (
        <ErrorState
          title="No connection"
          message={`This ${noun} is not on your phone.`}
          onRetry={() => setIsSyncing(true)}
        />
      );
    }
    return <UnavailableState reason="noAccess" message={`Only the people in a ${noun} can open it.`} onBack={onBack} />;
  }

  return (
    <Screen>
      <BackHeader onBack={onBack} />
      {renderState()}
    </Screen>
  );
}
