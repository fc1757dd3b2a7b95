import type { Chat } from '../../../entities/chat/conversations';
import { leaveGroupChat } from '../../../usecases/chat/conversations';
import { RequestSheet } from '../../components/RequestSheet';
import { useSession } from '../../contexts/SessionContext';

type Props = { chat: Chat; visible: boolean; onClose: () => void; onLeft: () => void };

export function LeaveSheet({ chat: { conversation, name }, visible, onClose, onLeft }: Props) {
  const session = useSession();

  return (
    <RequestSheet
      destructive
      visible={visible}
      title={`Leave ${name}?`}
      message={
        conversation.memberIds.length > 1
          ? 'The chat will be removed from your phone. The others keep the messages you wrote.'
          : 'You are the last person in this chat, so it will be deleted with all its messages.'
      }
      confirmLabel="Leave"
      sendRequest={() => leaveGroupChat(session, conversation.id).then(onLeft)}
      onClose={onClose}
    />
  );
}
