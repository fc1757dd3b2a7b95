import { addDays, formatTime, toDayKey } from '../src/entities/dates';
import { getData } from './support/api';
import { AppointmentEditor } from './support/appointmentEditor';
import { selectDay } from './support/calendarDays';
import { getDayOfNextWeek, getEntry } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

const CLASS_SIZE = 24;
const WEEK_COUNT = 12;
const MOVED_WEEK_INDEX = 2;
const FIRST_CANCELLED_WEEK_INDEX = 9;

const getTuesday = (weekIndex: number) => addDays(getDayOfNextWeek(1), 7 * weekIndex);

test('a class’s term is entered, moved for one week and cancelled from a date onward', async ({ openPhone }) => {
  test.slow();
  const trainer = await createUser('employee', 'Michael Okafor');
  const trainee = await createUser('participant', 'Amira Yilmaz');
  const classmates = await Promise.all(
    Array.from({ length: CLASS_SIZE - 1 }, (_, index) => createUser('participant', `Trainee ${index}`)),
  );
  const memberIds = [trainee, ...classmates].map(({ id }) => id);
  await getData(trainer.api.POST('/groups', { body: { name: 'Welding 27', memberIds } }));
  const phone = await openPhone(trainer);
  const editor = new AppointmentEditor(phone.page);

  await test.step('enter the term', async () => {
    await editor.getButton('New appointment').click();
    await editor.fillField('Title', 'Arc welding');
    await editor.setDate('Start', getTuesday(0));
    await editor.setTime('Start', '08:00');
    await editor.repeatWeekly({ extraWeekdays: [], until: getTuesday(WEEK_COUNT - 1) });
    await editor.addInvitees('Welding 27');
    await editor.pressSave();
    await expect(getEntry(phone, 'Arc welding')).toBeVisible();
  });

  await test.step('move one week', async () => {
    await selectDay(phone, getTuesday(MOVED_WEEK_INDEX));
    await getEntry(phone, 'Arc welding').click();
    await editor.getButton('Edit').click();
    await editor.setTime('Start', '13:00');
    await editor.pressSave();
    await editor.getButton('This appointment').click();
    await expect(editor.getButton('History')).toBeVisible();
    await editor.getButton('Back').click();
  });

  await test.step('cancel from a date onward', async () => {
    await selectDay(phone, getTuesday(FIRST_CANCELLED_WEEK_INDEX));
    await getEntry(phone, 'Arc welding').click();
    await editor.getButton('Cancel appointment').click();
    await phone.page.getByRole('tab', { name: 'This and following' }).click();
    await editor.getButton('Cancel appointments').click();
  });

  const expectedLessons = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    if (weekIndex === MOVED_WEEK_INDEX) return `${getTuesday(weekIndex)} 13:00 changed ${CLASS_SIZE}`;
    const status = weekIndex < FIRST_CANCELLED_WEEK_INDEX ? 'scheduled' : 'cancelled';
    return `${getTuesday(weekIndex)} 08:00 ${status} ${CLASS_SIZE}`;
  });
  await expect(async () => {
    const { appointments, notifications } = (await getData(trainee.api.GET('/sync'))).upserts;
    const lessons = appointments.map(
      ({ start, status, invitations }) => `${toDayKey(start)} ${formatTime(start)} ${status} ${invitations.length}`,
    );
    expect(lessons.sort()).toEqual(expectedLessons);
    expect(notifications.map(({ kind }) => kind).sort()).toEqual(['cancelled', 'changed', 'invitation']);
  }).toPass({ timeout: 15_000 });
});
