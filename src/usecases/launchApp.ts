import type { Clients } from '../clients/clients';
import { logError } from '../entities/logError';
import { createRoot, type Root } from './session/root';
import { restoreSession } from './session/signIn';

const LINK_PREFIX = 'skillyard://';

function requestUrl(root: Root, url: string | null | undefined): void {
  if (url?.startsWith(LINK_PREFIX)) root.navigation.setState({ pendingLink: url.slice(LINK_PREFIX.length) });
}

/** Loads what the first screen needs, without using the network. Also runs when the app starts without a window. */
export async function launchApp(clients: Clients): Promise<Root> {
  const root = await createRoot(clients);
  await restoreSession(root).catch(logError);
  clients.links.subscribe((url) => requestUrl(root, url));
  requestUrl(root, await clients.links.getInitialUrl());
  return root;
}
