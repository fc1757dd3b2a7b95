import type { ReactNode } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ErrorState } from './ErrorState';

type Props = { skeleton: ReactNode; errorTitle: string };

/** The content of a tab until the first sync is complete. */
export function FirstSyncPlaceholder({ skeleton, errorTitle }: Props) {
  const { refreshing, onRefresh } = usePullToRefresh();
  const isOnline = useIsOnline();
  if (isOnline) return skeleton;
  return <ErrorState title={errorTitle} message="No connection" onRetry={onRefresh} retrying={refreshing} />;
}
