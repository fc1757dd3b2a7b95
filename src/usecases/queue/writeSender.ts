import type { Upserts } from '../../entities/collections';
import type { QueuedWrite, Write } from '../../entities/writes';
import type { Session } from '../session/session';

/**
 * Sends one write, and rejects with an `ApiError` when it fails. Returns the entities of the response, or nothing when
 * only a sync can bring the write's whole effect.
 */
export type WriteSender<Content extends Write = Write> = (
  session: Session,
  write: QueuedWrite<Content>,
) => Promise<Upserts | undefined> | Promise<void>;

export type WriteSenders<Content extends Write> = {
  [Kind in Content['kind']]: WriteSender<Extract<Content, { kind: Kind }>>;
};
