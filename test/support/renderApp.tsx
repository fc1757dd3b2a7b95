import { configure, render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import type { Root } from '../../src/usecases/session/root';
import { getSession, launchRoot, type RunningApp } from './startSession';
import { createTestPhone, type PhoneOptions, type TestPhone } from './testPhone';

configure({ asyncUtilTimeout: 10_000 });

// Responses and socket events update the stores at times that a test cannot wrap in `act`.
const logConsoleError = console.error;
console.error = (message: unknown, ...parameters: unknown[]) => {
  if (!String(message).includes('not wrapped in act')) logConsoleError(message, ...parameters);
};

export async function renderPhone(phone: TestPhone): Promise<Root> {
  const root = await launchRoot(phone);
  await render(<App rootPromise={Promise.resolve(root)} />);
  return root;
}

/** Renders the whole app for a signed-in user, and resolves when it has synced and its socket is connected. */
export async function renderApp(options?: PhoneOptions): Promise<RunningApp> {
  const phone = await createTestPhone(options);
  const root = await renderPhone(phone);
  const session = getSession(root);
  await waitFor(() => expect(session.socket.connected && session.cache.store.getState().syncedAt).toBeTruthy());
  return { ...phone, root, session };
}
