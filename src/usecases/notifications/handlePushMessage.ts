import type { PushMessage } from '../../clients/pushGateway';
import type { Root } from '../session/root';
import { refreshInBackground } from '../sync/refreshInBackground';
import { markNotificationsRead } from './markNotificationsRead';

/** Handles a tap on a notice or on one of its actions. The app may be running without a window. */
export async function handlePushMessage(root: Root, { notice, action }: PushMessage): Promise<void> {
  const { session } = root.authentication.getState();
  if (action === 'open') root.navigation.setState({ pendingLink: notice.link });
  if (!session) return;

  await markNotificationsRead(session, ({ key }) => key === notice.id);
  if (action !== 'open') await refreshInBackground(session);
}
