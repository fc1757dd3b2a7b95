import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../../../src/app/components/TextField';
import { renderComponent } from '../../support/renderComponent';

test('an error is announced', async () => {
  await renderComponent(<TextField label="Title" error="Enter a title" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
});

test('a password is hidden until it is revealed', async () => {
  await renderComponent(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
