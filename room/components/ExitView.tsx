import { notifyApp } from '../notifyApp';
import type { ExitReason } from '../store';
import { Icon, type IconName } from './Icon';

type Content = { icon: IconName; title: string; message: string; rejoinLabel?: string };

const CONTENTS: Record<ExitReason, Content> = {
  invalid_link: {
    icon: 'brokenLink',
    title: 'This link does not work',
    message: 'Join the meeting from its appointment or group.',
    rejoinLabel: 'Try again',
  },
  joined_elsewhere: {
    icon: 'devices',
    title: 'You joined on another device',
    message: 'The meeting continues there.',
    rejoinLabel: 'Continue here',
  },
  left: { icon: 'hangUp', title: 'You left the meeting', message: 'Your camera and microphone are off.' },
  link_expired: {
    icon: 'brokenLink',
    title: 'This link has expired',
    message: 'A link to a meeting only works for a short time.',
    rejoinLabel: 'Try again',
  },
  meeting_ended: { icon: 'hangUp', title: 'The meeting has ended', message: 'Your camera and microphone are off.' },
  meeting_source_cancelled: {
    icon: 'hangUp',
    title: 'The meeting has ended',
    message: 'Its appointment is cancelled.',
  },
  microphone_unavailable: {
    icon: 'microphoneOff',
    title: 'Your microphone is not available',
    message: 'Another app or a phone call may be using it.',
    rejoinLabel: 'Try again',
  },
  no_access: { icon: 'lock', title: 'No access', message: 'You can no longer take part in this meeting.' },
  removed_from_meeting: {
    icon: 'removePerson',
    title: 'You were removed',
    message: 'A moderator removed you from this meeting.',
  },
  room_full: {
    icon: 'crowd',
    title: 'This meeting is full',
    message: 'Up to 8 people can take part. You can join when someone leaves.',
    rejoinLabel: 'Try again',
  },
  unreachable: {
    icon: 'offline',
    title: 'No connection',
    message: 'The meeting could not be reached.',
    rejoinLabel: 'Try again',
  },
};

export function ExitView({ reason }: { reason: ExitReason }) {
  const { icon, title, message, rejoinLabel } = CONTENTS[reason];
  return (
    <main class="message-view">
      <div class="message" role="alert">
        <span class="message-icon">
          <Icon name={icon} />
        </span>
        <h1>{title}</h1>
        <p>{message}</p>
      </div>
      <div class="buttons">
        {rejoinLabel && (
          <button class="button filled" onClick={() => notifyApp('rejoin')}>
            {rejoinLabel}
          </button>
        )}
        <button class="button" onClick={() => notifyApp('leave')}>
          Go back
        </button>
      </div>
    </main>
  );
}
