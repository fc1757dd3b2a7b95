import type { Clients } from '../clients/clients';
import { logError } from '../entities/logError';
import { handlePushMessage } from './notifications/handlePushMessage';
import { registerInstallation } from './notifications/registerDevice';
import { endSignedOutSession } from './session/endSignedOutSession';
import { createRoot, type Root } from './session/root';
import { restoreSession } from './session/signIn';
import { refreshInBackground } from './sync/refreshInBackground';

const LINK_PREFIX = 'skillyard://';

function requestUrl(root: Root, url: string | null | undefined): void {
  if (url?.startsWith(LINK_PREFIX)) root.navigation.setState({ pendingLink: url.slice(LINK_PREFIX.length) });
}

/** To be called for each new window. Without one, Android leaves the request for the URL unanswered. */
export async function requestInitialUrl(root: Root): Promise<void> {
  requestUrl(root, await root.clients.links.getInitialUrl());
}

async function loadRoot(clients: Clients): Promise<Root> {
  const root = await createRoot(clients);
  clients.links.subscribe((url) => requestUrl(root, url));
  registerInstallation(root).catch(logError);
  await restoreSession(root).catch(logError);
  clients.connectivity.subscribe((isOnline) => isOnline && void endSignedOutSession(clients).catch(logError));
  return root;
}

async function runBackgroundFetch(root: Root): Promise<void> {
  const { session } = root.authentication.getState();
  if (session) await refreshInBackground(session);
}

/** Loads what the first screen needs, without using the network. Also runs when the app starts without a window. */
export function launchApp(clients: Clients): Promise<Root> {
  const rootPromise = loadRoot(clients);
  // The event that started the app is lost unless its handler is set synchronously.
  clients.pushGateway.onMessage(async (message) => handlePushMessage(await rootPromise, message));
  clients.backgroundFetch.register(async () => runBackgroundFetch(await rootPromise)).catch(logError);
  return rootPromise;
}
