import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../../clients/api';
import type { ManagedUser, UserChanges } from '../../entities/account/managedUsers';
import type { components } from '../../generated/api';
import { useSession } from '../contexts/SessionContext';

const QUERY_KEY = ['managedUsers'];

type NewUser = components['schemas']['CreateUserRequest'];

type UserWrites = {
  createUser(body: NewUser): Promise<void>;
  updateUser(userId: string, body: UserChanges): Promise<void>;
};

export function useManagedUsers(): UseQueryResult<ManagedUser[]> {
  const { api } = useSession();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getData(api.GET('/users')) });
}

/** Each write puts its result into the list of `useManagedUsers`. */
export function useUserWrites(): UserWrites {
  const session = useSession();
  const queryClient = useQueryClient();

  function storeUser(user: ManagedUser): void {
    queryClient.setQueryData<ManagedUser[]>(
      QUERY_KEY,
      (users) => users && [...users.filter(({ id }) => id !== user.id), user],
    );
    void session.synchronize();
  }

  return {
    createUser: (body) => getData(session.api.POST('/users', { body })).then(storeUser),
    updateUser: (userId, body) =>
      getData(session.api.PATCH('/users/{user_id}', { params: { path: { user_id: userId } }, body })).then(storeUser),
  };
}
