import type { ApiFailure } from './apiError';
import type { AppointmentWrite } from './appointments/writes';
import type { ChatWrite } from './chat/writes';
import type { GroupWrite } from './groups/writes';
import type { NotificationWrite } from './notifications/writes';

/** A change that waits in the write queue until the server has it. Every kind is plain JSON and safe to send twice. */
export type Write = AppointmentWrite | ChatWrite | GroupWrite | NotificationWrite;

export type WriteKind = Write['kind'];

export type WriteOfKind<Kind extends WriteKind> = Extract<Write, { kind: Kind }>;

export type QueueFields = {
  writeId: string;
  /** The position in the queue. */
  sequence: number;
  /** Writes with the same key are sent one at a time, in order. */
  threadKey: string;
  /** Names the write to the user. Null marks a write that the user did not make, which is dropped when refused. */
  label: string | null;
  queuedAt: string;
  /** `sent` means that the server has the write and the cache does not show its effect yet. */
  status: 'pending' | 'sent' | 'failed';
  failure: ApiFailure | null;
  /** How often the server has answered this write with status 500 while syncs succeeded. */
  serverErrorCount: number;
};

export type QueuedWrite<Content extends Write = Write> = Content & QueueFields;

export function filterWrites<Kind extends WriteKind>(
  writes: readonly QueuedWrite[],
  ...kinds: Kind[]
): QueuedWrite<WriteOfKind<Kind>>[] {
  return writes.filter((write): write is QueuedWrite<WriteOfKind<Kind>> => kinds.some((kind) => kind === write.kind));
}

/** Returns the user's own writes that the server does not have. */
export function listUnsentWrites(writes: readonly QueuedWrite[]): QueuedWrite[] {
  return writes.filter(({ label, status }) => label !== null && status !== 'sent');
}
