import { useState } from 'react';

import type { Group } from '../../../entities/groups/groups';
import { isActiveEmployee, listMembers } from '../../../entities/groups/members';
import type { Person } from '../../../entities/people';
import { ROLE_LABELS } from '../../../entities/roles';
import { transferGroup } from '../../../usecases/groups/management';
import { ActionSheet } from '../../components/ActionSheet';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { RequestSheet } from '../../components/RequestSheet';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';

type Props = { group: Group; visible: boolean; onClose: () => void };

/** Asks for the new owner, and then for a confirmation. */
export function HandOverSheets({ group, visible, onClose }: Props) {
  const session = useSession();
  const showToast = useToast();
  const people = useCollection('people');
  const [newOwner, setNewOwner] = useState<Person>();
  const candidates = visible
    ? listMembers(group, people).filter((person) => isActiveEmployee(person) && person.id !== group.ownerId)
    : [];

  async function handOver({ id, displayName }: Person): Promise<void> {
    await transferGroup(session, group.id, id);
    showToast(`${displayName} now owns the group`);
  }

  return (
    <>
      <ActionSheet
        visible={candidates.length > 0}
        title="Hand over to"
        actions={candidates.map((person) => ({
          label: person.displayName,
          description: ROLE_LABELS[person.role],
          onPress: () => setNewOwner(person),
        }))}
        onClose={onClose}
      />
      <BottomSheet visible={visible && candidates.length === 0} onClose={onClose}>
        <EmptyState
          inline
          illustration="groups"
          title="No other employee in this group"
          message="Add a colleague under Members, then hand the group over."
          action={{ label: 'OK', onPress: onClose }}
        />
      </BottomSheet>
      <RequestSheet
        visible={newOwner !== undefined}
        title={`Hand over to ${newOwner?.displayName}?`}
        message="Only the owner can delete the group or hand it over again. You stay in the group and can still manage its members."
        confirmLabel="Hand over"
        sendRequest={async () => newOwner && handOver(newOwner)}
        onClose={() => setNewOwner(undefined)}
      />
    </>
  );
}
