/** Selects the Android channel and the user's switch. */
export type NoticeCategory =
  | 'reminders'
  | 'invitations'
  | 'changes'
  | 'meetings'
  | 'messages'
  | 'groupPosts'
  | 'news'
  | 'general';

/** The content of one system notification. */
export type Notice = {
  /** A notice replaces the displayed one with the same id. */
  id: string;
  /** The user is alerted once for each pair of `id` and `contentKey`. */
  contentKey: string;
  category: NoticeCategory;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `conversations/<id>`. */
  link: string;
  /** The invitation that the notice's Accept and Decline actions answer. */
  invitationAppointmentId?: string;
};

/** A notice that the operating system displays at `timestamp` (epoch milliseconds), also while the app is closed. */
export type Trigger = { notice: Notice; timestamp: number; isExact: boolean };
