import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_horiz.svg';
import UnpublishIcon from '@material-symbols/svg-400/rounded/visibility_off.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { toIsoWeek } from '../../../entities/news/menus';
import { toPostForm } from '../../../entities/news/postForm';
import type { Post } from '../../../entities/news/posts';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeletePost, useSavePost } from '../../queries/posts';

type Props = { post: Post };

export function EditorActions({ post }: Props) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unpublishing = useSavePost();
  const deletion = useDeletePost();
  const [openSheet, setOpenSheet] = useState<'actions' | 'unpublish' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function unpublishPost(): Promise<Post> {
    return unpublishing.mutateAsync({ form: { ...toPostForm(post, toIsoWeek(Date.now())), published: false } });
  }

  async function deletePost(): Promise<void> {
    await deletion.mutateAsync(post.id);
    navigation.goBack();
    showToast('Post deleted');
  }

  const availability = isOnline ? {} : { disabled: true, description: 'Needs a connection' };
  const unpublishAction: SheetAction = {
    label: 'Unpublish',
    icon: UnpublishIcon,
    onPress: () => setOpenSheet('unpublish'),
  };
  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: DeleteIcon,
    destructive: true,
    onPress: () => setOpenSheet('delete'),
  };
  const actions = post.published ? [unpublishAction, deleteAction] : [deleteAction];

  return (
    <>
      <IconButton icon={EditIcon} label="Edit" onPress={() => navigation.navigate('PostEditor', { post })} />
      <IconButton icon={MoreIcon} label="More actions" onPress={() => setOpenSheet('actions')} />
      <ActionSheet
        visible={openSheet === 'actions'}
        actions={actions.map((action) => ({ ...action, ...availability }))}
        onClose={closeSheet}
      />
      <RequestSheet
        visible={openSheet === 'unpublish'}
        title="Unpublish this post?"
        message="It disappears from everyone’s phone and stays in the drafts."
        confirmLabel="Unpublish"
        sendRequest={unpublishPost}
        onClose={closeSheet}
      />
      <RequestSheet
        destructive
        visible={openSheet === 'delete'}
        title="Delete this post?"
        message="The post and its images are deleted for everyone. This cannot be undone."
        confirmLabel="Delete post"
        sendRequest={deletePost}
        onClose={closeSheet}
      />
    </>
  );
}
