import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createSearchPredicate } from '../../../entities/text';
import { spacing } from '../../styles/metrics';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { createPickerOptions, type PickerGroup, type PickerOption, type PickerPerson } from './pickerOptions';
import { PickerRow } from './PickerRow';
import { SelectedChips } from './SelectedChips';

type Props = {
  /** Who can be chosen. Keep the array's identity between renders: it is sorted and indexed once. */
  people: readonly PickerPerson[];
  /** Listed above the people. */
  groups?: readonly PickerGroup[];
  /** The chosen person and group ids. Omit for single-select. */
  selectedIds?: readonly string[];
  /** Called for a tap on a row or chip; in multi-select the owner toggles `id`. */
  onPick: (id: string, kind: PickerOption['kind']) => void;
  autoFocus?: boolean;
};

const NO_GROUPS: PickerGroup[] = [];

/** Returns `ids` without `id` if it is present, otherwise with `id` appended. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** Search, chosen chips and the list. It fills its parent: a screen or a full-height sheet. */
export function PersonPicker({ people, groups = NO_GROUPS, selectedIds, onPick, autoFocus }: Props) {
  const [query, setQuery] = useState('');
  const options = useMemo(() => createPickerOptions(people, groups), [people, groups]);
  const optionsById = useMemo(() => new Map(options.map((option) => [option.id, option])), [options]);
  const matchingOptions = useMemo(() => {
    const matchesQuery = createSearchPredicate(query);
    return options.filter((option) => matchesQuery(option.searchText));
  }, [options, query]);
  const selectedOptions = selectedIds?.flatMap((id) => optionsById.get(id) ?? []) ?? [];

  function pickRow({ id, kind }: PickerOption): void {
    onPick(id, kind);
    // Clearing the search lets the user type the next name at once.
    if (selectedIds && !selectedIds.includes(id)) {
      setQuery('');
    }
  }

  return (
    <View style={styles.picker}>
      <SearchField
        label="Search by name"
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        style={styles.search}
      />
      {selectedOptions.length > 0 && (
        <SelectedChips options={selectedOptions} onRemove={({ id, kind }) => onPick(id, kind)} />
      )}
      <FlashList
        data={matchingOptions}
        extraData={selectedIds}
        keyExtractor={(option) => option.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PickerRow option={item} isSelected={selectedIds?.includes(item.id)} onPress={() => pickRow(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            inline
            illustration="search"
            title="Nobody found"
            message={query ? 'Check the spelling, or try only the first name.' : 'There is nobody else to choose.'}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
