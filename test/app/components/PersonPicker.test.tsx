import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { PersonPicker, toggleId } from '../../../src/app/components/PersonPicker';
import { buildPerson } from '../../support/factories/people';
import { renderComponent } from '../../support/renderComponent';

const people = [
  buildPerson({ displayName: 'Zoë Adler' }),
  buildPerson({ displayName: 'Émile Durand', role: 'participant' }),
];
const groups = [{ id: 'class', name: 'Mechatronics 26', memberIds: ['amira'] }];

function MultiSelectPicker() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return (
    <PersonPicker
      people={people}
      groups={groups}
      selectedIds={selectedIds}
      onPick={(id) => setSelectedIds(toggleId(selectedIds, id))}
    />
  );
}

function listRowLabels(): string[] {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

beforeEach(() => renderComponent(<MultiSelectPicker />));

test('groups come first, and accents do not affect the order', () => {
  expect(listRowLabels()).toEqual([
    'Mechatronics 26, Group · 1 member',
    'Émile Durand, Participant',
    'Zoë Adler, Employee',
  ]);
});

test('the search filters the rows', async () => {
  await fireEvent.changeText(screen.getByLabelText('Search by name'), 'zoe');

  expect(listRowLabels()).toEqual(['Zoë Adler, Employee']);
});

test('choosing a result clears the search for the next name', async () => {
  await fireEvent.changeText(screen.getByLabelText('Search by name'), 'zoe');

  await fireEvent.press(screen.getByRole('checkbox', { name: /^Zoë/ }));

  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

test('a chip removes its person from the selection', async () => {
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Zoë/ }));

  await fireEvent.press(screen.getByRole('button', { name: 'Remove Zoë Adler' }));

  expect(screen.getByRole('checkbox', { name: /^Zoë/ })).not.toBeChecked();
});
