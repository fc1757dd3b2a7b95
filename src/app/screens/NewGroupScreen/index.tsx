import RemoveIcon from '@material-symbols/svg-400/rounded/close.svg';
import AddIcon from '@material-symbols/svg-400/rounded/person_add.svg';
import { useRef, useState } from 'react';

import type { GroupFields } from '../../../entities/groups/groupForm';
import { listMembers } from '../../../entities/groups/members';
import { createId } from '../../../entities/ids';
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
import type { ScreenProps } from '../../navigation/types';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const session = useSession();
  const people = useCollection('people');
  const lastAttempt = useRef({ input: '', groupId: '' });
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const members = listMembers({ memberIds: chosenIds, ownerId: session.userId }, people);
  const memberIds = members.map(({ id }) => id);

  function submitGroup(fields: GroupFields): Promise<void> {
    // The server answers a known id with the earlier group, which would drop the edits made since that attempt.
    const input = JSON.stringify([fields, memberIds]);
    if (input !== lastAttempt.current.input) lastAttempt.current = { input, groupId: createId() };
    return createGroup(session, { id: lastAttempt.current.groupId, ...fields, memberIds });
  }

  return (
    <GroupForm
      title="New group"
      submitLabel="Create"
      initialValues={{ name: '', description: '' }}
      hasOtherChanges={memberIds.length > 0}
      onSubmit={submitGroup}
      onSaved={() => navigation.replace('GroupDetail', { groupId: lastAttempt.current.groupId })}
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
