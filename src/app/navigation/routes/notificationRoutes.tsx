import { NotificationListScreen } from '../../screens/NotificationListScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { Stack } from '../Stack';

export type NotificationRouteParams = {
  NotificationList: undefined;
  NotificationSettings: undefined;
};

export const notificationLinkPaths = { NotificationList: 'notifications' };

export const notificationRoutes = (
  <Stack.Group>
    <Stack.Screen name="NotificationList" component={NotificationListScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
