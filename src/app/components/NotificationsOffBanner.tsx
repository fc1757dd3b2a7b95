import NotificationsOffIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import type { StyleProp, ViewStyle } from 'react-native';

import { logError } from '../../entities/logError';
import { useClients } from '../contexts/RootContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { NoticeBanner } from './NoticeBanner';

type Props = { style?: StyleProp<ViewStyle> };

/** Renders nothing while notifications are permitted. */
export function NotificationsOffBanner({ style }: Props) {
  const { permissions } = useClients();
  const { status, canRequest, requestPermission } = useNotificationPermission();
  if (status === 'granted') return null;

  // iOS lists an app's notifications in its settings only after the system prompt has appeared.
  const action = canRequest
    ? { label: 'Turn on', onPress: requestPermission }
    : { label: 'Open settings', onPress: () => void permissions.openSettings('notifications').catch(logError) };

  return (
    <NoticeBanner
      tone="warning"
      icon={NotificationsOffIcon}
      title="Notifications off"
      message="You will miss reminders and changes."
      actions={[action]}
      style={style}
    />
  );
}
