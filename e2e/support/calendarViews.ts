import type { Locator } from '@playwright/test';
import moment from 'moment';

import { addDays, type DayKey, getWeekStart } from '../../src/entities/dates';
import type { components } from '../../src/generated/api';
import { getData } from './api';
import type { Phone } from './Phone';
import type { TestUser } from './users';

type Fields = Omit<components['schemas']['CreateAppointmentRequest'], 'start' | 'end'>;

/** The days of next week, which lie in the future for the server. Index 0 is Monday. */
export function getDayOfNextWeek(dayIndex: number): DayKey {
  return addDays(getWeekStart(Date.now()), 7 + dayIndex);
}

/** Returns the ISO instant of the wall-clock `time` ("09:30") on `day`. */
export function getInstant(day: DayKey, time: string): string {
  return moment(`${day}T${time}`).toISOString();
}

/** Creates an appointment on `day`. `times` is a range such as "10:00-11:30". */
export function planAppointment(organizer: TestUser, day: DayKey, times: string, fields: Fields) {
  const [start = '', end = ''] = times.split('-').map((time) => getInstant(day, time));
  return getData(organizer.api.POST('/appointments', { body: { ...fields, start, end } }));
}

/** Restarts the app with the phone's clock running from `instant`. */
export async function relaunchAt(phone: Phone, instant: string): Promise<void> {
  await phone.page.clock.install({ time: instant });
  await phone.launch();
}

/** Returns the row or block whose accessible name starts with `prefix`. */
export function getEntry({ page }: Phone, prefix: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${prefix}, `) });
}

/** Drags a finger across the screen at height `y`. */
export async function swipe({ page }: Phone, direction: 'left' | 'right', y = 240): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const positions = [300, 270, 230, 190, 150, 110];
  if (direction === 'right') positions.reverse();
  for (const [index, x] of positions.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  // The finger rests before it lifts: after a fling, Chromium can use the next tap to stop it.
  await page.waitForTimeout(100);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
