import { formatLastMessage, getActivityTime } from '../../../entities/chat/chatList';
import type { Chat } from '../../../entities/chat/conversations';
import { formatDeliveryStatus, getDeliveryStatus } from '../../../entities/chat/readState';
import { formatTimestamp } from '../../../entities/dates';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { ThreadSummaryRow } from '../../components/threads/ThreadSummaryRow';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';

type Props = { chat: Chat; now: number; onPress: () => void };

export function ChatRow({ chat, now, onPress }: Props) {
  const { conversation, thread, name } = chat;
  const { userId } = useSession();
  const people = useCollection('people');

  return (
    <ThreadSummaryRow
      thread={thread}
      name={name}
      avatar={<ChatAvatar chat={chat} size={50} />}
      time={formatTimestamp(getActivityTime(chat), now)}
      summary={formatLastMessage(chat, people, userId)}
      getReadState={(entry) => ({
        status: getDeliveryStatus(conversation, entry),
        label: formatDeliveryStatus(conversation, entry),
      })}
      onPress={onPress}
    />
  );
}
