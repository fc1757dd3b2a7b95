import type { paths } from '../generated/api';
import type { Collections, Entity } from './collections';

/** The signed-in user. The `accounts` collection adds the settings to these fields. */
export type Account = paths['/auth/login']['post']['responses'][200]['content']['application/json']['user'];

/** An entry of the centre's directory. */
export type Person = Entity<'people'>;

export type Role = Account['role'];

export function getPersonName(people: Collections['people'], personId: string | null | undefined): string {
  return people.get(personId ?? '')?.displayName ?? 'Deleted user';
}

/** Editors and administrators are employees too. */
export function isEmployee(role: Role): boolean {
  return role !== 'participant';
}
