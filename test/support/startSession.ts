import { launchApp } from '../../src/usecases/launchApp';
import { keepNotificationsCurrent } from '../../src/usecases/notifications/keepNotificationsCurrent';
import type { Root } from '../../src/usecases/session/root';
import { closeSession, type Session } from '../../src/usecases/session/session';
import { keepConnected } from '../../src/usecases/sync/keepConnected';
import { addCleanUp } from './cleanUp';
import { createTestPhone, type PhoneOptions, type TestPhone } from './testPhone';
import { waitUntil } from './waitUntil';

export type RunningApp = TestPhone & { root: Root; session: Session };

export function getSession(root: Root): Session {
  const { session } = root.authentication.getState();
  if (!session) throw new Error('Expected a signed-in session');
  return session;
}

/** Launches the app on `phone` without a window, as a background event does. Its session ends with the test. */
export async function launchRoot(phone: TestPhone): Promise<Root> {
  const root = await launchApp(phone.clients);
  addCleanUp(async () => {
    const { session } = root.authentication.getState();
    if (session) await closeSession(session);
  });
  return root;
}

/** Returns a signed-in session after its first sync. Nothing runs by itself until `connectSession`. */
export async function startSession(options?: PhoneOptions): Promise<RunningApp> {
  const phone = await createTestPhone(options);
  const root = await launchRoot(phone);
  const session = getSession(root);
  await session.synchronize();
  return { ...phone, root, session };
}

/** Ends the process of `app` and launches it again with the same storage. */
export async function restartSession(app: RunningApp): Promise<RunningApp> {
  await closeSession(app.session);
  const root = await launchRoot(app);
  return { ...app, root, session: getSession(root) };
}

/** Does what the app does while it is on screen, and resolves when the socket is connected. */
export async function connectSession(session: Session): Promise<void> {
  addCleanUp(keepConnected(session));
  addCleanUp(keepNotificationsCurrent(session));
  await waitUntil(() => expect(session.socket.connected).toBe(true));
}
