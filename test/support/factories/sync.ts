import {
  applyUpserts,
  COLLECTION_NAMES,
  EMPTY_COLLECTIONS,
  type SyncPage,
  type Upserts,
} from '../../../src/entities/collections';
import { createId } from '../../../src/entities/ids';
import type { Snapshot } from '../../../src/entities/snapshot';
import type { QueuedWrite, QueueFields, Write } from '../../../src/entities/writes';
import { buildAccount } from './people';

export type PageOverrides = Partial<Omit<SyncPage, 'upserts'>> & { upserts?: Upserts };

export function buildSyncPage({ upserts = {}, ...overrides }: PageOverrides = {}): SyncPage {
  return {
    cursor: '1',
    hasMore: false,
    version: 1,
    resetScopeIds: [],
    deletions: [],
    upserts: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, upserts[name] ?? []])) as SyncPage['upserts'],
    ...overrides,
  };
}

export function buildQueuedWrite<Content extends Write>(
  write: Content,
  overrides: Partial<QueueFields> = {},
): QueuedWrite<Content> {
  return {
    ...write,
    writeId: createId(),
    sequence: 1,
    threadKey: 'thread',
    label: 'A write',
    queuedAt: new Date().toISOString(),
    status: 'pending',
    failure: null,
    serverErrorCount: 0,
    ...overrides,
  };
}

export function buildSnapshot({
  upserts = {},
  ...overrides
}: Partial<Omit<Snapshot, 'collections'>> & { upserts?: Upserts } = {}): Snapshot {
  return {
    collections: applyUpserts(EMPTY_COLLECTIONS, upserts),
    writes: [],
    account: buildAccount(),
    now: Date.now(),
    ...overrides,
  };
}
