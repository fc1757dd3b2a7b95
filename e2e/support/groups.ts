import { randomUUID } from 'node:crypto';

import type { Entity } from '../../src/entities/collections';
import { getData } from './api';
import type { Phone } from './Phone';
import type { TestUser } from './users';

type GroupOptions = { name?: string; description?: string; members?: TestUser[] };

/** Returns the id of the new group. */
export async function createGroup(
  owner: TestUser,
  { name = 'Welding 27', description, members = [] }: GroupOptions = {},
): Promise<string> {
  const body = { name, description, memberIds: members.map(({ id }) => id) };
  return (await getData(owner.api.POST('/groups', { body }))).id;
}

export function getGroup(member: TestUser, id: string): Promise<Entity<'groups'>> {
  return getData(member.api.GET('/groups/{id}', { params: { path: { id } } }));
}

export async function removeGroupMember(employee: TestUser, id: string, member: TestUser): Promise<void> {
  const body = { removedIds: [member.id] };
  await getData(employee.api.PATCH('/groups/{id}/members', { params: { path: { id } }, body }));
}

export function createGroupPost(author: TestUser, id: string, text: string): Promise<Entity<'groupPosts'>> {
  return getData(author.api.POST('/groups/{id}/posts', { params: { path: { id } }, body: { id: randomUUID(), text } }));
}

/** Returns the latest page of posts as the server stores it. */
export function listGroupPosts(member: TestUser, id: string): Promise<Entity<'groupPosts'>[]> {
  return getData(member.api.GET('/groups/{id}/posts', { params: { path: { id } } }));
}

export async function openGroupsTab({ page }: Phone): Promise<void> {
  await page.getByRole('tab', { name: /^Groups/ }).click();
}

export async function writePost({ page }: Phone, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a post' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

export async function chooseGroupAction({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}
