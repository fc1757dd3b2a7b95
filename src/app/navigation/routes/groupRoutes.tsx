import { GroupDetailScreen } from '../../screens/GroupDetailScreen';
import { Stack } from '../Stack';

export type GroupRouteParams = {
  GroupDetail: { groupId: string };
};

export const groupLinkPaths = { GroupDetail: 'groups/:groupId' };

export const groupRoutes = (
  <Stack.Group>
    <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
  </Stack.Group>
);
