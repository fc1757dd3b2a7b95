import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';

import {
  EMPTY_USER_FILTER,
  filterUsers,
  type IndexedUser,
  indexUsers,
  type ManagedUser,
  type UserFilter,
} from '../../../entities/account/managedUsers';
import { getErrorMessage } from '../../../entities/errorMessages';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/Skeleton';
import { UserFilterBar } from './UserFilterBar';
import { UserRow } from './UserRow';
import { UserSheets } from './UserSheets';

type Props = { usersQuery: UseQueryResult<ManagedUser[]> };

export function UserList({ usersQuery }: Props) {
  const { data, error, isFetching, refetch } = usersQuery;
  const listRef = useRef<FlashListRef<IndexedUser>>(null);
  const [filter, setFilter] = useState(EMPTY_USER_FILTER);
  const [selectedUser, setSelectedUser] = useState<ManagedUser | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const users = useMemo(() => indexUsers(data ?? []), [data]);
  const matchingUsers = useMemo(() => filterUsers(users, filter), [users, filter]);

  function changeFilter(newFilter: UserFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function refreshUsers(): void {
    setIsRefreshing(true);
    void refetch().then(() => setIsRefreshing(false));
  }

  if (!data && error) {
    const message = getErrorMessage(error);
    return <ErrorState title="Could not load the users" message={message} retrying={isFetching} onRetry={refetch} />;
  }
  return (
    <>
      <UserFilterBar filter={filter} matchCount={data && matchingUsers.length} onChange={changeFilter} />
      {data ? (
        <FlashList
          ref={listRef}
          data={matchingUsers}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={refreshUsers}
          renderItem={({ item }) => <UserRow user={item} onPress={setSelectedUser} />}
          ListEmptyComponent={
            <EmptyState
              inline
              illustration="search"
              title="Nobody found"
              message="Check the spelling, or try without the filters."
              action={{ label: 'Show everyone', onPress: () => changeFilter(EMPTY_USER_FILTER) }}
            />
          }
        />
      ) : (
        <ListSkeleton rowCount={8} avatarSize={40} />
      )}
      <UserSheets user={selectedUser} onClose={() => setSelectedUser(null)} />
    </>
  );
}
