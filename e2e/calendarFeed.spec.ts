import ICAL from 'ical.js';

import { getData } from './support/api';
import { getDayOfNextWeek, getInstant, planAppointment } from './support/calendarViews';
import { expect, test } from './support/fixtures';
import { createUser, type TestUser } from './support/users';

const MAX_LINE_BYTES = 75;
const day = getDayOfNextWeek(1);

let organizer: TestUser;
let participant: TestUser;
let feedUrl: string;

async function listEvents(url = feedUrl): Promise<ICAL.Event[]> {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function inviteParticipant(fields: { title: string; location?: string; description?: string }) {
  return planAppointment(organizer, day, '10:00-11:30', { ...fields, inviteeIds: [participant.id] });
}

test.beforeEach(async () => {
  organizer = await createUser('employee', 'Michael Okafor');
  participant = await createUser('participant', 'Amira Yilmaz');
  feedUrl = (await getData(participant.api.GET('/calendar-link'))).url;
});

test('after a reset the old address is not found and the new one lists the appointments', async ({ openPhone }) => {
  await inviteParticipant({ title: 'CAD practice' });
  const phone = await openPhone(participant, { link: 'profile' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Calendar link' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  const oldUrl = await phone.readClipboard();

  await page.getByRole('button', { name: 'Reset link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset link' }).click();
  await expect(page.getByText('You have a new link')).toBeVisible();
  await page.getByRole('button', { name: 'Copy' }).click();

  expect(oldUrl).toBe(feedUrl);
  expect((await fetch(oldUrl)).status).toBe(404);
  expect((await listEvents(await phone.readClipboard())).map(({ summary }) => summary)).toEqual(['CAD practice']);
});

test('ical.js reads the times and the alarm', async () => {
  await inviteParticipant({ title: 'CAD practice' });

  const [event] = await listEvents();

  expect(event?.startDate.toJSDate().toISOString()).toBe(getInstant(day, '10:00'));
  expect(event?.duration.toString()).toBe('PT1H30M');
  expect(String(event?.component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger'))).toBe('-PT15M');
});

test('ical.js reads back the text that the organiser typed', async () => {
  const fields = {
    title: String.raw`Files in C:\Notes; a, b`,
    location: 'Halle Süd 🔧',
    description: `${'Größe مرحبا 🔧 '.repeat(30)}\nEND:VEVENT`,
  };
  await inviteParticipant(fields);

  const [event] = await listEvents();

  expect([event?.summary, event?.location]).toEqual([fields.title, fields.location]);
  expect(event?.description).toBe(`${fields.description}\n\nOrganiser: Michael Okafor`);
});

test('no line exceeds 75 bytes', async () => {
  await inviteParticipant({ title: 'ü'.repeat(120), description: '🔧'.repeat(200) });

  const lines = (await (await fetch(feedUrl)).text()).split('\r\n');

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(MAX_LINE_BYTES);
});

test('ical.js sees a cancellation as a later sequence of the same event', async () => {
  const { id } = await inviteParticipant({ title: 'CAD practice' });
  await getData(organizer.api.POST('/appointments/{id}/cancel', { params: { path: { id } } }));

  const [event] = await listEvents();

  expect([event?.uid, event?.sequence, event?.summary]).toEqual([id, 1, 'Cancelled: CAD practice']);
  expect(event?.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});
