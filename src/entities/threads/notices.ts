import type { Collections } from '../collections';
import type { Notice } from '../notifications/notice';
import { getPersonName } from '../people';
import { formatPreview } from './entries';
import type { Thread } from './thread';

type Options = Pick<Notice, 'kind' | 'link'> & {
  /** The name of the group or group chat. Null makes the author's name the title. */
  title: string | null;
  people: Collections['people'];
};

/** Returns the notice about the latest unread entry, or nothing when `thread` is read or muted. */
export function listThreadNotices(thread: Thread, { kind, link, title, people }: Options): Notice[] {
  const entry = thread.unreadEntries.at(-1);
  if (!entry || thread.muted) return [];

  const authorName = getPersonName(people, entry.authorId);
  const preview = formatPreview(entry);
  const body = title === null ? preview : `${authorName}: ${preview}`;
  return [{ id: link, contentKey: entry.id, kind, title: title ?? authorName, body, link }];
}
