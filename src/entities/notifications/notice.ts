import type { Entity } from '../collections';

export type Notification = Entity<'notifications'>;

/** Selects the user's switch and the Android channel. */
export type NotificationKind = Notification['kind'];

/** The content of one system notification. */
export type Notice = {
  /** A notice replaces the displayed one with the same id. */
  id: string;
  /** The user is alerted once for each pair of `id` and `contentKey`. */
  contentKey: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `conversations/<id>`. */
  link: string;
  /** The path of a list that shows the subject too. The notice is silent while that list is open. */
  listLink?: string;
  /** The invitation that the notice's Accept and Decline actions answer. */
  invitationAppointmentId?: string;
};

/** A notice that the operating system displays at `timestamp` (epoch milliseconds), also while the app is closed. */
export type Trigger = { notice: Notice; timestamp: number; isExact: boolean };
