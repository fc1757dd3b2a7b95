import { getData } from '../../clients/api';
import { saveCredentials } from '../../repositories/credentials';
import type { Session } from './session';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Replaces a token that is older than a day, which keeps a session valid while it is in use. */
export async function refreshTokenIfDue(session: Session): Promise<void> {
  if (Date.now() - session.credentials.issuedAt < REFRESH_INTERVAL_MS) return;

  const { token } = await getData(session.api.POST('/auth/refresh'));
  if (session.isClosed) return;

  session.credentials = { ...session.credentials, token, issuedAt: Date.now() };
  await saveCredentials(session.clients, session.credentials);
}
