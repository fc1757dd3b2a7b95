import { MINUTE_MS, MINUTES_PER_DAY } from '../dates';
import type { Notice, Trigger } from './notice';
import type { Reminder } from './reminders';

/** The reminders handed to the operating system, by notice id. `contentKey` is null once the notice is withdrawn. */
export type ReminderLog = Record<string, { timestamp: number; contentKey: string | null }>;

type ReminderState = {
  reminders: Reminder[];
  /** The triggers that have not fired, read before `now`. */
  pendingTriggers: Trigger[];
  log: ReminderLog;
  /** The ids of the reminders that the server has sent. */
  sentIds: ReadonlySet<string>;
  isExact: boolean;
  /** Schedules unchanged triggers again. Android drops an app's alarms on a force stop and still lists them. */
  isLaunch: boolean;
  now: number;
};

/** To be applied in this order. */
type ReminderPlan = { cancelIds: string[]; display: Notice[]; schedule: Trigger[]; log: ReminderLog };

/** A trigger nearer than this could be in the past, and so be rejected, when it reaches the native module. */
const SCHEDULING_MARGIN_MS = 1000;
/** This near to its time an exact trigger is left to fire, because a takeover could race with it and alert twice. */
const EXACT_TOLERANCE_MS = 10_000;
/** Equal to the server's limit for an overdue reminder. */
const MAX_LATENESS_MS = 5 * MINUTE_MS;
/** Longer than the largest offset, so that a delivered reminder is remembered for as long as it could be shown. */
const LOG_RETENTION_MS = 2 * MINUTES_PER_DAY * MINUTE_MS;

type Step = 'none' | 'keep' | 'display' | 'schedule';

function chooseStep(
  { notice, timestamp, startMs }: Reminder,
  trigger: Trigger | undefined,
  state: ReminderState,
): Step {
  const { now, isExact, isLaunch, sentIds } = state;
  const isUnchanged = trigger?.notice.contentKey === notice.contentKey && trigger.isExact === isExact;
  if (isUnchanged && isExact && Math.abs(timestamp - now) <= EXACT_TOLERANCE_MS) return 'keep';

  const isImminent = timestamp <= now + SCHEDULING_MARGIN_MS;
  // Without a trigger or the server's reminder, the appointment became known inside its reminder window.
  if (sentIds.has(notice.id) || (trigger && isImminent)) return now <= startMs + MAX_LATENESS_MS ? 'display' : 'none';
  if (isImminent) return 'none';
  return isUnchanged && !isLaunch ? 'keep' : 'schedule';
}

/** Returns the entries of the reminders that have alerted: displayed at once, or scheduled and no longer pending. */
function listDeliveredEntries({ log, pendingTriggers, now }: ReminderState): [string, ReminderLog[string]][] {
  return Object.entries(log).filter(
    ([id, { timestamp }]) =>
      timestamp <= now + SCHEDULING_MARGIN_MS &&
      timestamp > now - LOG_RETENTION_MS &&
      !pendingTriggers.some(({ notice }) => notice.id === id),
  );
}

/**
 * Decides what makes each of `state.reminders` alert exactly once, from its trigger or from the server's reminder, and
 * withdraws triggers and displayed reminders that no longer match an appointment.
 */
export function reconcileReminders(state: ReminderState): ReminderPlan {
  const { reminders, pendingTriggers, isExact, now } = state;
  const plan: ReminderPlan = { cancelIds: [], display: [], schedule: [], log: {} };

  for (const [id, { timestamp, contentKey }] of listDeliveredEntries(state)) {
    const isCurrent = reminders.some(({ notice }) => notice.id === id && notice.contentKey === contentKey);
    if (!isCurrent && contentKey !== null) plan.cancelIds.push(id);
    plan.log[id] = { timestamp, contentKey: isCurrent ? contentKey : null };
  }

  const scheduledIds = new Set<string>();
  for (const reminder of reminders.filter(({ notice }) => !plan.log[notice.id])) {
    const { notice, timestamp } = reminder;
    const step = chooseStep(
      reminder,
      pendingTriggers.find((trigger) => trigger.notice.id === notice.id),
      state,
    );
    if (step === 'none') continue;

    plan.log[notice.id] = { timestamp: step === 'display' ? now : timestamp, contentKey: notice.contentKey };
    if (step === 'display') plan.display.push(notice);
    else scheduledIds.add(notice.id);
    if (step === 'schedule') plan.schedule.push({ notice, timestamp, isExact });
  }

  plan.cancelIds.push(...pendingTriggers.map(({ notice }) => notice.id).filter((id) => !scheduledIds.has(id)));
  return plan;
}
