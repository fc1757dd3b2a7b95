import { useState } from 'react';

import { getData } from '../../../clients/api';
import type { ThreadEntry } from '../../../entities/threads/entries';
import type { Thread } from '../../../entities/threads/thread';
import { enqueueItem, enqueueItemDeletion } from '../../../usecases/threads/items';
import { EmptyState } from '../../components/EmptyState';
import { Composer } from '../../components/threads/Composer';
import { EntryActionSheet } from '../../components/threads/EntryActionSheet';
import { ThreadFrame } from '../../components/threads/ThreadFrame';
import { ThreadList } from '../../components/threads/ThreadList';
import { useSession } from '../../contexts/SessionContext';
import { PostRow } from './PostRow';

type Props = { thread: Thread; canDeleteAny: boolean };

export function PostsTab({ thread, canDeleteAny }: Props) {
  const session = useSession();
  const [selectedEntry, setSelectedEntry] = useState<ThreadEntry | null>(null);
  const threadId = thread.id;

  async function fetchPage(before: number | undefined) {
    const params = { path: { id: threadId }, query: { before } };
    return { groupPosts: await getData(session.api.GET('/groups/{id}/posts', { params })) };
  }

  return (
    <ThreadFrame>
      <ThreadList
        thread={thread}
        fetchPage={fetchPage}
        renderEntry={(entry) => <PostRow entry={entry} onOpenActions={setSelectedEntry} />}
        emptyState={<EmptyState illustration="chat" title="No posts yet" message="Ask a question or share a photo." />}
      />
      <Composer
        threadId={threadId}
        placeholder="Write a post"
        onSend={(content) => enqueueItem(session, { kind: 'createGroupPost', threadId, ...content })}
      />
      <EntryActionSheet
        entry={selectedEntry}
        noun="post"
        canDelete={!selectedEntry?.deleted && (canDeleteAny || selectedEntry?.authorId === session.userId)}
        onDelete={({ id }) =>
          enqueueItemDeletion(session, { kind: 'deleteGroupPost', id, threadId }, 'Deleting a post')
        }
        onClose={() => setSelectedEntry(null)}
      />
    </ThreadFrame>
  );
}
