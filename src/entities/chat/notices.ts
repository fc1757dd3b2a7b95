import type { Notice } from '../notifications/notice';
import type { Snapshot } from '../snapshot';
import { listThreadNotices } from '../threads/notices';
import { listChats } from './conversations';

export function listChatNotices(snapshot: Snapshot): Notice[] {
  return listChats(snapshot).flatMap(({ conversation, thread }) =>
    listThreadNotices(thread, {
      kind: 'message',
      link: `conversations/${conversation.id}`,
      title: conversation.title,
      people: snapshot.collections.people,
    }),
  );
}
