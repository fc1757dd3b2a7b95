import type { ReactNode } from 'react';

import { ROLE_LABELS } from '../../entities/roles';
import { useSession } from '../contexts/SessionContext';
import { usePerson } from '../hooks/usePerson';
import { PersonRow } from './PersonRow';

type Props = { personId: string; trailing?: ReactNode; onPress?: () => void };

export function MemberRow({ personId, trailing, onPress }: Props) {
  const { userId } = useSession();
  const person = usePerson(personId);
  if (!person) return null;

  return (
    <PersonRow
      id={person.id}
      name={person.displayName}
      nameSuffix={person.id === userId ? '(you)' : undefined}
      photoUrl={person.photoUrl}
      description={person.active ? ROLE_LABELS[person.role] : 'Deactivated'}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
