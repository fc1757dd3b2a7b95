import { type ComponentProps, useMemo } from 'react';

import { restrictGroupMembers } from '../../../entities/groups/members';
import { useCollection } from '../../hooks/useCache';
import { useOtherPeople } from '../../hooks/useOtherPeople';
import { PeopleSheet } from '../PeopleSheet';

type Props = Pick<ComponentProps<typeof PeopleSheet>, 'visible' | 'note' | 'onSubmit' | 'onClose'> & {
  memberIds: readonly string[];
};

/** Offers the people who are not in `memberIds`, singly or as one of the user's groups. */
export function AddMembersSheet({ memberIds, ...sheetProps }: Props) {
  const people = useOtherPeople(memberIds);
  const ownGroups = useCollection('groups');
  const groups = useMemo(() => restrictGroupMembers(ownGroups.values(), people), [ownGroups, people]);
  return <PeopleSheet {...sheetProps} title="Add members" verb="Add" people={people} groups={groups} />;
}
