import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/Skeleton';
import { useHasSynced } from '../../hooks/useCache';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export function EmptyList() {
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  const { refreshing, onRefresh } = usePullToRefresh();

  if (hasSynced) {
    return (
      <EmptyState
        inline
        illustration="bell"
        title="No notifications"
        message="Invitations, changes and reminders appear here."
      />
    );
  }
  if (isOnline) return <ListSkeleton avatarSize={40} />;
  return (
    <ErrorState
      inline
      title="Could not load your notifications"
      message="No connection"
      retrying={refreshing}
      onRetry={onRefresh}
    />
  );
}
