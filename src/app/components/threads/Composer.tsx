import AddPhotoIcon from '@material-symbols/svg-400/rounded/add_photo_alternate.svg';
import SendIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import { View } from 'react-native';

import { logError } from '../../../entities/logError';
import { countCharacters, MAX_TEXT_LENGTH, type ThreadContent } from '../../../entities/threads/entries';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useThreadDraft } from '../../hooks/useThreadDraft';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AttachmentStrip } from '../AttachmentStrip';
import { IconButton } from '../IconButton';
import { TextInput } from '../TextInput';
import { useToast } from '../Toast';
import { LengthNotice } from './LengthNotice';

type Props = {
  threadId: string;
  /** Also the input's accessible name. */
  placeholder: string;
  /** Resolves when `content` is stored. After a rejection the content returns to the composer. */
  onSend: (content: ThreadContent) => Promise<void>;
};

/** The only subscriber to the thread's draft on its screen, so typing renders nothing else. */
export function Composer({ threadId, placeholder, onSend }: Props) {
  const styles = useStyles();
  const showToast = useToast();
  const [draft, updateDraft] = useThreadDraft(threadId);
  const picker = useAttachmentPicker({
    attachments: draft.attachments,
    onChange: (attachments) => updateDraft((current) => ({ ...current, attachments })),
  });
  const text = draft.text.trim();
  const characterCount = countCharacters(text);
  const hasContent = text !== '' || draft.attachments.length > 0;
  const canSend = hasContent && characterCount <= MAX_TEXT_LENGTH && !picker.isPreparing;

  function restoreDraft(error: unknown): void {
    logError(error);
    updateDraft((current) => ({
      text: [text, current.text].filter(Boolean).join('\n'),
      attachments: [...draft.attachments, ...current.attachments],
    }));
    showToast('Not sent. Your phone may be out of storage.');
  }

  function sendDraft(): void {
    onSend({ text, attachments: draft.attachments }).catch(restoreDraft);
    // Clearing before the content is stored keeps what the user types next, and makes a second tap do nothing.
    updateDraft(() => ({ text: '', attachments: [] }));
  }

  return (
    <View style={styles.composer}>
      <AttachmentStrip picker={picker} style={styles.attachments} />
      <LengthNotice characterCount={characterCount} />
      <View style={styles.row}>
        <IconButton icon={AddPhotoIcon} label="Add photo" size={26} disabled={picker.isFull} onPress={picker.open} />
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={draft.text}
          onChangeText={(newText) => updateDraft((current) => ({ ...current, text: newText }))}
          style={styles.input}
        />
        <IconButton
          icon={SendIcon}
          label="Send"
          variant={canSend ? 'filled' : 'neutral'}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.divider },
  attachments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, paddingLeft: spacing.xs, paddingRight: 10 },
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 136,
    marginVertical: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: 22,
    backgroundColor: colors.field,
  },
}));
