import {
  EMPTY_USER_FILTER,
  filterUsers,
  indexUsers,
  type UserFilter,
} from '../../../src/entities/account/managedUsers';
import { buildManagedUser } from '../../support/factories/administration';

const users = indexUsers([
  buildManagedUser({ displayName: 'Zoë Müller', email: 'z.m@centre.example', hasPassword: false }),
  buildManagedUser({ displayName: 'Émile Roth', email: 'trainer@centre.example', role: 'employee' }),
  buildManagedUser({ displayName: 'carla Brenner', email: 'c.b@centre.example', active: false, hasPassword: false }),
]);

function listNames(filter: Partial<UserFilter>): string[] {
  return filterUsers(users, { ...EMPTY_USER_FILTER, ...filter }).map(({ displayName }) => displayName);
}

test('users are sorted by name, ignoring case and accents', () => {
  expect(listNames({})).toEqual(['carla Brenner', 'Émile Roth', 'Zoë Müller']);
});

test.each<[Partial<UserFilter>, string[]]>([
  [{ query: 'muller zoe' }, ['Zoë Müller']],
  [{ query: 'TRAINER@' }, ['Émile Roth']],
  [{ role: 'employee' }, ['Émile Roth']],
  [{ status: 'active' }, ['Émile Roth']],
  [{ status: 'invited' }, ['Zoë Müller']],
  [{ status: 'deactivated' }, ['carla Brenner']],
  [{ role: 'employee', status: 'invited' }, []],
])('the filter %j matches %j', (filter, expectedNames) => {
  expect(listNames(filter)).toEqual(expectedNames);
});
