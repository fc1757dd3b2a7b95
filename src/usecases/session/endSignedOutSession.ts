import { createApi } from '../../clients/api';
import type { Clients } from '../../clients/clients';
import { hasStatus, isTransientError } from '../../entities/apiError';

/** Ends the server's session of the last user who signed out. A failed attempt keeps the token for the next call. */
export async function endSignedOutSession({ server, signedOutTokenStorage }: Clients): Promise<void> {
  const token = await signedOutTokenStorage.getToken();
  if (token === null) return;

  try {
    await createApi(server, { token }).POST('/auth/logout');
  } catch (error) {
    if (isTransientError(error) && !hasStatus(error, 401)) return;
  }
  // Another user may have signed in and out during the request.
  if ((await signedOutTokenStorage.getToken()) === token) await signedOutTokenStorage.removeToken();
}
