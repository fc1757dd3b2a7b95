import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const AppointmentEditorScreen = createLazyScreen(
  async () => (await import('../../screens/AppointmentEditorScreen')).AppointmentEditorScreen,
);
const CalendarLinkScreen = createLazyScreen(
  async () => (await import('../../screens/CalendarLinkScreen')).CalendarLinkScreen,
);

export type AppointmentEditorRouteParams = {
  /** One of: the appointment to edit, the one to copy, or a new one's `start` (ISO 8601) or `day` (YYYY-MM-DD). */
  AppointmentEditor: { appointmentId?: string; duplicateOfId?: string; start?: string; day?: string } | undefined;
  CalendarLink: undefined;
};

export const appointmentEditorRoutes = (
  <Stack.Group>
    <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
    <Stack.Screen name="CalendarLink" component={CalendarLinkScreen} />
  </Stack.Group>
);
