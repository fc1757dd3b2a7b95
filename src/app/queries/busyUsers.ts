import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '../../clients/api';
import type { components } from '../../generated/api';
import { useSession } from '../contexts/SessionContext';

export type BusyUser = components['schemas']['BusyUserSchema'];

type AvailabilityRequest = components['schemas']['AvailabilityRequest'];

export function useBusyUsers(body: AvailabilityRequest, { enabled }: { enabled: boolean }): UseQueryResult<BusyUser[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['busyUsers', body],
    queryFn: ({ signal }) => getData(api.POST('/appointments/availability', { body, signal })),
    enabled,
  });
}
