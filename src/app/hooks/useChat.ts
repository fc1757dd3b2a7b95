import { useMemo } from 'react';

import { buildChat, type Chat } from '../../entities/chat/conversations';
import { useSnapshot } from './useSnapshot';

/** Returns undefined unless the user is a member of the conversation. */
export function useChat(conversationId: string): Chat | undefined {
  const snapshot = useSnapshot();
  const conversation = snapshot.collections.conversations.get(conversationId);
  return useMemo(() => conversation && buildChat(snapshot, conversation), [snapshot, conversation]);
}
