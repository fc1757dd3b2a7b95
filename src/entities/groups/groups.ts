import type { Collections, Entity } from '../collections';
import type { Snapshot } from '../snapshot';
import { createSearchPredicate, normalizeForSearch } from '../text';
import type { ThreadEntry } from '../threads/entries';
import { formatAuthoredPreview } from '../threads/summary';
import { buildThread, type Thread } from '../threads/thread';
import { filterWrites } from '../writes';

export type Group = Entity<'groups'>;

/** A group with its posts as the signed-in user sees them. */
export type Discussion = { group: Group; thread: Thread };

export function buildGroupThread(snapshot: Snapshot, { id, firstSequence }: Group): Thread {
  return buildThread(snapshot, {
    id,
    firstSequence,
    items: snapshot.collections.groupPosts,
    creations: filterWrites(snapshot.writes, 'createGroupPost'),
    deletions: filterWrites(snapshot.writes, 'deleteGroupPost'),
  });
}

export function listDiscussions(snapshot: Snapshot): Discussion[] {
  return [...snapshot.collections.groups.values()].map((group) => ({
    group,
    thread: buildGroupThread(snapshot, group),
  }));
}

function findLatestPost({ entries }: Thread): ThreadEntry | undefined {
  return entries.filter(({ deleted }) => !deleted).at(-1);
}

export function getLatestPostTime({ group, thread }: Discussion): number {
  return Date.parse(findLatestPost(thread)?.createdAt ?? group.createdAt);
}

export function formatLatestPost(thread: Thread, people: Collections['people'], userId: string): string {
  const post = findLatestPost(thread);
  return post ? formatAuthoredPreview(post, people, userId) : 'No posts yet';
}

/** Returns the discussions whose group name matches `query`, latest first. */
export function filterDiscussions(discussions: readonly Discussion[], query: string): Discussion[] {
  const matchesQuery = createSearchPredicate(query);
  return discussions
    .filter(({ group }) => matchesQuery(normalizeForSearch(group.name)))
    .sort((first, second) => getLatestPostTime(second) - getLatestPostTime(first));
}
