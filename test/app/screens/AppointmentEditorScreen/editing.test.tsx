import { screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { pressControl, renderTrainerApp, trainer, typeText } from '../../../support/appointmentEditor';
import { buildAppointment, buildSeries } from '../../../support/factories/appointments';
import { apiUrl, mockApi, respondWithError } from '../../../support/mockApi';

const appointment = buildAppointment({ organizerId: trainer.id, revision: 3 });

async function openEditor(appointments = [appointment], buttonName = 'Edit') {
  const app = await renderTrainerApp({ appointments, link: `appointments/${appointments[0]?.id}` });
  await pressControl(buttonName);
  return app;
}

async function saveStaleTitle() {
  const app = await openEditor();
  app.server.record({ upserts: { appointments: [{ ...appointment, location: 'Lab 1', revision: 4 }] } });
  mockApi.use(http.patch(`${apiUrl}/appointments/:id`, () => respondWithError(409, 'stale_revision'), { once: true }));
  await typeText('Title', 'CAM practice');
  await pressControl('Save');
  await screen.findByText('Changed on another device');
  return app;
}

test('saving sends the changed field with the edited revision', async () => {
  const { savedBodies } = await openEditor();
  await typeText('Location', 'Lab 1');

  await pressControl('Save');

  await waitFor(() => expect(savedBodies).toEqual([{ location: 'Lab 1', revision: 3, scope: 'single' }]));
});

test('saving without a change sends nothing', async () => {
  const { savedBodies } = await openEditor();

  await pressControl('Save');

  await screen.findByRole('button', { name: 'Edit' });
  expect(savedBodies).toEqual([]);
});

test('an edit of a series can apply to the following occurrences', async () => {
  const { savedBodies } = await openEditor(buildSeries(['2027-01-12', '2027-01-19'], { organizerId: trainer.id }));
  await typeText('Location', 'Lab 1');

  await pressControl('Save');
  await pressControl('This and following');

  await waitFor(() => expect(savedBodies).toMatchObject([{ scope: 'following' }]));
});

test('a conflict shows the newer values and keeps the typed ones', async () => {
  await saveStaleTitle();

  expect(screen.getByText('Location: Lab 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('CAM practice');
});

test('saving after a conflict is based on the newer revision', async () => {
  const { savedBodies } = await saveStaleTitle();

  await pressControl('Save');

  await waitFor(() => expect(savedBodies).toEqual([{ title: 'CAM practice', revision: 4, scope: 'single' }]));
});

test('a duplicate is saved as a new appointment', async () => {
  const { savedBodies } = await openEditor([appointment], 'Duplicate');

  await pressControl('Save');

  await waitFor(() => expect(savedBodies).toMatchObject([{ title: 'CAD practice', location: 'Room B 114' }]));
  expect(savedBodies).not.toMatchObject([{ id: appointment.id }]);
});
