import { countProfileBadge } from '../../../src/entities/account/badge';
import { buildDeletionRequest } from '../../support/factories/administration';
import { buildAccount } from '../../support/factories/people';
import { buildSnapshot } from '../../support/factories/sync';

test("an administrator's badge counts the open requests", () => {
  const deletionRequests = [
    buildDeletionRequest(),
    buildDeletionRequest(),
    buildDeletionRequest({ state: 'rejected' }),
  ];

  const snapshot = buildSnapshot({ account: buildAccount({ role: 'admin' }), upserts: { deletionRequests } });

  expect(countProfileBadge(snapshot)).toBe(2);
});

test("a participant's own request gives no badge", () => {
  const account = buildAccount();

  const snapshot = buildSnapshot({
    account,
    upserts: { deletionRequests: [buildDeletionRequest({ userId: account.id })] },
  });

  expect(countProfileBadge(snapshot)).toBe(0);
});
