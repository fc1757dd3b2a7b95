import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { usePreference } from '../hooks/usePreference';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Explains, once, why the system is about to ask for the notification permission. */
export function NotificationPermissionSheet() {
  const { canRequest, requestPermission } = useNotificationPermission();
  const [prompt, setPrompt] = usePreference('notificationPrompt');

  return (
    <ConfirmationSheet
      visible={canRequest && prompt === 'unseen'}
      title="Never miss an appointment"
      message="Skillyard reminds you before each appointment, even without reception, and tells you when a time or a room changes. Your phone will now ask whether to allow this."
      confirmLabel="Continue"
      dismissLabel="Not now"
      onConfirm={requestPermission}
      onClose={() => setPrompt('postponed')}
    />
  );
}
