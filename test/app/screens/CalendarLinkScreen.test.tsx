import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const oldUrl = `${apiUrl}/calendar/old.ics`;
const newUrl = `${apiUrl}/calendar/new.ics`;

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openScreen() {
  const app = await renderApp({ link: 'profile' });
  mockApi.use(
    http.get(`${apiUrl}/calendar-link`, () => HttpResponse.json({ url: oldUrl })),
    http.post(`${apiUrl}/calendar-link/reset`, () => HttpResponse.json({ url: newUrl })),
  );
  await pressButton('Calendar link');
  await screen.findByText(oldUrl);
  return app;
}

async function confirmReset() {
  await pressButton('Reset link');
  await screen.findByText('Reset your calendar link?');
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Reset link' });
  if (!confirmButton) throw new Error('The sheet has no "Reset link" button');
  await fireEvent.press(confirmButton);
}

test('Copy puts the address on the clipboard', async () => {
  const { clients } = await openScreen();

  await pressButton('Copy');

  expect(clients.clipboard.copyText).toHaveBeenCalledWith(oldUrl);
});

test('"Open in calendar" opens the address as a subscription', async () => {
  const { clients } = await openScreen();

  await pressButton('Open in calendar');

  await waitFor(() =>
    expect(clients.links.openUrl).toHaveBeenCalledWith('webcal://api.centre.example/calendar/old.ics'),
  );
});

test('a phone without a calendar app is told to copy the link', async () => {
  const { clients } = await openScreen();
  jest.mocked(clients.links.openUrl).mockRejectedValue(new Error('No activity handles the intent'));

  await pressButton('Open in calendar');

  expect(await screen.findByText(/Copy it instead/)).toBeOnTheScreen();
});

test('a confirmed reset shows the new address', async () => {
  await openScreen();

  await confirmReset();

  expect(await screen.findByText(newUrl)).toBeOnTheScreen();
});

test('a reset whose response was lost still shows the new address', async () => {
  await openScreen();
  mockApi.use(
    http.post(`${apiUrl}/calendar-link/reset`, () => respondWithError(504, 'unknown')),
    http.get(`${apiUrl}/calendar-link`, () => HttpResponse.json({ url: newUrl })),
  );

  await confirmReset();

  expect(await screen.findByText(newUrl, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('resetting is disabled offline', async () => {
  const { device } = await openScreen();

  device.setState({ isOnline: false });

  await waitFor(() => expect(screen.getByRole('button', { name: /^Reset link/ })).toBeDisabled());
});

test('a failed load can be tried again', async () => {
  await renderApp({ link: 'profile' });
  mockApi.use(http.get(`${apiUrl}/calendar-link`, () => respondWithError(503, 'unavailable')));
  await pressButton('Calendar link');
  await screen.findByText('Could not load your link');
  mockApi.use(http.get(`${apiUrl}/calendar-link`, () => HttpResponse.json({ url: oldUrl })));

  await pressButton('Try again');

  expect(await screen.findByText(oldUrl)).toBeOnTheScreen();
});
