import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { RosterRow } from '../../../src/entities/account/roster';
import { renderAdmin } from '../../support/administration';
import { buildRosterRow } from '../../support/factories/administration';
import { apiUrl, mockApi, respondWithError } from '../../support/mockApi';
import { pressButton } from '../../support/pressButton';

/** Returns the list to which the `dryRun` parameter of each upload is added. */
function mockImport(rows: RosterRow[]): (string | null)[] {
  const dryRunValues: (string | null)[] = [];
  mockApi.use(
    http.post(`${apiUrl}/users/import`, ({ request }) => {
      dryRunValues.push(new URL(request.url).searchParams.get('dryRun'));
      return HttpResponse.json({ rows, newGroupNames: [] });
    }),
  );
  return dryRunValues;
}

async function renderImport() {
  const app = await renderAdmin([]);
  await pressButton('Add users');
  await pressButton(/^Import roster/);
  return app;
}

test('nothing is imported before the preview is confirmed', async () => {
  const dryRunValues = mockImport([buildRosterRow()]);
  await renderImport();
  await pressButton('Choose CSV file');
  await screen.findByText('Nora Weber');
  expect(dryRunValues).toEqual(['true']);

  await pressButton('Import 1 row');

  expect(await screen.findByText('Roster imported')).toBeOnTheScreen();
  expect(dryRunValues).toEqual(['true', 'false']);
});

test('a skipped row names its number and cause', async () => {
  mockImport([buildRosterRow({ rowNumber: 7, outcome: 'skipped', problem: 'missingEmail' })]);
  await renderImport();

  await pressButton('Choose CSV file');

  expect(await screen.findByText('Row 7: The e-mail address is missing')).toBeOnTheScreen();
});

test('a file that changes nothing cannot be imported', async () => {
  mockImport([buildRosterRow({ outcome: 'unchanged' })]);
  await renderImport();

  await pressButton('Choose CSV file');

  expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('a refused file names the row and cause', async () => {
  const details = { rowNumber: 3 };
  mockApi.use(http.post(`${apiUrl}/users/import`, () => respondWithError(422, 'roster_malformed', { details })));
  await renderImport();

  await pressButton('Choose CSV file');

  expect(await screen.findByText('Row 3: A quotation mark is missing or out of place.')).toBeOnTheScreen();
});

test('a failed import keeps the preview for another attempt', async () => {
  mockImport([buildRosterRow()]);
  await renderImport();
  await pressButton('Choose CSV file');
  await screen.findByText('Nora Weber');
  mockApi.use(http.post(`${apiUrl}/users/import`, () => HttpResponse.error()));

  await pressButton('Import 1 row');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
});

test("leaving the screen deletes the app's copy of the file", async () => {
  mockImport([buildRosterRow()]);
  const { clients } = await renderImport();
  const release = jest.fn(async () => {});
  jest.spyOn(clients.files, 'pickCsvFile').mockResolvedValue({ name: 'intake.csv', formPart: new Blob([]), release });
  await pressButton('Choose CSV file');
  await screen.findByText('Nora Weber');

  await pressButton('Back');

  await waitFor(() => expect(release).toHaveBeenCalledTimes(1));
});
