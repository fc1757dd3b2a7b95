import { ROLE_LABELS } from '../../../entities/roles';
import { formatCount, normalizeForSearch } from '../../../entities/text';

export type PickerPerson = {
  id: string;
  displayName: string;
  role: keyof typeof ROLE_LABELS;
  photoUrl?: string | null;
};

export type PickerGroup = { id: string; name: string; memberIds: readonly string[] };

export type PickerOption = {
  kind: 'person' | 'group';
  id: string;
  name: string;
  photoUrl?: string | null;
  description: string;
  searchText: string;
};

/** Compares the normalised names directly: `localeCompare` is slow on Hermes for thousands of entries. */
function sortByName(options: PickerOption[]): PickerOption[] {
  return options.sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the groups and then the people, each sorted by name. */
export function createPickerOptions(people: readonly PickerPerson[], groups: readonly PickerGroup[]): PickerOption[] {
  const groupOptions = groups.map(({ id, name, memberIds }): PickerOption => ({
    kind: 'group',
    id,
    name,
    description: `Group · ${formatCount(memberIds.length, 'member')}`,
    searchText: normalizeForSearch(name),
  }));
  const personOptions = people.map(({ id, displayName, role, photoUrl }): PickerOption => ({
    kind: 'person',
    id,
    name: displayName,
    photoUrl,
    description: ROLE_LABELS[role],
    searchText: normalizeForSearch(displayName),
  }));
  return [...sortByName(groupOptions), ...sortByName(personOptions)];
}
