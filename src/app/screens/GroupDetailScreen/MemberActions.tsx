import ChatIcon from '@material-symbols/svg-400/rounded/chat_bubble.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/person_remove.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage } from '../../../entities/errorMessages';
import type { Group } from '../../../entities/groups/groups';
import type { Person } from '../../../entities/people';
import { openDirectChat } from '../../../usecases/chat/conversations';
import { updateMembers } from '../../../usecases/groups/management';
import { type OnlineAction, OnlineActionSheet } from '../../components/OnlineActionSheet';
import { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';

type Props = { group: Group; member: Person | undefined; canManage: boolean; onClose: () => void };

export function MemberActions({ group, member, canManage, onClose }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const [memberToRemove, setMemberToRemove] = useState<Person>();

  function openChat(personId: string): void {
    openDirectChat(session, personId).then(
      (conversationId) => navigation.isFocused() && navigation.navigate('Conversation', { conversationId }),
      (error) => showToast(getErrorMessage(error)),
    );
  }

  const actions: OnlineAction[] = [];
  if (member?.active) {
    actions.push({ label: 'Send a message', icon: ChatIcon, worksOffline: true, onPress: () => openChat(member.id) });
  }
  if (member && canManage && member.id !== group.ownerId) {
    const onPress = () => setMemberToRemove(member);
    actions.push({ label: 'Remove from group', icon: RemoveIcon, destructive: true, onPress });
  }

  return (
    <>
      <OnlineActionSheet visible={actions.length > 0} title={member?.displayName} actions={actions} onClose={onClose} />
      <RequestSheet
        destructive
        visible={memberToRemove !== undefined}
        title={`Remove ${memberToRemove?.displayName}?`}
        message="They lose access to the group’s posts and are no longer invited to its future appointments. What they wrote stays."
        confirmLabel="Remove"
        sendRequest={async () =>
          memberToRemove && updateMembers(session, group.id, { removedIds: [memberToRemove.id] })
        }
        onClose={() => setMemberToRemove(undefined)}
      />
    </>
  );
}
