import { toggleSelection } from '../../src/entities/peopleSelection';

const groups = [{ id: 'class', memberIds: ['amira', 'jonas'] }];

test('selecting a group selects each of its members once', () => {
  expect(toggleSelection(['amira'], 'class', groups)).toEqual(['amira', 'class', 'jonas']);
});

test('deselecting a group keeps the people outside it', () => {
  expect(toggleSelection(['priya', 'class', 'amira', 'jonas'], 'class', groups)).toEqual(['priya']);
});

test('deselecting a member deselects the group and keeps its other members', () => {
  expect(toggleSelection(['class', 'amira', 'jonas'], 'amira', groups)).toEqual(['jonas']);
});
