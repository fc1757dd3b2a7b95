import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import EditIcon from '@material-symbols/svg-400/rounded/edit.svg';
import HandOverIcon from '@material-symbols/svg-400/rounded/key.svg';
import LeaveIcon from '@material-symbols/svg-400/rounded/logout.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_horiz.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Group } from '../../../entities/groups/groups';
import type { GroupRights } from '../../../entities/groups/members';
import type { Thread } from '../../../entities/threads/thread';
import { deleteGroup, updateMembers } from '../../../usecases/groups/management';
import { IconButton } from '../../components/IconButton';
import { type OnlineAction, OnlineActionSheet } from '../../components/OnlineActionSheet';
import { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';
import { useMuteAction } from '../../hooks/useMuteAction';
import { HandOverSheets } from './HandOverSheets';

type Props = { group: Group; thread: Thread; rights: GroupRights };

export function GroupMenu({ group, thread, rights }: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'handOver' | 'leave' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  const actions: OnlineAction[] = [{ ...useMuteAction(thread, 'group'), worksOffline: true }];
  if (rights.canManage) {
    const onPress = () => navigation.navigate('EditGroup', { groupId: group.id });
    actions.push({ label: 'Edit name and description', icon: EditIcon, onPress });
  }
  if (rights.canActAsOwner) {
    actions.push({ label: 'Hand over', icon: HandOverIcon, onPress: () => setOpenSheet('handOver') });
    actions.push({ label: 'Delete group', icon: DeleteIcon, destructive: true, onPress: () => setOpenSheet('delete') });
  }
  if (rights.canLeave) {
    actions.push({ label: 'Leave group', icon: LeaveIcon, destructive: true, onPress: () => setOpenSheet('leave') });
  }

  async function closeScreenAfter(request: Promise<void>, confirmation: string): Promise<void> {
    await request;
    if (navigation.isFocused()) navigation.goBack();
    showToast(confirmation);
  }

  return (
    <>
      <IconButton icon={MoreIcon} label="More" onPress={() => setOpenSheet('menu')} />
      <OnlineActionSheet visible={openSheet === 'menu'} actions={actions} onClose={closeSheet} />
      <HandOverSheets group={group} visible={openSheet === 'handOver'} onClose={closeSheet} />
      <RequestSheet
        destructive
        visible={openSheet === 'leave'}
        title={`Leave ${group.name}?`}
        message="You will lose access to its posts and no longer be invited to its future appointments. What you wrote stays. Only an employee in the group can add you again."
        confirmLabel="Leave"
        sendRequest={() =>
          closeScreenAfter(updateMembers(session, group.id, { removedIds: [session.userId] }), 'You left the group')
        }
        onClose={closeSheet}
      />
      <RequestSheet
        destructive
        visible={openSheet === 'delete'}
        title={`Delete ${group.name}?`}
        message="All its posts and photos will be deleted for everyone. Its appointments stay in the calendars. This cannot be undone."
        confirmLabel="Delete"
        sendRequest={() => closeScreenAfter(deleteGroup(session, group.id), 'Group deleted')}
        onClose={closeSheet}
      />
    </>
  );
}
