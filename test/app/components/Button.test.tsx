import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../../src/app/components/Button';
import { renderComponent } from '../../support/renderComponent';

test.each([
  [false, 1],
  [true, 0],
])('with submitting=%s a press calls onPress %i times', async (submitting, callCount) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" submitting={submitting} onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(callCount);
});
