import RenameIcon from '@material-symbols/svg-400/rounded/edit.svg';
import LeaveIcon from '@material-symbols/svg-400/rounded/logout.svg';
import MuteIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';
import AddIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPersonName } from '../../../entities/people';
import { formatCount } from '../../../entities/text';
import { addChatMembers } from '../../../usecases/chat/conversations';
import { setThreadMuted } from '../../../usecases/threads/readMarkers';
import { BackHeader } from '../../components/BackHeader';
import { ChatAvatar } from '../../components/chat/ChatAvatar';
import { MemberRow } from '../../components/MemberRow';
import { MissingThreadScreen } from '../../components/threads/MissingThreadScreen';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { FormScrollView } from '../../components/FormScrollView';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PeopleSheet } from '../../components/PeopleSheet';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useChat } from '../../hooks/useChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOtherPeople } from '../../hooks/useOtherPeople';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { LeaveSheet } from './LeaveSheet';
import { RenameSheet } from './RenameSheet';

export function ChatSettingsScreen({ route, navigation }: ScreenProps<'ChatSettings'>) {
  const session = useSession();
  const isOnline = useIsOnline();
  const people = useCollection('people');
  const chat = useChat(route.params.conversationId);
  const candidates = useOtherPeople(chat?.conversation.memberIds);
  const [openSheet, setOpenSheet] = useState<'rename' | 'add' | 'leave'>();
  const closeSheet = () => setOpenSheet(undefined);
  const returnToList = () => navigation.popTo('Home', { screen: 'Chats' });
  if (!chat) return <MissingThreadScreen noun="chat" onBack={returnToList} />;

  const { conversation, thread, name } = chat;
  const memberIds = [...conversation.memberIds].sort((first, second) =>
    getPersonName(people, first).localeCompare(getPersonName(people, second)),
  );

  return (
    <Screen grouped>
      <BackHeader title="Group chat" onBack={navigation.goBack} />
      <ConnectedOfflineBanner />
      <FormScrollView>
        <View style={styles.identity}>
          <ChatAvatar chat={chat} size={72} />
          <Text role="heading" variant="title" align="center">
            {name}
          </Text>
        </View>
        <ListSection footer={isOnline ? undefined : 'Renaming, adding people and leaving need a connection.'}>
          <ListRow title="Rename" icon={RenameIcon} disabled={!isOnline} onPress={() => setOpenSheet('rename')} />
          <ListRow title="Add people" icon={AddIcon} disabled={!isOnline} onPress={() => setOpenSheet('add')} />
          <SwitchRow
            title="Mute"
            icon={MuteIcon}
            value={thread.muted}
            onValueChange={(muted) => void setThreadMuted(session, thread.id, muted)}
          />
          <ListRow
            destructive
            title="Leave chat"
            icon={LeaveIcon}
            disabled={!isOnline}
            onPress={() => setOpenSheet('leave')}
          />
        </ListSection>
        <ListSection title={formatCount(memberIds.length, 'person', 'people')}>
          {memberIds.map((id) => (
            <MemberRow key={id} personId={id} />
          ))}
        </ListSection>
      </FormScrollView>
      <RenameSheet chat={chat} visible={openSheet === 'rename'} onClose={closeSheet} />
      <PeopleSheet
        visible={openSheet === 'add'}
        title="Add people"
        verb="Add"
        note="People you add can read the earlier messages."
        people={candidates}
        onSubmit={(addedIds) => addChatMembers(session, conversation.id, addedIds)}
        onClose={closeSheet}
      />
      <LeaveSheet chat={chat} visible={openSheet === 'leave'} onClose={closeSheet} onLeft={returnToList} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
