import type { Collections } from '../collections';
import { type Account, isEmployee, type Person } from '../people';
import { normalizeForSearch } from '../text';
import type { Group } from './groups';

/** What the screens offer to a member. The server checks the same rules. */
export type GroupRights = {
  /** Edit the group, add and remove members, and delete any post. */
  canManage: boolean;
  /** Hand the group over or delete it. */
  canActAsOwner: boolean;
  canLeave: boolean;
};

export function isActiveEmployee(person: Person | undefined): boolean {
  return !!person?.active && isEmployee(person.role);
}

export function getGroupRights(
  { ownerId }: Group,
  account: Pick<Account, 'id' | 'role'>,
  people: Collections['people'],
): GroupRights {
  const canManage = isEmployee(account.role);
  const isOwner = ownerId === account.id;
  return {
    canManage,
    canActAsOwner: canManage && (isOwner || !isActiveEmployee(people.get(ownerId))),
    canLeave: canManage && !isOwner,
  };
}

function getRank({ id, role, active }: Person, ownerId: string): number {
  if (id === ownerId) return 0;
  if (!active) return 3;
  return isEmployee(role) ? 1 : 2;
}

/** Returns the owner, then the employees, the participants and the deactivated members, each by name. */
export function listMembers(
  { memberIds, ownerId }: Pick<Group, 'memberIds' | 'ownerId'>,
  people: Collections['people'],
): Person[] {
  return memberIds
    .flatMap((id) => people.get(id) ?? [])
    .map((person) => ({ person, sortKey: `${getRank(person, ownerId)} ${normalizeForSearch(person.displayName)}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ person }) => person);
}

/** Returns `groups` with only those members who are in `people`, and without the groups that this empties. */
export function restrictGroupMembers(groups: Iterable<Group>, people: readonly Person[]): Group[] {
  const personIds = new Set(people.map(({ id }) => id));
  return [...groups]
    .map((group) => ({ ...group, memberIds: group.memberIds.filter((id) => personIds.has(id)) }))
    .filter(({ memberIds }) => memberIds.length > 0);
}
