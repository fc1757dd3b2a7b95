import { PostDetailScreen } from '../../screens/PostDetailScreen';
import { Stack } from '../Stack';

export type NewsRouteParams = {
  PostDetail: { postId: string };
};

export const newsLinkPaths = { PostDetail: 'posts/:postId' };

export const newsRoutes = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
  </Stack.Group>
);
