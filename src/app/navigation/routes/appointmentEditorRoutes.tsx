import { AppointmentEditorScreen } from '../../screens/AppointmentEditorScreen';
import { CalendarLinkScreen } from '../../screens/CalendarLinkScreen';
import { Stack } from '../Stack';

export type AppointmentEditorRouteParams = {
  AppointmentEditor: { appointmentId?: string; start?: string } | undefined;
  CalendarLink: undefined;
};

export const appointmentEditorRoutes = (
  <Stack.Group>
    <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
    <Stack.Screen name="CalendarLink" component={CalendarLinkScreen} />
  </Stack.Group>
);
