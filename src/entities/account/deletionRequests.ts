import type { Collections, Entity } from '../collections';

export type DeletionRequest = Entity<'deletionRequests'>;

export const MAX_REJECTION_REASON_LENGTH = 500;

function listOldestFirst(requests: Collections['deletionRequests']): DeletionRequest[] {
  return [...requests.values()].sort((first, second) => Date.parse(first.requestedAt) - Date.parse(second.requestedAt));
}

/** Returns the administrators' queue, oldest first. */
export function listOpenRequests(requests: Collections['deletionRequests']): DeletionRequest[] {
  return listOldestFirst(requests).filter(({ state }) => state === 'open');
}

export function findLatestRequest(
  requests: Collections['deletionRequests'],
  userId: string,
): DeletionRequest | undefined {
  return listOldestFirst(requests)
    .filter((request) => request.userId === userId)
    .at(-1);
}
