import type { MeetingSource } from '../../../entities/meetings/meeting';
import { MeetingScreen } from '../../screens/MeetingScreen';
import { Stack } from '../Stack';

export type MeetingRouteParams = {
  Meeting: MeetingSource;
};

export const meetingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Meeting" component={MeetingScreen} />
  </Stack.Group>
);
