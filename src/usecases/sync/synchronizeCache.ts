import { getData } from '../../clients/api';
import { ApiError, hasStatus } from '../../entities/apiError';
import { logError } from '../../entities/logError';
import type { Session } from '../session/session';

async function pullPages(session: Session, cursor: string | null): Promise<void> {
  const { api, cache } = session;
  let since = cursor;
  let hasMore = true;
  while (hasMore) {
    const { collections } = cache.store.getState();
    const page = await getData(api.GET('/sync', { params: { query: { since: since ?? undefined } } }));
    // The page may overwrite or purge a newer entity that an event or a response cached while it was in flight.
    if (cache.store.getState().collections !== collections) void session.synchronize();
    await cache.applyPage(page, since);
    since = page.cursor;
    hasMore = page.hasMore;
  }
}

async function pullChanges(session: Session): Promise<void> {
  try {
    await pullPages(session, session.cache.store.getState().cursor);
  } catch (error) {
    if (!hasStatus(error, 410)) throw error;
    await pullPages(session, null);
  }
}

/** Brings the cache up to date. Callers use `session.synchronize`, which prevents overlapping runs. */
export async function synchronizeCache(session: Session): Promise<void> {
  if (session.isClosed) return;

  const sentWrites = session.queue.store.getState().writes.filter(({ status }) => status === 'sent');
  try {
    await pullChanges(session);
    await session.queue.removeWrites(sentWrites.map(({ writeId }) => writeId));
    session.connection.setState({ isOnline: true });
  } catch (error) {
    if (!(error instanceof ApiError)) logError(error);
    session.connection.setState({ isOnline: false });
  }
}
