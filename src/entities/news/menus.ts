import moment from 'moment';

import type { Collections } from '../collections';
import { addDays, type DateInput, type DayKey, DAYS_PER_WEEK, listDays, toDayKey } from '../dates';
import type { Post } from './posts';

/** An ISO week such as `2027-W02`. Weeks sort chronologically as strings. Users see dates instead. */
export type IsoWeek = string;

/** Monday to Friday. */
export const MENU_DAY_COUNT = 5;

const ISO_WEEK_FORMAT = 'GGGG-[W]WW';

export function toIsoWeek(date: DateInput): IsoWeek {
  return moment(date).format(ISO_WEEK_FORMAT);
}

function getMonday(week: IsoWeek): DayKey {
  return toDayKey(moment(week, ISO_WEEK_FORMAT).toDate());
}

export function addWeeks(week: IsoWeek, weekCount: number): IsoWeek {
  return toIsoWeek(addDays(getMonday(week), weekCount * DAYS_PER_WEEK));
}

export function listMenuDays(week: IsoWeek): DayKey[] {
  return listDays(getMonday(week), MENU_DAY_COUNT);
}

/** Returns the index of today in `week`, of Friday at the weekend, and of Monday in any other week. */
export function getDefaultDayIndex(week: IsoWeek, now: DateInput): number {
  return week === toIsoWeek(now) ? Math.min(moment(now).isoWeekday(), MENU_DAY_COUNT) - 1 : 0;
}

/** "11 – 15 Jan", "29 Mar – 2 Apr" */
export function formatWeekDates(week: IsoWeek): string {
  const monday = moment(getMonday(week));
  const friday = monday.clone().add(MENU_DAY_COUNT - 1, 'days');
  return `${monday.format(monday.isSame(friday, 'month') ? 'D' : 'D MMM')} – ${friday.format('D MMM')}`;
}

/** Returns "This week" or "Next week", and undefined for any other week. */
export function getNearWeekName(week: IsoWeek, now: DateInput): string | undefined {
  const currentWeek = toIsoWeek(now);
  return { [currentWeek]: 'This week', [addWeeks(currentWeek, 1)]: 'Next week' }[week];
}

export function findMenu(posts: Collections['posts'], week: IsoWeek): Post | undefined {
  return [...posts.values()].find(({ menuWeek }) => menuWeek === week);
}

/** Returns the published menus from the current week on, earliest first. */
export function listUpcomingMenus(posts: Collections['posts'], now: DateInput): Post[] {
  const currentWeek = toIsoWeek(now);
  return [...posts.values()]
    .filter(({ menuWeek }) => menuWeek !== null && menuWeek >= currentWeek)
    .sort((left, right) => String(left.menuWeek).localeCompare(String(right.menuWeek)));
}

export function hasDayTexts({ menuDays }: Pick<Post, 'menuDays'>): boolean {
  return menuDays.some((text) => text.trim() !== '');
}
