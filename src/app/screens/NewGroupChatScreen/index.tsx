import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { titleFormSchema } from '../../../entities/chat/titleSchema';
import { getErrorMessage } from '../../../entities/errorMessages';
import { createGroupChat } from '../../../usecases/chat/conversations';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { DiscardChangesPrompt } from '../../components/DiscardChangesPrompt';
import { FormHeader } from '../../components/FormHeader';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PersonPicker, toggleId } from '../../components/PersonPicker';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useSession } from '../../contexts/SessionContext';
import { useOtherPeople } from '../../hooks/useOtherPeople';
import { useForm } from '../../hooks/useForm';
import { useRequestId } from '../../hooks/useRequestId';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';

export function NewGroupChatScreen({ navigation }: ScreenProps<'NewGroupChat'>) {
  const session = useSession();
  const people = useOtherPeople();
  const getRequestId = useRequestId();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [conversationId, setConversationId] = useState<string>();
  const form = useForm({
    initialValues: { title: '' },
    schema: titleFormSchema,
    onSubmit: async ({ title }) => {
      const input = { title, memberIds };
      setConversationId(await createGroupChat(session, { ...input, requestId: getRequestId(input) }));
    },
  });

  useEffect(() => {
    if (conversationId) navigation.replace('Conversation', { conversationId });
  }, [navigation, conversationId]);

  return (
    <Screen>
      <FormHeader
        title="New group chat"
        submitLabel="Create"
        submitting={form.isSubmitting}
        submitDisabled={memberIds.length === 0}
        onSubmit={form.submit}
        onCancel={navigation.goBack}
      />
      <ConnectedOfflineBanner />
      <View style={styles.fields}>
        {!!form.submitError && (
          <NoticeBanner tone="danger" title="The chat was not created" message={getErrorMessage(form.submitError)} />
        )}
        <TextField label="Name of the chat" returnKeyType="done" {...form.getFieldProps('title')} />
      </View>
      <PersonPicker people={people} selectedIds={memberIds} onPick={(id) => setMemberIds(toggleId(memberIds, id))} />
      <DiscardChangesPrompt hasChanges={!conversationId && (form.values.title !== '' || memberIds.length > 0)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
