import type { Chat } from '../../../entities/chat/conversations';
import { titleFormSchema } from '../../../entities/chat/titleSchema';
import { getErrorMessage } from '../../../entities/errorMessages';
import { renameGroupChat } from '../../../usecases/chat/conversations';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { TextField } from '../../components/TextField';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';

type Props = { chat: Chat; visible: boolean; onClose: () => void };

export function RenameSheet({ chat: { conversation, name }, visible, onClose }: Props) {
  const session = useSession();
  const form = useForm({
    initialValues: { title: name },
    schema: titleFormSchema,
    onSubmit: ({ title }) => renameGroupChat(session, conversation.id, title).then(onClose),
  });

  return (
    <ConfirmationSheet
      visible={visible}
      title="Rename chat"
      message="Everyone in the chat will see the new name."
      confirmLabel="Save"
      submitting={form.isSubmitting}
      error={form.submitError ? getErrorMessage(form.submitError) : undefined}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TextField
        label="Name of the chat"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('title')}
      />
    </ConfirmationSheet>
  );
}
