import { createId } from '../../entities/ids';
import type { DeviceRegistration } from '../../entities/notifications/writes';
import { enqueueWrite } from '../queue/enqueueWrite';
import type { Root } from '../session/root';
import type { Session } from '../session/session';

/** The token belongs to the installation, so the server replaces the registration of the phone's previous user. */
export async function registerInstallation({ clients, preferences }: Root): Promise<DeviceRegistration> {
  const pushToken = preferences.store.getState().pushToken ?? createId();
  await preferences.setValue('pushToken', pushToken);
  return clients.pushGateway.register(pushToken);
}

export async function registerDevice(root: Root, session: Session): Promise<void> {
  const registration = await registerInstallation(root);
  await enqueueWrite(
    session,
    { kind: 'registerDevice', registration },
    { threadKey: 'device', label: null, replacesQueued: true },
  );
}
