import { fireEvent, screen } from '@testing-library/react-native';

import type { Appointment } from '../../../src/entities/appointments/appointment';
import { buildAppointment, buildInvitation } from '../../support/factories/appointments';
import { buildAccount } from '../../support/factories/people';
import { freezeDate } from '../../support/freezeDate';
import { renderApp } from '../../support/renderApp';

const account = buildAccount();
const lesson = buildAppointment({ invitations: [buildInvitation(account.id, 'accepted')] });

async function renderCalendar(appointments: Appointment[]) {
  freezeDate('2027-01-12T09:41');
  await renderApp({ account, upserts: { appointments } });
}

function openWeek() {
  return fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
}

test('the next month is rendered ahead but hidden from screen readers', async () => {
  await renderCalendar([]);

  expect(screen.getByLabelText(/^Monday 15 February/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Monday 15 February/)).toBeNull();
});

test('the month is hidden from screen readers while the week is shown', async () => {
  await renderCalendar([]);

  await openWeek();

  expect(screen.queryByLabelText(/^Monday 25 January/)).toBeNull();
});

test('a week block with room for one line names a change before its title', async () => {
  await renderCalendar([{ ...lesson, status: 'changed', start: '2027-01-12T10:00', end: '2027-01-12T10:30' }]);

  await openWeek();

  expect(screen.getByText('Changed: CAD practice')).toBeOnTheScreen();
});
