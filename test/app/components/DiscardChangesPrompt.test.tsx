import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function leaveForm(typedText: string) {
  await renderApp({ link: 'profile' });
  await pressButton('Change password');
  await fireEvent.changeText(await screen.findByLabelText('Current password'), typedText);
  await pressButton('Cancel');
}

test('a form without changes closes without a question', async () => {
  await leaveForm('');

  await waitFor(() => expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen());
});

test('"Keep editing" keeps what was typed', async () => {
  await leaveForm('half a password');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('half a password');
});

test('"Discard" closes the form', async () => {
  await leaveForm('half a password');

  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByLabelText('Current password', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});
