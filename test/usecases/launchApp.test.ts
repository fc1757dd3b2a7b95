import { getSession, launchRoot } from '../support/startSession';
import { createTestPhone } from '../support/testPhone';

test('a background fetch syncs while the system withholds the initial URL for lack of a window', async () => {
  const phone = await createTestPhone();
  phone.clients.links.getInitialUrl = () => new Promise(() => {});
  const root = await launchRoot(phone);

  await phone.runBackgroundFetch();

  expect(getSession(root).cache.store.getState().syncedAt).not.toBeNull();
});
