import ReadIcon from '@material-symbols/svg-400/rounded/done_all.svg';
import { useState } from 'react';

import type { Chat } from '../../../entities/chat/conversations';
import type { ThreadEntry } from '../../../entities/threads/entries';
import { enqueueItemDeletion } from '../../../usecases/threads/items';
import { EntryActionSheet } from '../../components/threads/EntryActionSheet';
import { useSession } from '../../contexts/SessionContext';
import { ReadersSheet } from './ReadersSheet';

type Props = { chat: Chat; entry: ThreadEntry | null; onClose: () => void };

export function MessageActions({ chat: { conversation, isGroupChat }, entry, onClose }: Props) {
  const session = useSession();
  const [readersEntry, setReadersEntry] = useState<ThreadEntry | null>(null);
  const isOwn = entry?.authorId === session.userId;
  const hasReaders = isGroupChat && isOwn && entry.sequence !== null;

  function deleteMessage({ id }: ThreadEntry): Promise<void> {
    return enqueueItemDeletion(session, { kind: 'deleteMessage', id, threadId: conversation.id }, 'Deleting a message');
  }

  return (
    <>
      <EntryActionSheet
        entry={entry}
        noun="message"
        canDelete={isOwn}
        extraActions={
          hasReaders ? [{ label: 'Who has read it', icon: ReadIcon, onPress: () => setReadersEntry(entry) }] : []
        }
        onDelete={deleteMessage}
        onClose={onClose}
      />
      <ReadersSheet conversation={conversation} entry={readersEntry} onClose={() => setReadersEntry(null)} />
    </>
  );
}
