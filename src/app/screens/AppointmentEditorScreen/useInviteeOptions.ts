import { useMemo } from 'react';

import type { Appointment } from '../../../entities/appointments/appointment';
import type { Person } from '../../../entities/people';
import type { PickerGroup } from '../../components/PersonPicker/pickerOptions';
import { useSession } from '../../contexts/SessionContext';
import { useCollection } from '../../hooks/useCache';

export type InviteeOptions = { people: Person[]; groups: PickerGroup[] };

/** Includes whoever `original` invites already, even a deactivated person or a group that the user has left. */
export function useInviteeOptions(original: Appointment | undefined): InviteeOptions {
  const { userId } = useSession();
  const people = useCollection('people');
  const groups = useCollection('groups');

  return useMemo(() => {
    const invitedIds = original?.invitations.map((invitation) => invitation.userId) ?? [];
    const groupOptions: PickerGroup[] = [...groups.values()];
    if (original?.groupId && original.groupName && !groups.has(original.groupId)) {
      const memberIds = original.invitations.filter(({ personal }) => !personal).map((item) => item.userId);
      groupOptions.push({ id: original.groupId, name: original.groupName, memberIds });
    }
    return {
      people: [...people.values()].filter(({ id, active }) => id !== userId && (active || invitedIds.includes(id))),
      groups: groupOptions,
    };
  }, [people, groups, original, userId]);
}
