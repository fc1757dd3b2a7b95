import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { getData } from '../../../clients/api';
import { getErrorMessage } from '../../../entities/errorMessages';
import type { MeetingSource } from '../../../entities/meetings/meeting';
import { useSession } from '../../contexts/SessionContext';
import { JoinErrorState } from './JoinErrorState';
import { JoiningState } from './JoiningState';
import { Room } from './Room';

type Props = { source: MeetingSource; audioOnly: boolean; onRetry(): void };

/** Requests one join link and opens it. A link is short-lived, so a retry mounts a new attempt. */
export function JoinAttempt({ source, audioOnly, onRetry }: Props) {
  const { api } = useSession();
  const { data: meeting, error } = useQuery({
    queryKey: ['joinMeeting', useId()],
    queryFn: () => getData(api.POST('/meetings', { body: { ...source, audioOnly } })),
    staleTime: 'static',
    gcTime: 0,
  });

  if (error) return <JoinErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  return meeting ? <Room joinUrl={meeting.joinUrl} onRetry={onRetry} /> : <JoiningState />;
}
