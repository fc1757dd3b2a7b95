import type { ManagedUser } from '../../../entities/account/managedUsers';
import { AdminScreen } from '../../screens/AdminScreen';
import { ChangePasswordScreen } from '../../screens/ChangePasswordScreen';
import { RosterImportScreen } from '../../screens/RosterImportScreen';
import { UserEditorScreen } from '../../screens/UserEditorScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  Admin: { section?: 'users' | 'deletionRequests' } | undefined;
  ChangePassword: undefined;
  RosterImport: undefined;
  /** Creates a user when there are no parameters. */
  UserEditor: { user: ManagedUser } | undefined;
};

export const accountLinkPaths = { Admin: 'admin' };

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="UserEditor" component={UserEditorScreen} />
  </Stack.Group>
);
