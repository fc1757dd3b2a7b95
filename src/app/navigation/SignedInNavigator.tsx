import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';

import { HomeTabs } from './HomeTabs';
import { accountRoutes } from './routes/accountRoutes';
import { appointmentRoutes } from './routes/appointmentRoutes';
import { appointmentEditorRoutes } from './routes/appointmentEditorRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { groupRoutes } from './routes/groupRoutes';
import { meetingRoutes } from './routes/meetingRoutes';
import { newsRoutes } from './routes/newsRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { Stack } from './Stack';
import type { StackParams } from './types';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInNavigator() {
  const containerRef = useNavigationContainerRef<StackParams>();
  const linkHandlers = useDeepLinks(containerRef);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      {...linkHandlers}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {accountRoutes}
        {appointmentRoutes}
        {appointmentEditorRoutes}
        {chatRoutes}
        {groupRoutes}
        {meetingRoutes}
        {newsRoutes}
        {notificationRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
