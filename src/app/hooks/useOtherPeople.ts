import { useMemo } from 'react';

import type { Person } from '../../entities/people';
import { useSession } from '../contexts/SessionContext';
import { useCollection } from './useCache';

const NO_IDS: readonly string[] = [];

/** Returns the active people other than the user and `excludedIds`. */
export function useOtherPeople(excludedIds: readonly string[] = NO_IDS): Person[] {
  const { userId } = useSession();
  const people = useCollection('people');
  return useMemo(() => {
    const hiddenIds = new Set([userId, ...excludedIds]);
    return [...people.values()].filter(({ id, active }) => active && !hiddenIds.has(id));
  }, [people, userId, excludedIds]);
}
