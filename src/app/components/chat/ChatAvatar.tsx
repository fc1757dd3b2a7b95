import type { Chat } from '../../../entities/chat/conversations';
import { Avatar } from '../Avatar';

type Props = { chat: Chat; size: number };

export function ChatAvatar({ chat: { conversation, name, isGroupChat, partner }, size }: Props) {
  return (
    <Avatar
      id={partner?.id ?? conversation.id}
      name={name}
      photoUrl={partner?.photoUrl}
      kind={isGroupChat ? 'groupChat' : 'person'}
      size={size}
    />
  );
}
