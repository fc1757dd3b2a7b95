import type { Notice } from '../notifications/notice';
import type { Snapshot } from '../snapshot';
import { getExcerpt, listUnreadPosts } from './posts';

/** Returns one notice for all unread news. A menu never notifies. */
export function listNewsNotices(snapshot: Snapshot): Notice[] {
  const unreadPosts = listUnreadPosts(snapshot);
  const [latestPost] = unreadPosts;
  if (!latestPost) return [];

  const content =
    unreadPosts.length === 1
      ? { title: latestPost.title, body: getExcerpt(latestPost.body) || 'New post', link: `posts/${latestPost.id}` }
      : { title: `${unreadPosts.length} new posts`, body: latestPost.title, link: 'news' };
  return [{ id: 'news', contentKey: latestPost.id, kind: 'news', listLink: 'news', ...content }];
}
