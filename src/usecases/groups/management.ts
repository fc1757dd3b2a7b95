import { getData } from '../../clients/api';
import type { GroupFields } from '../../entities/groups/groupForm';
import type { components } from '../../generated/api';
import type { Session } from '../session/session';

type Schemas = components['schemas'];

/** Each request is followed by a sync, because it can also change appointments, posts and read markers. */
async function sendAndSynchronize(session: Session, request: Promise<unknown>): Promise<void> {
  await request;
  await session.synchronize();
}

export function createGroup(session: Session, body: Schemas['NewGroupRequest']): Promise<void> {
  return sendAndSynchronize(session, getData(session.api.POST('/groups', { body })));
}

export function updateGroup(session: Session, id: string, body: GroupFields): Promise<void> {
  return sendAndSynchronize(session, getData(session.api.PATCH('/groups/{id}', { params: { path: { id } }, body })));
}

export function updateMembers(session: Session, id: string, body: Schemas['UpdateGroupMembersRequest']): Promise<void> {
  const request = session.api.PATCH('/groups/{id}/members', { params: { path: { id } }, body });
  return sendAndSynchronize(session, getData(request));
}

export function transferGroup(session: Session, id: string, ownerId: string): Promise<void> {
  const request = session.api.PUT('/groups/{id}/owner', { params: { path: { id } }, body: { ownerId } });
  return sendAndSynchronize(session, getData(request));
}

export function deleteGroup(session: Session, id: string): Promise<void> {
  return sendAndSynchronize(session, getData(session.api.DELETE('/groups/{id}', { params: { path: { id } } })));
}
