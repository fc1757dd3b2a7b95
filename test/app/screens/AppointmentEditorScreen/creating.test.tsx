import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Appointment } from '../../../../src/entities/appointments/appointment';
import { pressControl, renderTrainerApp, trainee, typeText } from '../../../support/appointmentEditor';
import { buildAppointment } from '../../../support/factories/appointments';
import { apiUrl, mockApi, respondWithError } from '../../../support/mockApi';

async function openEditor(appointments?: Appointment[]) {
  const app = await renderTrainerApp({ appointments });
  await pressControl('New appointment');
  await typeText('Title', 'Soldering test');
  return app;
}

async function inviteTrainee() {
  await pressControl(/^Invitees/);
  await pressControl(/^Amira Yilmaz/, 'checkbox');
  await pressControl('Done (1)');
}

test('saving sends the title, the default time and the invitees', async () => {
  const { savedBodies } = await openEditor();
  await inviteTrainee();

  await pressControl('Save');

  await screen.findByText('Appointment saved');
  expect(savedBodies).toMatchObject([
    {
      title: 'Soldering test',
      start: '2027-01-12T09:00:00.000Z',
      end: '2027-01-12T10:00:00.000Z',
      inviteeIds: [trainee.id],
    },
  ]);
});

test('an empty title is reported on saving and not before', async () => {
  await openEditor();
  await typeText('Title', '');
  expect(screen.queryByText('Enter a title')).not.toBeOnTheScreen();

  await pressControl('Save');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

test('an end before the start shows "End must be after start"', async () => {
  await openEditor();

  await pressControl(/^End date/);
  await pressControl('Monday 11 January', 'radio');

  expect(await screen.findByText('End must be after start')).toBeOnTheScreen();
});

test('the repeat sheet counts the appointments of the series', async () => {
  await openEditor();

  await pressControl(/^Repeat/);
  await pressControl('Fortnightly', 'tab');

  expect(await screen.findByText('7 appointments, starting Tue 12 Jan')).toBeOnTheScreen();
});

test('a recent location fills the field', async () => {
  await openEditor([buildAppointment({ location: 'Lab 3' })]);

  await pressControl('Use Lab 3');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Lab 3');
});

test('any reminder offset up to one day can be entered', async () => {
  await openEditor();
  await pressControl(/^Reminder/);
  await pressControl('Another time', 'radio');

  await typeText('Minutes before the start', '45');
  await pressControl('Done');

  expect(await screen.findByText('45 minutes before')).toBeOnTheScreen();
});

test('a clash is shown and does not block saving', async () => {
  const { savedBodies } = await openEditor();
  const busyUser = { userId: trainee.id, busyTimes: [], busyTimeCount: 1 };
  mockApi.use(http.post(`${apiUrl}/appointments/availability`, () => HttpResponse.json([busyUser])));
  await inviteTrainee();
  await screen.findByText('1 invitee is busy at this time');

  await pressControl('Save');

  await waitFor(() => expect(savedBodies).toHaveLength(1));
});

test('a refusal is shown and the input is kept', async () => {
  await openEditor();
  mockApi.use(http.post(`${apiUrl}/appointments`, () => respondWithError(403, 'not_group_member')));

  await pressControl('Save');

  expect(await screen.findByText('You can only invite a group that you are in')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Soldering test');
});

test('saving offline shows the appointment as pending', async () => {
  const { device } = await openEditor();
  device.setState({ isOnline: false });

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Soldering test, Pending/ })).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await openEditor();

  await pressControl('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
