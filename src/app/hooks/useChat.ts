import { useMemo } from 'react';

import { buildChat, type Chat } from '../../entities/chat/conversations';
import type { Person } from '../../entities/people';
import { useSession } from '../contexts/SessionContext';
import { useCollection } from './useCache';
import { useSnapshot } from './useSnapshot';

const NO_IDS: readonly string[] = [];

/** Returns undefined unless the user is a member of the conversation. */
export function useChat(conversationId: string): Chat | undefined {
  const snapshot = useSnapshot();
  const conversation = snapshot.collections.conversations.get(conversationId);
  return useMemo(() => conversation && buildChat(snapshot, conversation), [snapshot, conversation]);
}

/** Returns the active people other than the user and `memberIds`. */
export function useChatCandidates(memberIds: readonly string[] = NO_IDS): Person[] {
  const { userId } = useSession();
  const people = useCollection('people');
  return useMemo(
    () => [...people.values()].filter(({ id, active }) => active && id !== userId && !memberIds.includes(id)),
    [people, userId, memberIds],
  );
}
