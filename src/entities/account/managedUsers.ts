import type { components } from '../../generated/api';
import type { Role } from '../people';
import { ROLE_LABELS } from '../roles';
import { createSearchPredicate, normalizeForSearch } from '../text';

/** A user as administrators see them. */
export type ManagedUser = components['schemas']['ManagedUserSchema'];
export type UserChanges = components['schemas']['UpdateUserRequest'];

/** An `invited` user has not set a password yet. */
export type UserStatus = 'active' | 'invited' | 'deactivated';

export type UserFilter = { query: string; role: Role | null; status: UserStatus | null };
export type IndexedUser = ManagedUser & { searchText: string };

export const EMPTY_USER_FILTER: UserFilter = { query: '', role: null, status: null };

export const STATUS_LABELS: Record<UserStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Deactivated',
};

export const ROLE_OPTIONS: { value: Role; label: string; description: string }[] = [
  { value: 'participant', label: ROLE_LABELS.participant, description: 'Joins appointments, groups and chats' },
  { value: 'employee', label: ROLE_LABELS.employee, description: 'Also creates appointments and groups' },
  { value: 'editor', label: ROLE_LABELS.editor, description: 'Employee who also publishes news' },
  { value: 'admin', label: ROLE_LABELS.admin, description: 'Employee who also manages accounts' },
];

export function getUserStatus({ active, hasPassword }: ManagedUser): UserStatus {
  if (!active) return 'deactivated';
  return hasPassword ? 'active' : 'invited';
}

/** Sorts `users` by name and normalises their text once, so that each keystroke only filters. */
export function indexUsers(users: readonly ManagedUser[]): IndexedUser[] {
  return users
    .map((user) => ({ ...user, searchText: normalizeForSearch(`${user.displayName} ${user.email}`) }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

export function filterUsers(users: readonly IndexedUser[], { query, role, status }: UserFilter): IndexedUser[] {
  const matchesQuery = createSearchPredicate(query);
  return users.filter(
    (user) =>
      (!role || user.role === role) && (!status || getUserStatus(user) === status) && matchesQuery(user.searchText),
  );
}
