import { type Appointment, getResponse } from '../appointments/appointment';
import type { Snapshot } from '../snapshot';
import type { Notice, Notification } from './notice';
import {
  APPOINTMENT_UPDATE_KINDS,
  getNotificationBody,
  listNotifications,
  listUnreadNotifications,
} from './notifications';

/** Two changes both stay, because one may concern the time and the other the place. */
function isSuperseded(notification: Notification, newerNotifications: Notification[]): boolean {
  return (
    APPOINTMENT_UPDATE_KINDS.includes(notification.kind) &&
    newerNotifications.some(
      ({ kind, subjectId }) =>
        subjectId === notification.subjectId &&
        APPOINTMENT_UPDATE_KINDS.includes(kind) &&
        !(kind === 'changed' && notification.kind === 'changed'),
    )
  );
}

function isExpired({ kind }: Notification, appointment: Appointment | undefined, now: number): boolean {
  if (!APPOINTMENT_UPDATE_KINDS.includes(kind)) return false;
  // A notice about an occurrence may also concern the later ones.
  return appointment?.seriesId === null && Date.parse(appointment.end) <= now;
}

/** Returns the notices for the server's unread notifications that are still true, newest first. */
export function listServerNotices(snapshot: Snapshot): Notice[] {
  const { collections, account, now } = snapshot;
  const unreadNotifications = new Set(listUnreadNotifications(snapshot));

  return listNotifications(snapshot).flatMap((notification, index, notifications) => {
    if (!unreadNotifications.has(notification)) return [];

    const { key, kind, title, link, subjectId, createdAt } = notification;
    const appointment = collections.appointments.get(subjectId ?? '');
    if (isExpired(notification, appointment, now) || isSuperseded(notification, notifications.slice(0, index)))
      return [];

    const isAnswered = appointment !== undefined && getResponse(appointment, account.id) !== 'pending';
    return {
      id: key,
      contentKey: createdAt,
      kind,
      title,
      body: getNotificationBody(notification, snapshot),
      link: link ?? 'notifications',
      ...(kind === 'invitation' && subjectId && !isAnswered && { invitationAppointmentId: subjectId }),
    };
  });
}
