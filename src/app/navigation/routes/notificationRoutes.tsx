import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const NotificationListScreen = createLazyScreen(
  async () => (await import('../../screens/NotificationListScreen')).NotificationListScreen,
);
const NotificationSettingsScreen = createLazyScreen(
  async () => (await import('../../screens/NotificationSettingsScreen')).NotificationSettingsScreen,
);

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
