import { getData } from '../../clients/api';
import { logError } from '../../entities/logError';
import { type Credentials, loadCredentials, saveCredentials } from '../../repositories/credentials';
import { removeOtherUsersData } from '../../repositories/userStores';
import { registerDevice } from '../notifications/registerDevice';
import { deleteUnusedImageFiles } from '../images/deleteImageFiles';
import { endSignedOutSession } from './endSignedOutSession';
import type { Root } from './root';
import { openSession, type Session } from './session';
import { endRevokedSession } from './signOut';

async function startSession(root: Root, credentials: Credentials): Promise<Session> {
  const session = await openSession(root.clients, credentials, (revokedSession) => {
    endRevokedSession(root, revokedSession).catch(logError);
  });
  deleteUnusedImageFiles(session).catch(logError);
  root.authentication.setState({ session, wasRevoked: false });
  return session;
}

export async function signIn(root: Root, body: { email: string; password: string }): Promise<void> {
  const credentials = await getData(root.publicApi.POST('/auth/login', { body }));
  // Completes an earlier sign-out that was interrupted or offline.
  endSignedOutSession(root.clients).catch(logError);
  await root.clients.pushGateway.cancelAllNotices();
  await removeOtherUsersData(root.clients.storage, credentials.user.id);
  await saveCredentials(root.clients, credentials);
  const session = await startSession(root, credentials);
  await registerDevice(root, session).catch(logError);
}

/** Continues the stored session, if there is one, without using the network. */
export async function restoreSession(root: Root): Promise<void> {
  const credentials = await loadCredentials(root.clients);
  if (credentials) await startSession(root, credentials);
}
