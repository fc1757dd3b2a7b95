import RemoveIcon from '@material-symbols/svg-400/rounded/close.svg';
import AddIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import { useRef, useState } from 'react';

import type { GroupFields } from '../../../entities/groups/groupForm';
import { listMembers } from '../../../entities/groups/members';
import { formatCount } from '../../../entities/text';
import { createGroup } from '../../../usecases/groups/management';
import { AddMembersSheet } from '../../components/groups/AddMembersSheet';
import { GroupForm } from '../../components/groups/GroupForm';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { MemberRow } from '../../components/MemberRow';
import { Tag } from '../../components/Tag';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';
import { useRequestId } from '../../hooks/useRequestId';
import type { ScreenProps } from '../../navigation/types';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const session = useSession();
  const people = useCollection('people');
  const getRequestId = useRequestId();
  const groupId = useRef('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const members = listMembers({ memberIds: chosenIds, ownerId: session.userId }, people);
  const memberIds = members.map(({ id }) => id);

  function submitGroup(fields: GroupFields): Promise<void> {
    const input = { ...fields, memberIds };
    groupId.current = getRequestId(input);
    return createGroup(session, { ...input, id: groupId.current });
  }

  return (
    <GroupForm
      title="New group"
      submitLabel="Create"
      initialValues={{ name: '', description: '' }}
      hasOtherChanges={memberIds.length > 0}
      onSubmit={submitGroup}
      onSaved={() => navigation.replace('GroupDetail', { groupId: groupId.current })}
    >
      <ListSection title={formatCount(memberIds.length + 1, 'member')} footer="Only members can read the group.">
        <ListRow title="Add members" icon={AddIcon} onPress={() => setIsSheetVisible(true)} />
        <MemberRow personId={session.userId} trailing={<Tag label="Owner" tone="info" />} />
        {members.map(({ id, displayName }) => (
          <MemberRow
            key={id}
            personId={id}
            trailing={
              <IconButton
                icon={RemoveIcon}
                label={`Remove ${displayName}`}
                color="textSecondary"
                onPress={() => setChosenIds(memberIds.filter((otherId) => otherId !== id))}
              />
            }
          />
        ))}
      </ListSection>
      <AddMembersSheet
        visible={isSheetVisible}
        memberIds={chosenIds}
        onSubmit={(addedIds) => setChosenIds([...memberIds, ...addedIds])}
        onClose={() => setIsSheetVisible(false)}
      />
    </GroupForm>
  );
}
