import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { buildGroup } from '../../support/factories/groups';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

type GroupBody = { id: string; memberIds: string[] };

const account = buildAccount({ displayName: 'Michael Okafor', role: 'employee' });
const amira = buildPerson({ displayName: 'Amira Yilmaz', role: 'participant' });
const deactivated = buildPerson({ displayName: 'Daniel Kovac', role: 'participant', active: false });
const existingGroup = buildGroup({ ownerId: account.id, memberIds: [account.id, amira.id, deactivated.id] });

async function openForm(name: string) {
  await renderApp({ account, upserts: { people: [amira, deactivated], groups: [existingGroup] } });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Groups' }));
  await pressButton('New group');
  await fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

/** Answers each creation with a server error, and returns the bodies received so far. */
function failCreations(): GroupBody[] {
  const bodies: GroupBody[] = [];
  mockApi.use(
    http.post<never, GroupBody>(`${apiUrl}/groups`, async ({ request }) => {
      bodies.push(await request.json());
      return respondWithError(500, 'internal_error');
    }),
  );
  return bodies;
}

test.each([
  [' ', 'Enter a name'],
  ['x'.repeat(61), 'Use at most 60 characters'],
])('the name "%s" is refused', async (name, expectedError) => {
  await openForm(name);

  await pressButton('Create');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('choosing a group adds its other active members', async () => {
  await openForm('Exam practice');
  const bodies = failCreations();

  await pressButton('Add members');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /^Electronics 26/ }));
  await pressButton('Add 1 person');
  await screen.findByText('2 members');
  await pressButton('Create');

  await waitFor(() => expect(bodies).toMatchObject([{ memberIds: [amira.id] }]));
});

test('a retry after a failure repeats the same request', async () => {
  await openForm('Exam practice');
  const bodies = failCreations();
  await pressButton('Create');
  await screen.findByText('The group was not saved');

  await pressButton('Create');

  await waitFor(() => expect(bodies).toHaveLength(2));
  expect(bodies[1]).toEqual(bodies[0]);
});

test('a retry with edited input has a new id', async () => {
  await openForm('Exam practice');
  const bodies = failCreations();
  await pressButton('Create');
  await screen.findByText('The group was not saved');

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Exam revision');
  await pressButton('Create');

  await waitFor(() => expect(bodies).toHaveLength(2));
  expect(bodies[1]?.id).not.toBe(bodies[0]?.id);
});

test('cancelling asks before the input is discarded', async () => {
  await openForm('Exam practice');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
