import type { Notice } from './notice';

/** The listed notices that have been handled, by id. `isSummarized` marks those that the summary stands for. */
export type NoticeLog = Record<string, { contentKey: string; isSummarized?: boolean }>;

type NoticePlan = { cancelIds: string[]; display: Notice[]; log: NoticeLog };

const SUMMARY_ID = 'summary';
const MAX_ALERT_COUNT = 4;

function createSummary(notices: Notice[]): Notice {
  const isAboutAppointments = notices.some(({ link }) => link.startsWith('appointments/'));
  return {
    id: SUMMARY_ID,
    contentKey: '',
    kind: notices[0]?.kind ?? 'changed',
    title: `${notices.length} more notifications`,
    body: notices
      .slice(0, 5)
      .map(({ title }) => title)
      .join('\n'),
    link: isAboutAppointments ? 'notifications' : (notices[0]?.link ?? 'notifications'),
  };
}

/**
 * Decides which of `notices`, most important first, to display, and which displayed ones to withdraw. A notice for
 * which `isSilent` returns true counts as handled, so it does not alert later either.
 */
export function reconcileNotices(notices: Notice[], log: NoticeLog, isSilent: (notice: Notice) => boolean): NoticePlan {
  const changedNotices = notices.filter(({ id, contentKey }) => log[id]?.contentKey !== contentKey);
  const alerts = changedNotices.filter((notice) => !isSilent(notice));
  const summarized = alerts.length > MAX_ALERT_COUNT ? alerts.splice(MAX_ALERT_COUNT - 1) : [];

  const nextLog: NoticeLog = {};
  for (const notice of notices) {
    const isSummarized = changedNotices.includes(notice) ? summarized.includes(notice) : log[notice.id]?.isSummarized;
    nextLog[notice.id] = { contentKey: notice.contentKey, ...(isSummarized && { isSummarized }) };
  }

  const hasSummary = (entries: NoticeLog): boolean => Object.values(entries).some((entry) => entry.isSummarized);
  const outdatedIds = Object.keys(log).filter((id) => log[id]?.contentKey !== nextLog[id]?.contentKey);
  const cancelIds = outdatedIds.filter((id) => !alerts.some((notice) => notice.id === id));
  if (hasSummary(log) && !hasSummary(nextLog)) cancelIds.push(SUMMARY_ID);

  // The notice displayed last is on top.
  const display = [...(summarized.length > 0 ? [createSummary(summarized)] : []), ...alerts.reverse()];
  return { cancelIds, display, log: nextLog };
}
