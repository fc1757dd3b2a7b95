import GroupIcon from '@material-symbols/svg-400/rounded/group_add.svg';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../entities/errorMessages';
import { openDirectChat } from '../../../usecases/chat/conversations';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PersonPicker } from '../../components/PersonPicker';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useSession } from '../../contexts/SessionContext';
import { useOtherPeople } from '../../hooks/useOtherPeople';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const session = useSession();
  const isOnline = useIsOnline();
  const people = useOtherPeople();
  const opening = useMutation({ mutationFn: (personId: string) => openDirectChat(session, personId) });

  function openChat(personId: string): void {
    if (opening.isPending) return;
    opening.mutate(personId, { onSuccess: (conversationId) => navigation.replace('Conversation', { conversationId }) });
  }

  return (
    <Screen>
      <BackHeader
        title="New chat"
        onBack={navigation.goBack}
        actions={
          opening.isPending && (
            <View style={styles.spinner}>
              <Spinner />
            </View>
          )
        }
      />
      <ConnectedOfflineBanner />
      <View style={styles.top}>
        {opening.isError && (
          <NoticeBanner tone="danger" title="The chat was not started" message={getErrorMessage(opening.error)} />
        )}
        <Button
          variant="tonal"
          icon={GroupIcon}
          label={isOnline ? 'New group chat' : 'Group chats need a connection'}
          disabled={!isOnline}
          onPress={() => navigation.replace('NewGroupChat')}
        />
      </View>
      <PersonPicker people={people} onPick={openChat} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  spinner: { paddingRight: spacing.md },
});
