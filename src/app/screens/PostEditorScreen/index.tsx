import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { createId } from '../../../entities/ids';
import { toIsoWeek } from '../../../entities/news/menus';
import { createPostForm, MAX_POST_IMAGE_COUNT, type PostForm, toPostForm } from '../../../entities/news/postForm';
import type { Post } from '../../../entities/news/posts';
import type { SaveConfirmations } from '../../../usecases/news/savePost';
import { DiscardChangesPrompt } from '../../components/DiscardChangesPrompt';
import { FormHeader } from '../../components/FormHeader';
import { FormScrollView } from '../../components/FormScrollView';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useSavePost } from '../../queries/posts';
import { ContentFields } from './ContentFields';
import { ImagesSection } from './ImagesSection';
import { PublishingSection } from './PublishingSection';
import { SaveRefusal } from './SaveRefusal';
import { usePostForm } from './usePostForm';

function getSuccessMessage(savedPost: Post, wasPublished: boolean): string {
  if (!savedPost.published) return 'Saved in drafts';
  return wasPublished ? 'Changes saved' : 'Published';
}

export function PostEditorScreen({ navigation, route }: ScreenProps<'PostEditor'>) {
  const { post, menuWeek } = route.params ?? {};
  const wasPublished = post?.published ?? false;
  const showToast = useToast();
  const isOnline = useIsOnline();
  const saving = useSavePost();
  const [isLeaving, setIsLeaving] = useState(false);
  const formState = usePostForm({
    draftKey: `post:${post?.id ?? menuWeek ?? 'new'}`,
    createSavedForm: () => {
      const week = menuWeek ?? toIsoWeek(Date.now());
      return post ? toPostForm(post, week) : createPostForm(createId(), menuWeek ? 'menu' : 'news', week);
    },
    onSubmit: (submittedForm) => saveForm(submittedForm),
  });
  const { form, errors, updateForm } = formState;
  const picker = useAttachmentPicker({
    attachments: form.attachments,
    maxCount: MAX_POST_IMAGE_COUNT,
    onChange: (attachments) => updateForm({ attachments }),
  });

  // The discard prompt must have rendered without changes before the screen leaves.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  function saveForm(submittedForm: PostForm, confirmations?: SaveConfirmations): void {
    function finishEditing(savedPost: Post): void {
      formState.removeDraft();
      showToast(getSuccessMessage(savedPost, wasPublished));
      setIsLeaving(true);
    }
    Keyboard.dismiss();
    saving.mutate({ form: submittedForm, ...confirmations }, { onSuccess: finishEditing });
  }

  function discardChanges(): void {
    // This also stops a save that still waits for its uploads.
    picker.cancelUploads();
    formState.removeDraft();
  }

  return (
    <Screen grouped>
      <FormHeader
        title={`${post ? 'Edit' : 'New'} ${form.type === 'menu' ? 'menu' : 'post'}`}
        submitLabel={form.published && !wasPublished ? 'Publish' : 'Save'}
        submitting={saving.isPending}
        submitDisabled={!isOnline || picker.isPreparing}
        onCancel={navigation.goBack}
        onSubmit={formState.submit}
      />
      <SaveRefusal
        form={form}
        error={saving.error}
        validationError={errors.title ?? errors.body ?? errors.menuDays}
        onConfirm={(confirmation) => saveForm(form, { ...saving.variables, ...confirmation })}
        onDismiss={saving.reset}
      />
      <FormScrollView contentStyle={saving.isPending && styles.readOnly}>
        {!isOnline && (
          <NoticeBanner
            tone="warning"
            title="Offline"
            message="Saving and publishing need a connection. What you write stays on this phone."
            actions={[{ label: 'Finish later', onPress: () => setIsLeaving(true) }]}
          />
        )}
        {formState.isRestored && (
          <NoticeBanner
            tone="info"
            message="Your unsaved changes are back."
            trailingAction={{ label: 'Discard', onPress: formState.resetForm }}
          />
        )}
        <ContentFields formState={formState} canChangeType={!post?.sequence} />
        <ImagesSection picker={picker} hasCover={form.type === 'news'} />
        <PublishingSection form={form} post={post} onPublishedChange={(published) => updateForm({ published })} />
      </FormScrollView>
      <DiscardChangesPrompt hasChanges={formState.hasChanges && !isLeaving} onDiscard={discardChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A change made during a save would be lost when the screen closes.
  readOnly: { pointerEvents: 'none' },
});
