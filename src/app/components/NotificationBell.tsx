import BellIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import { useNavigation } from '@react-navigation/native';

import { listUnreadNotifications } from '../../entities/notifications/notifications';
import { useSnapshot } from '../hooks/useSnapshot';
import { IconButton } from './IconButton';

export function NotificationBell() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const unreadCount = listUnreadNotifications(snapshot).length;

  return (
    <IconButton
      icon={BellIcon}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      hasUnreadDot={unreadCount > 0 || snapshot.writes.some(({ status }) => status === 'failed')}
      onPress={() => navigation.navigate('NotificationList')}
    />
  );
}
