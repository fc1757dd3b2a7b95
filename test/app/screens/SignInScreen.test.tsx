import { fireEvent, screen } from '@testing-library/react-native';

import { PASSWORD } from '../../support/fakeServer';
import { renderApp, renderPhone } from '../../support/renderApp';
import { createTestPhone, type PhoneOptions } from '../../support/testPhone';

async function renderSignedOut(options?: PhoneOptions) {
  const phone = await createTestPhone({ isSignedIn: false, ...options });
  await renderPhone(phone);
  return phone;
}

async function submitSignIn(email: string, password: string) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('the right password opens the tabs', async () => {
  const { account } = await renderSignedOut();

  await submitSignIn(account.email, PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
});

test('a wrong password shows "Wrong e-mail or password"', async () => {
  const { account } = await renderSignedOut();

  await submitSignIn(account.email, 'wrong');

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});

test('signing in offline shows "No connection" and keeps the input', async () => {
  const { account, device } = await renderSignedOut();
  device.setState({ isOnline: false });

  await submitSignIn(account.email, PASSWORD);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('empty fields show their errors', async () => {
  await renderSignedOut();

  await submitSignIn('', '');

  expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('the link that launched the app opens after the sign-in', async () => {
  const { account } = await renderSignedOut({ link: 'profile' });

  await submitSignIn(account.email, PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

test('a revoked session returns to the sign-in screen and says so', async () => {
  const { server } = await renderApp();

  server.revokeSessions();
  server.socket.emit('session:ended');

  expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
});
