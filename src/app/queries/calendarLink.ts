import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getData } from '../../clients/api';
import type { components } from '../../generated/api';
import { useSession } from '../contexts/SessionContext';

const QUERY_KEY = ['calendarLink'];

type CalendarLink = components['schemas']['CalendarLinkSchema'];

export function useCalendarLink(): UseQueryResult<CalendarLink> {
  const { api } = useSession();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getData(api.GET('/calendar-link')) });
}

export function useCalendarLinkReset(): UseMutationResult<CalendarLink, Error, void> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => getData(api.POST('/calendar-link/reset')),
    onSuccess: (link) => queryClient.setQueryData(QUERY_KEY, link),
    // The server may have reset the link although its response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
