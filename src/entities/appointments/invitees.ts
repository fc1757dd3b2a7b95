import type { Collections } from '../collections';
import { getPersonName } from '../people';
import { normalizeForSearch } from '../text';
import type { Appointment, InvitationResponse } from './appointment';

type Invitee = { id: string; name: string; photoUrl: string | null; response: InvitationResponse };

const RESPONSES: InvitationResponse[] = ['accepted', 'declined', 'pending'];

/** Returns the user first and then the others by name. A response does not move anyone. */
export function listInvitees({ invitations }: Appointment, people: Collections['people'], userId: string): Invitee[] {
  return invitations
    .map(({ userId: id, response }) => {
      const name = getPersonName(people, id);
      return {
        id,
        name,
        photoUrl: people.get(id)?.photoUrl ?? null,
        response,
        sortKey: id === userId ? '' : normalizeForSearch(name),
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** "12 accepted · 1 declined · 3 pending", without the responses that nobody gave. */
export function formatResponseTotals({ invitations }: Appointment): string {
  return RESPONSES.flatMap((response) => {
    const count = invitations.filter((invitation) => invitation.response === response).length;
    return count > 0 ? `${count} ${response}` : [];
  }).join(' · ');
}
