import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const EditGroupScreen = createLazyScreen(async () => (await import('../../screens/EditGroupScreen')).EditGroupScreen);
const GroupDetailScreen = createLazyScreen(
  async () => (await import('../../screens/GroupDetailScreen')).GroupDetailScreen,
);
const NewGroupScreen = createLazyScreen(async () => (await import('../../screens/NewGroupScreen')).NewGroupScreen);

export type GroupRouteParams = {
  GroupDetail: { groupId: string };
  EditGroup: { groupId: string };
  NewGroup: undefined;
};

export const groupLinkPaths = { GroupDetail: 'groups/:groupId' };

export const groupRoutes = (
  <Stack.Group>
    <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
    <Stack.Screen name="EditGroup" component={EditGroupScreen} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
  </Stack.Group>
);
