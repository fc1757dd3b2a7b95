import { AppointmentDetailScreen } from '../../screens/AppointmentDetailScreen';
import { Stack } from '../Stack';

export type AppointmentRouteParams = {
  AppointmentDetail: { appointmentId: string };
};

export const appointmentLinkPaths = { AppointmentDetail: 'appointments/:appointmentId' };

export const appointmentRoutes = (
  <Stack.Group>
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
  </Stack.Group>
);
