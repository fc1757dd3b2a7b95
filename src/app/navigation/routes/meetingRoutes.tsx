import { MeetingScreen } from '../../screens/MeetingScreen';
import { Stack } from '../Stack';

export type MeetingRouteParams = {
  Meeting: { sourceType: 'appointment' | 'group'; sourceId: string };
};

export const meetingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Meeting" component={MeetingScreen} />
  </Stack.Group>
);
