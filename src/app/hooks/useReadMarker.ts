import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type ReadMarker, resolveReadMarker } from '../../entities/threads/readMarkers';
import { markThreadRead } from '../../usecases/threads/readMarkers';
import { useSession } from '../contexts/SessionContext';
import { useEntity } from './useCache';

export function useReadMarker(threadId: string): ReadMarker {
  const cachedMarker = useEntity('readMarkers', threadId);
  return useStore(
    useSession().queue.store,
    useShallow(({ writes }) => resolveReadMarker(cachedMarker, writes, threadId)),
  );
}

/** Marks the thread as read up to `sequence` while the screen is focused and the app is in the foreground. */
export function useMarkThreadRead(threadId: string, sequence: number): void {
  const session = useSession();
  const { appState } = session.clients;
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);

  useEffect(() => {
    if (isFocused && isActive) void markThreadRead(session, threadId, sequence);
  }, [session, threadId, sequence, isFocused, isActive]);
}
