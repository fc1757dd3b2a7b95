import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { pressButton } from '../../support/pressButton';
import { buildPerson } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const people = [buildPerson({ displayName: 'Jonas Novak' }), buildPerson({ displayName: 'Priya Shah' })];

async function togglePerson(name: RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Submits a chat with both people to a server that fails, and returns the request ids received so far. */
async function submitFailingChat(): Promise<string[]> {
  await renderApp({ upserts: { people } });
  const requestIds: string[] = [];
  mockApi.use(
    http.post<never, { requestId: string }>(`${apiUrl}/conversations`, async ({ request }) => {
      requestIds.push((await request.json()).requestId);
      return respondWithError(500, 'internal_error');
    }),
  );
  await fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));
  await pressButton('New chat');
  await pressButton('New group chat');
  await fireEvent.changeText(await screen.findByLabelText('Name of the chat'), 'Car pool');
  await togglePerson(/^Jonas Novak/);
  await togglePerson(/^Priya Shah/);
  await pressButton('Create');
  await screen.findByText('The chat was not created');
  return requestIds;
}

test('a retry after a failure repeats the request id', async () => {
  const requestIds = await submitFailingChat();

  await pressButton('Create');

  await waitFor(() => expect(requestIds).toEqual([requestIds[0], requestIds[0]]));
});

test('a retry with other members has a new request id', async () => {
  const requestIds = await submitFailingChat();
  await togglePerson(/^Priya Shah/);

  await pressButton('Create');

  await waitFor(() => expect(new Set(requestIds).size).toBe(2));
});
