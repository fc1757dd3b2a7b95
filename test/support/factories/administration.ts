import type { DeletionRequest } from '../../../src/entities/account/deletionRequests';
import type { ManagedUser } from '../../../src/entities/account/managedUsers';
import type { RosterRow } from '../../../src/entities/account/roster';
import { createId } from '../../../src/entities/ids';

export function buildManagedUser(overrides: Partial<ManagedUser> = {}): ManagedUser {
  return {
    id: createId(),
    displayName: 'Daniel Kovac',
    email: 'daniel.kovac@centre.example',
    role: 'participant',
    active: true,
    hasPassword: true,
    createdAt: '2026-09-01T08:00:00Z',
    ...overrides,
  };
}

export function buildDeletionRequest(overrides: Partial<DeletionRequest> = {}): DeletionRequest {
  return {
    id: createId(),
    scopeId: createId(),
    userId: createId(),
    requestedAt: '2026-03-04T09:00:00Z',
    state: 'open',
    reason: null,
    ...overrides,
  };
}

export function buildRosterRow(overrides: Partial<RosterRow> = {}): RosterRow {
  return {
    rowNumber: 2,
    displayName: 'Nora Weber',
    email: 'nora.weber@centre.example',
    role: 'participant',
    groupName: null,
    outcome: 'created',
    problem: null,
    ...overrides,
  };
}
