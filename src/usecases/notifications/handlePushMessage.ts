import type { PushMessage } from '../../clients/pushGateway';
import { getResponse, isInScope } from '../../entities/appointments/appointment';
import { getLocalAppointments } from '../../entities/appointments/localAppointments';
import { enqueueAppointmentAction } from '../appointments/appointmentWrites';
import type { Root } from '../session/root';
import { getSnapshot, type Session } from '../session/session';
import { refreshInBackground } from '../sync/refreshInBackground';
import { markNotificationsRead } from './markNotificationsRead';

/** The answer covers the rest of a series only when it would overwrite no earlier answer. */
async function respondToInvitation(
  session: Session,
  appointmentId: string,
  response: 'accepted' | 'declined',
): Promise<void> {
  if (!session.cache.store.getState().collections.appointments.has(appointmentId)) await session.synchronize();
  const appointments = getLocalAppointments(getSnapshot(session));
  const target = appointments.get(appointmentId);
  if (!target) throw new Error(`Appointment ${appointmentId} of an invitation is not in the cache`);

  const occurrences = [...appointments.values()].filter((appointment) => isInScope(appointment, target, 'following'));
  const isUnansweredSeries =
    occurrences.length > 1 && occurrences.every((occurrence) => getResponse(occurrence, session.userId) === 'pending');
  await enqueueAppointmentAction(
    session,
    target,
    { kind: 'respondToAppointment', response },
    isUnansweredSeries ? 'following' : 'single',
  );
}

/** Handles a tap on a notice or on one of its actions. The app may be running without a window. */
export async function handlePushMessage(root: Root, { notice, action }: PushMessage): Promise<void> {
  const { session } = root.authentication.getState();
  if (action === 'open') root.navigation.setState({ pendingLink: notice.link });
  if (!session) return;

  if (action !== 'open' && notice.invitationAppointmentId) {
    await respondToInvitation(session, notice.invitationAppointmentId, action === 'accept' ? 'accepted' : 'declined');
  }
  await markNotificationsRead(session, ({ key }) => key === notice.id);
  await refreshInBackground(session);
}
