import type { Account } from '../../entities/people';
import { useSession } from '../contexts/SessionContext';
import { useEntity } from './useCache';

export function useCurrentUser(): Account {
  const { userId, credentials } = useSession();
  return useEntity('accounts', userId) ?? credentials.user;
}
