import type { Notice } from '../notifications/notice';
import type { Snapshot } from '../snapshot';
import { listThreadNotices } from '../threads/notices';
import { listDiscussions } from './groups';

export function listGroupNotices(snapshot: Snapshot): Notice[] {
  const { people } = snapshot.collections;
  return listDiscussions(snapshot).flatMap(({ group, thread }) =>
    listThreadNotices(thread, { kind: 'groupPost', link: `groups/${group.id}`, title: group.name, people }),
  );
}
