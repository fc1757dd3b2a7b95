import { AdminScreen } from '../../screens/AdminScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  Admin: undefined;
};

export const accountLinkPaths = { Admin: 'admin' };

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
  </Stack.Group>
);
