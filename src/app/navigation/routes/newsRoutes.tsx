import type { IsoWeek } from '../../../entities/news/menus';
import type { Post } from '../../../entities/news/posts';
import { createLazyScreen } from '../createLazyScreen';
import { Stack } from '../Stack';

const PostDetailScreen = createLazyScreen(
  async () => (await import('../../screens/PostDetailScreen')).PostDetailScreen,
);
const PostDraftsScreen = createLazyScreen(
  async () => (await import('../../screens/PostDraftsScreen')).PostDraftsScreen,
);
const PostEditorScreen = createLazyScreen(
  async () => (await import('../../screens/PostEditorScreen')).PostEditorScreen,
);

export type NewsRouteParams = {
  PostDetail: { postId: string };
  PostDrafts: undefined;
  /** `post` is edited as given, so a change by another editor never resets the form. `menuWeek` starts a menu. */
  PostEditor: { post?: Post; menuWeek?: IsoWeek } | undefined;
};

export const newsLinkPaths = { PostDetail: 'posts/:postId' };

export const newsRoutes = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="PostDrafts" component={PostDraftsScreen} />
    <Stack.Screen name="PostEditor" component={PostEditorScreen} />
  </Stack.Group>
);
