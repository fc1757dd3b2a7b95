import type { MeetingSource } from '../../../entities/meetings/meeting';
import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const MeetingScreen = createLazyScreen(async () => (await import('../../screens/MeetingScreen')).MeetingScreen);

export type MeetingRouteParams = {
  Meeting: MeetingSource;
};

export const meetingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Meeting" component={MeetingScreen} />
  </Stack.Group>
);
