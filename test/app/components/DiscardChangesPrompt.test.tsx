import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function leaveForm(typedText: string) {
  await renderApp({ link: 'profile' });
  await pressButton('Change password');
  await fireEvent.changeText(await screen.findByLabelText('New password'), typedText);
  await pressButton('Back');
}

test('a form without changes closes without a question', async () => {
  await leaveForm('');

  await waitFor(() => expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen());
});

test('"Keep editing" keeps what was typed', async () => {
  await leaveForm('half a password');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('New password')).toHaveDisplayValue('half a password');
});

test('"Discard" closes the form', async () => {
  await leaveForm('half a password');

  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByLabelText('New password', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});
