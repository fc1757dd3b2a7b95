import type { Entity } from '../../../src/entities/collections';
import type { Group } from '../../../src/entities/groups/groups';
import { createId } from '../../../src/entities/ids';

export function buildGroup(overrides: Partial<Group> = {}): Group {
  const id = overrides.id ?? createId();
  const ownerId = overrides.ownerId ?? createId();
  return {
    id,
    scopeId: id,
    name: 'Electronics 26',
    description: null,
    ownerId,
    memberIds: [ownerId],
    firstSequence: null,
    createdAt: '2026-09-01T08:00:00Z',
    ...overrides,
  };
}

/** The default author is the owner of `group`. */
export function buildGroupPost(group: Group, overrides: Partial<Entity<'groupPosts'>> = {}): Entity<'groupPosts'> {
  return {
    id: createId(),
    scopeId: group.id,
    groupId: group.id,
    authorId: group.ownerId,
    text: 'The exam covers chapters 3 to 5.',
    imageIds: [],
    images: [],
    sequence: 1,
    deleted: false,
    createdAt: '2027-01-12T08:02:00+01:00',
    ...overrides,
  };
}
