import PublishIcon from '@material-symbols/svg-400/rounded/campaign.svg';
import PreviewIcon from '@material-symbols/svg-400/rounded/visibility.svg';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type PostForm, toPostContent } from '../../../entities/news/postForm';
import type { Post } from '../../../entities/news/posts';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PostArticle } from '../../components/news/PostArticle';
import { SwitchRow } from '../../components/SwitchRow';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';

type Props = { form: PostForm; post: Post | undefined; onPublishedChange: (published: boolean) => void };

function describeAudience(form: PostForm, post: Post | undefined): string {
  if (!form.published) return 'Only editors see a draft';
  return form.type === 'news' && !post?.published ? 'Everyone sees it and is notified' : 'Everyone sees it';
}

export function PublishingSection({ form, post, onPublishedChange }: Props) {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const closePreview = (): void => setIsPreviewing(false);

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewing(true);
  }

  return (
    <>
      <ListSection>
        <ListRow icon={PreviewIcon} title="Preview" onPress={openPreview} />
        <SwitchRow
          icon={PublishIcon}
          title="Publish"
          description={isOnline ? describeAudience(form, post) : 'Needs a connection'}
          value={form.published}
          disabled={!isOnline}
          onValueChange={onPublishedChange}
        />
      </ListSection>
      <BottomSheet
        visible={isPreviewing}
        footer={<Button label="Close preview" variant="neutral" onPress={closePreview} />}
        onClose={closePreview}
      >
        <PostArticle
          post={{
            ...toPostContent(form),
            title: form.title || 'No title yet',
            authorId: post ? post.authorId : userId,
          }}
          images={form.attachments}
          dateText="Preview"
        />
      </BottomSheet>
    </>
  );
}
