import type { Entity } from '../../../src/entities/collections';
import { createId } from '../../../src/entities/ids';
import type { Person } from '../../../src/entities/people';

const DIRECTORY_SCOPE_ID = '00000000-0000-4000-8000-000000000000';

export function buildAccount(overrides: Partial<Entity<'accounts'>> = {}): Entity<'accounts'> {
  const id = overrides.id ?? createId();
  return {
    id,
    scopeId: id,
    email: 'amira.yilmaz@centre.example',
    displayName: 'Amira Yilmaz',
    role: 'participant',
    active: true,
    createdAt: '2026-09-01T08:00:00Z',
    notificationSettings: { disabledKinds: [], emailEnabled: true },
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: createId(),
    scopeId: DIRECTORY_SCOPE_ID,
    displayName: 'Michael Okafor',
    role: 'employee',
    active: true,
    photoUrl: null,
    ...overrides,
  };
}
