import { useMutation } from '@tanstack/react-query';

import type { Chat } from '../../../entities/chat/conversations';
import { getErrorMessage } from '../../../entities/errorMessages';
import { leaveGroupChat } from '../../../usecases/chat/conversations';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useSession } from '../../contexts/SessionContext';

type Props = { chat: Chat; visible: boolean; onClose: () => void; onLeft: () => void };

export function LeaveSheet({ chat: { conversation, name }, visible, onClose, onLeft }: Props) {
  const session = useSession();
  const departure = useMutation({ mutationFn: () => leaveGroupChat(session, conversation.id), onSuccess: onLeft });

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      title={`Leave ${name}?`}
      message={
        conversation.memberIds.length > 1
          ? 'The chat will be removed from your phone. The others keep the messages you wrote.'
          : 'You are the last person in this chat, so it will be deleted with all its messages.'
      }
      confirmLabel="Leave"
      submitting={departure.isPending}
      error={departure.isError ? getErrorMessage(departure.error) : undefined}
      onConfirm={() => departure.mutate()}
      onClose={onClose}
      onHidden={departure.reset}
    />
  );
}
