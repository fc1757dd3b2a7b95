import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const AppointmentDetailScreen = createLazyScreen(
  async () => (await import('../../screens/AppointmentDetailScreen')).AppointmentDetailScreen,
);

export type AppointmentRouteParams = {
  AppointmentDetail: { appointmentId: string };
};

export const appointmentLinkPaths = { AppointmentDetail: 'appointments/:appointmentId' };

export const appointmentRoutes = (
  <Stack.Group>
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
  </Stack.Group>
);
