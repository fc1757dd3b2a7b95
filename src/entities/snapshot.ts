import type { Collections } from './collections';
import type { Account } from './people';
import type { QueuedWrite } from './writes';

/** Everything that the phone knows for the signed-in user at one instant. Badges and notices are derived from it. */
export type Snapshot = {
  collections: Collections;
  writes: readonly QueuedWrite[];
  account: Account;
  /** Epoch milliseconds. */
  now: number;
};
