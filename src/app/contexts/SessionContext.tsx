import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import type { Unsubscribe } from '../../clients/device';
import { isTransientError } from '../../entities/apiError';
import { keepNotificationsCurrent } from '../../usecases/notifications/keepNotificationsCurrent';
import type { Session } from '../../usecases/session/session';
import { keepConnected } from '../../usecases/sync/keepConnected';

const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires an enclosing SessionProvider');
  return session;
}

/** Online-only requests fail at once instead of waiting, so that the write queue is the only queue. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: { ...options, gcTime: 0 } } });
}

function refetchFailedQueriesOnReconnect({ connection }: Session, queryClient: QueryClient): Unsubscribe {
  return connection.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) {
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => isTransientError(state.error) });
    }
  });
}

type Props = { session: Session; children: ReactNode };

/** Provides `session` and keeps it connected while it is on screen. */
export function SessionProvider({ session, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => refetchFailedQueriesOnReconnect(session, queryClient), [session, queryClient]);
  useEffect(() => keepConnected(session), [session]);
  useEffect(() => keepNotificationsCurrent(session), [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
