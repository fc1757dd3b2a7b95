import { EditGroupScreen } from '../../screens/EditGroupScreen';
import { GroupDetailScreen } from '../../screens/GroupDetailScreen';
import { NewGroupScreen } from '../../screens/NewGroupScreen';
import { Stack } from '../Stack';

export type GroupRouteParams = {
  GroupDetail: { groupId: string };
  EditGroup: { groupId: string };
  NewGroup: undefined;
};

export const groupLinkPaths = { GroupDetail: 'groups/:groupId' };

export const groupRoutes = (
  <Stack.Group>
    <Stack.Screen name="GroupDetail" component={GroupDetailScreen} getId={({ params }) => params.groupId} />
    <Stack.Screen name="EditGroup" component={EditGroupScreen} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
  </Stack.Group>
);
