import { logError } from '../../entities/logError';
import { removeCredentials } from '../../repositories/credentials';
import { removeSyncedUserData, removeUserData } from '../../repositories/userStores';
import { deleteImageFiles } from '../images/deleteImageFiles';
import { endSignedOutSession } from './endSignedOutSession';
import type { Root } from './root';
import { closeSession, type Session } from './session';

async function endSession(root: Root, session: Session, wasRevoked: boolean): Promise<void> {
  const { storage, pushGateway } = root.clients;
  try {
    await closeSession(session);
    await removeCredentials(root.clients);
    // An update in progress could otherwise schedule a trigger after the cancellation.
    await session.updateNotifications();
    await pushGateway.cancelAllNotices();
    await (wasRevoked ? removeSyncedUserData : removeUserData)(storage, session.userId);
    if (!wasRevoked) await deleteImageFiles(root.clients.images.files);
  } finally {
    root.authentication.setState({ session: null, wasRevoked });
  }
}

/** Removes the user's data from the phone without waiting for the server. */
export async function signOut(root: Root, session: Session): Promise<void> {
  await root.clients.signedOutTokenStorage.setToken(session.credentials.token).catch(logError);
  await endSession(root, session, false);
  endSignedOutSession(root.clients).catch(logError);
}

/** Handles a 401. The queue and the drafts stay until the next sign-in, which keeps them only for the same user. */
export async function endRevokedSession(root: Root, session: Session): Promise<void> {
  if (!session.isClosed) await endSession(root, session, true);
}
