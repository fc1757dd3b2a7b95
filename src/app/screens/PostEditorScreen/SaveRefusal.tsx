import { StyleSheet } from 'react-native';

import { toApiFailure } from '../../../entities/apiError';
import { getErrorMessage } from '../../../entities/errorMessages';
import { formatWeekDates } from '../../../entities/news/menus';
import type { PostForm } from '../../../entities/news/postForm';
import type { SaveConfirmations } from '../../../usecases/news/savePost';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { NoticeBanner } from '../../components/NoticeBanner';
import { spacing } from '../../styles/metrics';

type Props = {
  form: PostForm;
  error: Error | null;
  /** Repeated here, because its field may be scrolled out of view. */
  validationError: string | undefined;
  onConfirm: (confirmation: SaveConfirmations) => void;
  onDismiss: () => void;
};

/** Asks about a refusal that the editor can overrule, and shows any other. */
export function SaveRefusal({ form, error, validationError, onConfirm, onDismiss }: Props) {
  const code = error && toApiFailure(error).code;
  const isQuestion = code === 'menu_exists' || code === 'post_changed';
  const message = validationError ?? (error && !isQuestion ? getErrorMessage(error) : undefined);

  return (
    <>
      {!!message && <NoticeBanner tone="danger" title="Not saved" message={message} style={styles.banner} />}
      <ConfirmationSheet
        visible={code === 'menu_exists'}
        title={`Replace the menu for ${formatWeekDates(form.menuWeek)}?`}
        message="That week already has a published menu. It moves to the drafts, and everyone sees this one instead."
        confirmLabel="Replace menu"
        onConfirm={() => onConfirm({ replaceMenu: true })}
        onClose={onDismiss}
      />
      <ConfirmationSheet
        destructive
        visible={code === 'post_changed'}
        title="Save over newer changes?"
        message="This post was changed or deleted while you were editing. Saving replaces it with your version."
        confirmLabel="Save my version"
        dismissLabel="Keep editing"
        onConfirm={() => onConfirm({ overwrite: true })}
        onClose={onDismiss}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
