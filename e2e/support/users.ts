import accounts from '../../dev/accounts.json';
import type { paths } from '../../src/generated/api';
import { type Api, createApi, getData, requestDevRoute } from './api';

type Session = paths['/auth/login']['post']['responses'][200]['content']['application/json'];
type Role = Session['user']['role'];

/** A signed-in user. `api` sends requests as that user. */
export type TestUser = Session['user'] & { password: string; session: Session; api: Api };

function createTestUser({ token, user }: Session, password: string): TestUser {
  return { ...user, password, session: { token, user }, api: createApi(token) };
}

/** Creates an account that no other test uses. */
export async function createUser(role: Role, displayName: string): Promise<TestUser> {
  const created = await requestDevRoute<Session & { password: string }>('users', { role, displayName });
  return createTestUser(created, created.password);
}

/** Signs in as the first entry of dev/accounts.json that has this role or display name. Needs the seeded database. */
export async function signInSeededUser(roleOrName: string): Promise<TestUser> {
  const account = accounts.find(({ role, displayName }) => role === roleOrName || displayName === roleOrName);
  if (!account) throw new Error(`dev/accounts.json has no role or displayName "${roleOrName}"`);
  const { email, password } = account;
  return createTestUser(await getData(createApi().POST('/auth/login', { body: { email, password } })), password);
}
