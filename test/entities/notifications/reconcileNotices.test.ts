import { reconcileNotices } from '../../../src/entities/notifications/reconcileNotices';
import { buildNotice } from '../../support/factories/notifications';

const isNeverSilent = () => false;
const notice = buildNotice({ id: 'thread' });
const { log } = reconcileNotices([notice], {}, isNeverSilent);
const tenNotices = Array.from({ length: 10 }, (_, index) => buildNotice({ title: `Notice ${index}` }));

test('a notice that has alerted does not alert again', () => {
  expect(reconcileNotices([notice], log, isNeverSilent)).toMatchObject({ display: [], cancelIds: [] });
});

test('a new contentKey alerts again', () => {
  const newerNotice = { ...notice, contentKey: '2' };

  expect(reconcileNotices([newerNotice], log, isNeverSilent)).toMatchObject({ display: [newerNotice], cancelIds: [] });
});

test('a notice that is no longer listed is withdrawn', () => {
  expect(reconcileNotices([], log, isNeverSilent)).toEqual({ display: [], cancelIds: ['thread'], log: {} });
});

test('a silent notice does not alert later', () => {
  const silentPlan = reconcileNotices([notice], {}, () => true);

  expect([...silentPlan.display, ...reconcileNotices([notice], silentPlan.log, isNeverSilent).display]).toEqual([]);
});

test('ten missed notices alert as the first three and a summary', () => {
  const { display } = reconcileNotices(tenNotices, {}, isNeverSilent);

  expect(display.map(({ title }) => title)).toEqual(['7 more notifications', 'Notice 2', 'Notice 1', 'Notice 0']);
});

test('the summary is withdrawn with the last of its notices', () => {
  const summaryLog = reconcileNotices(tenNotices, {}, isNeverSilent).log;

  expect(reconcileNotices(tenNotices.slice(0, 4), summaryLog, isNeverSilent).cancelIds).not.toContain('summary');
  expect(reconcileNotices(tenNotices.slice(0, 3), summaryLog, isNeverSilent).cancelIds).toContain('summary');
});
