import type { Snapshot } from '../snapshot';
import { listOpenRequests } from './deletionRequests';

/** Counts the deletion requests that wait for an administrator. Everyone else has no badge. */
export function countProfileBadge({ collections, account }: Snapshot): number {
  return account.role === 'admin' ? listOpenRequests(collections.deletionRequests).length : 0;
}
