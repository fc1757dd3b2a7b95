import { useStore } from 'zustand';

import { getPersonName, type Person } from '../../entities/people';
import { useSession } from '../contexts/SessionContext';
import { useEntity } from './useCache';

/** Returns undefined for a deleted user. */
export function usePerson(personId: string | null | undefined): Person | undefined {
  return useEntity('people', personId);
}

export function usePersonName(personId: string | null | undefined): string {
  return useStore(useSession().cache.store, ({ collections }) => getPersonName(collections.people, personId));
}
