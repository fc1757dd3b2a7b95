import { memo } from 'react';

import { getPersonName } from '../../../../entities/people';
import { AvatarStack } from '../../../components/AvatarStack';
import { useCollection } from '../../../hooks/useCache';

type Props = { firstUserId: string | undefined; secondUserId: string | undefined; totalCount: number };

/** Holds half of a row's views. The props are primitives, so another appointment of the same class reuses them. */
export const InviteeAvatars = memo(function InviteeAvatars({ firstUserId, secondUserId, totalCount }: Props) {
  const people = useCollection('people');
  const invitees = [firstUserId, secondUserId]
    .filter((userId) => userId !== undefined)
    .map((userId) => ({ id: userId, name: getPersonName(people, userId), photoUrl: people.get(userId)?.photoUrl }));
  return <AvatarStack people={invitees} totalCount={totalCount} />;
});
