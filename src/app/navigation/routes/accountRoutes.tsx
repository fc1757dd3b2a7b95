import type { ManagedUser } from '../../../entities/account/managedUsers';
import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const AdminScreen = createLazyScreen(async () => (await import('../../screens/AdminScreen')).AdminScreen);
const ChangePasswordScreen = createLazyScreen(
  async () => (await import('../../screens/ChangePasswordScreen')).ChangePasswordScreen,
);
const RosterImportScreen = createLazyScreen(
  async () => (await import('../../screens/RosterImportScreen')).RosterImportScreen,
);
const UserEditorScreen = createLazyScreen(
  async () => (await import('../../screens/UserEditorScreen')).UserEditorScreen,
);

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
