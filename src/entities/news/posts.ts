import type { Collections, Entity } from '../collections';
import type { Account } from '../people';
import type { Snapshot } from '../snapshot';
import { getReadMarker, NEWS_THREAD_ID } from '../threads/readMarkers';

export type Post = Entity<'posts'>;

/** Longer than any excerpt that fits on screen. It keeps a list row from laying out a whole body. */
const EXCERPT_LENGTH = 240;

/** Returns the news without the menus, newest first. */
export function listFeedPosts(posts: Collections['posts']): Post[] {
  return [...posts.values()]
    .filter(({ type }) => type === 'news')
    .sort((left, right) => right.sequence - left.sequence);
}

/** Returns the newest post whose predecessor is missing from `feed`, or undefined when the feed is complete. */
export function findFeedGap(feed: readonly Post[]): Post | undefined {
  return feed.find(({ previousPostId }, index) => previousPostId !== null && previousPostId !== feed[index + 1]?.id);
}

/** A post from before the account existed is not news to its user. */
export function isUnreadPost(post: Post, account: Account, readSequence: number): boolean {
  return (
    post.sequence > readSequence &&
    post.authorId !== account.id &&
    Date.parse(post.publishedAt ?? '') >= Date.parse(account.createdAt)
  );
}

export function listUnreadPosts(snapshot: Snapshot): Post[] {
  const { readSequence } = getReadMarker(snapshot, NEWS_THREAD_ID);
  return listFeedPosts(snapshot.collections.posts).filter((post) => isUnreadPost(post, snapshot.account, readSequence));
}

export function splitParagraphs(body: string): string[] {
  return body
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}

/** Returns the start of `body` on one line. */
export function getExcerpt(body: string): string {
  return body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
}
