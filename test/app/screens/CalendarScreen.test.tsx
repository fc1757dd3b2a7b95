import { fireEvent, screen } from '@testing-library/react-native';

import type { Appointment } from '../../../src/entities/appointments/appointment';
import { buildAppointment, buildInvitation } from '../../support/factories/appointments';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { freezeDate } from '../../support/freezeDate';
import { renderApp } from '../../support/renderApp';

const participant = buildAccount();
const organizer = buildPerson({ displayName: 'Tobias Brandt' });
const lesson = buildAppointment({
  organizerId: organizer.id,
  invitations: [buildInvitation(participant.id, 'accepted')],
});

function renderCalendar(appointments: Appointment[], account = participant) {
  freezeDate('2027-01-12T09:41');
  return renderApp({ account, upserts: { appointments, people: [organizer] } });
}

test('a row shows the times, the place and the organiser', async () => {
  await renderCalendar([lesson]);

  expect(screen.getByRole('button', { name: /^CAD practice, / })).toHaveTextContent(
    /10:00.*11:30.*Room B 114 · T\. Brandt/,
  );
});

test('the card counts down to the next appointment', async () => {
  await renderCalendar([lesson]);

  expect(screen.getByText('Next, in 19 min')).toBeOnTheScreen();
});

test('a cancelled appointment is struck through and labelled', async () => {
  await renderCalendar([{ ...lesson, status: 'cancelled' }]);

  expect(screen.getByText('CAD practice')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('an empty day says when the next appointment is', async () => {
  await renderCalendar([{ ...lesson, start: '2027-01-18T08:00', end: '2027-01-18T09:00' }]);

  await fireEvent.press(screen.getByRole('button', { name: 'Saturday 16 January, 0 appointments' }));

  expect(screen.getByText('No appointments')).toBeOnTheScreen();
  expect(screen.getByText('The next one is on Monday at 08:00.')).toBeOnTheScreen();
});

test('a deleted organiser reads "Deleted user"', async () => {
  await renderCalendar([{ ...lesson, organizerId: null }]);

  expect(screen.getByText('Room B 114 · Deleted user')).toBeOnTheScreen();
});

test('a participant cannot add an appointment in the month or the week', async () => {
  await renderCalendar([]);
  expect(screen.queryByRole('button', { name: 'New appointment' })).toBeNull();

  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  expect(screen.queryAllByRole('button', { name: /^(New appointment|Add at)/ })).toEqual([]);
});

test('an employee has the button that adds an appointment', async () => {
  await renderCalendar([], buildAccount({ role: 'employee' }));

  expect(screen.getByRole('button', { name: 'New appointment' })).toBeOnTheScreen();
});

test('the week marks the current time once', async () => {
  await renderCalendar([lesson]);

  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  expect(screen.getAllByTestId('now-line')).toHaveLength(1);
});

test('a day in the week’s header opens that day’s list', async () => {
  await renderCalendar([lesson]);
  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Thursday 14 January' }));

  expect(screen.getByRole('heading', { name: 'Thursday 14 January' })).toBeOnTheScreen();
});
