import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { Appointment } from '../../src/entities/appointments/appointment';
import { buildAppointment } from './factories/appointments';
import { buildAccount, buildPerson } from './factories/people';
import { freezeDate } from './freezeDate';
import { apiUrl, mockApi } from './mockApi';
import { renderApp } from './renderApp';

export const trainer = buildAccount({ role: 'employee', displayName: 'Michael Okafor' });
export const trainee = buildPerson({ role: 'participant', displayName: 'Amira Yilmaz' });

/** Renders the app for `trainer` on 12 January at 09:41. `savedBodies` collects what the app sends to be saved. */
export async function renderTrainerApp({ appointments = [], link }: { appointments?: Appointment[]; link?: string }) {
  freezeDate('2027-01-12T09:41');
  const app = await renderApp({ account: trainer, link, upserts: { people: [trainee], appointments } });
  const savedBodies: unknown[] = [];
  const saveAppointment = async ({ request, params }: { request: Request; params: { id?: string } }) => {
    savedBodies.push(await request.json());
    return HttpResponse.json(buildAppointment({ id: params.id ?? 'created', organizerId: trainer.id }));
  };
  mockApi.use(
    http.post(`${apiUrl}/appointments/availability`, () => HttpResponse.json([])),
    http.post(`${apiUrl}/appointments`, saveAppointment),
    http.patch(`${apiUrl}/appointments/:id`, saveAppointment),
  );
  return { ...app, savedBodies };
}

export async function pressControl(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
