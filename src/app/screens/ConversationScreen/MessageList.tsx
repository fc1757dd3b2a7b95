import { getData } from '../../../clients/api';
import type { Chat } from '../../../entities/chat/conversations';
import { isSameBubbleGroup } from '../../../entities/chat/grouping';
import { formatDeliveryStatus, getDeliveryStatus } from '../../../entities/chat/readState';
import type { ThreadEntry } from '../../../entities/threads/entries';
import { EmptyState } from '../../components/EmptyState';
import { ThreadList } from '../../components/threads/ThreadList';
import { useSession } from '../../contexts/SessionContext';
import { MessageRow } from './MessageRow';

type Props = { chat: Chat; onOpenActions: (entry: ThreadEntry) => void };

export function MessageList({ chat: { conversation, thread, isGroupChat }, onOpenActions }: Props) {
  const { api, userId } = useSession();

  async function fetchPage(before: number | undefined) {
    const params = { path: { conversation_id: conversation.id }, query: { before } };
    return { messages: await getData(api.GET('/conversations/{conversation_id}/messages', { params })) };
  }

  return (
    <ThreadList
      thread={thread}
      fetchPage={fetchPage}
      renderEntry={(entry, { previous, next }) => {
        const isOwn = entry.authorId === userId;
        const isLastOfGroup = !isSameBubbleGroup(entry, next);
        const hasStatus = isOwn && isLastOfGroup && !entry.deleted;
        return (
          <MessageRow
            entry={entry}
            isOwn={isOwn}
            showsSender={isGroupChat && !isOwn}
            isFirstOfGroup={!isSameBubbleGroup(previous, entry)}
            isLastOfGroup={isLastOfGroup}
            status={hasStatus ? getDeliveryStatus(conversation, entry) : undefined}
            statusLabel={hasStatus ? formatDeliveryStatus(conversation, entry) : undefined}
            onOpenActions={onOpenActions}
          />
        );
      }}
      emptyState={
        <EmptyState illustration="chat" title="No messages yet" message="Only the people in this chat can read it." />
      }
    />
  );
}
