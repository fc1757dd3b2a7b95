import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from '../../../src/app/components/ActionSheet';
import { renderComponent } from '../../support/renderComponent';

function MessageActions({ onDelete }: { onDelete: (messageId: string | null) => void }) {
  const [messageId, setMessageId] = useState<string | null>('first');
  return (
    <ActionSheet
      visible={messageId !== null}
      actions={[{ label: 'Delete', onPress: () => onDelete(messageId) }]}
      onClose={() => setMessageId(null)}
    />
  );
}

test('the chosen action runs after closing, with the data it was offered for', async () => {
  const onDelete = jest.fn();
  await renderComponent(<MessageActions onDelete={onDelete} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(onDelete.mock.calls).toEqual([['first']]));
});

test('dismissing runs no action', async () => {
  const onDelete = jest.fn();
  await renderComponent(<MessageActions onDelete={onDelete} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByText('Delete')).toBeNull());
  expect(onDelete).not.toHaveBeenCalled();
});

test('the chosen action runs only when the modal is gone, so that it can present another', async () => {
  const wasModalPresented: boolean[] = [];
  await renderComponent(<MessageActions onDelete={() => wasModalPresented.push(!!screen.queryByText('Delete'))} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(wasModalPresented).toEqual([false]));
});
