import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../../entities/errorMessages';
import { toggleSelection } from '../../entities/peopleSelection';
import { formatCount } from '../../entities/text';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { PersonPicker } from './PersonPicker';
import type { PickerGroup, PickerPerson } from './PersonPicker/pickerOptions';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  verb: 'Add' | 'Remove';
  /** Says what will happen to the chosen people. */
  note?: string;
  people: readonly PickerPerson[];
  /** Choosing a group chooses its `memberIds`, which must be ids of `people`. */
  groups?: readonly PickerGroup[];
  /** The sheet closes when this resolves, and shows why when it rejects. */
  onSubmit: (personIds: string[]) => Promise<void> | void;
  onClose: () => void;
};

const NO_GROUPS: PickerGroup[] = [];

/** Adds or removes several people at once. */
export function PeopleSheet({ visible, title, verb, note, people, groups = NO_GROUPS, onSubmit, onClose }: Props) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const personIds = selectedIds.filter((selectedId) => people.some(({ id }) => id === selectedId));
  const submission = useMutation({ mutationFn: async () => onSubmit(personIds), onSuccess: onClose });

  function resetSheet(): void {
    setSelectedIds([]);
    submission.reset();
  }

  const footer = (
    <>
      {!!note && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {note}
        </Text>
      )}
      <FieldError message={submission.isError ? getErrorMessage(submission.error) : undefined} />
      <Button
        label={personIds.length > 0 ? `${verb} ${formatCount(personIds.length, 'person', 'people')}` : verb}
        variant={verb === 'Remove' ? 'danger' : 'filled'}
        disabled={personIds.length === 0 && !submission.isPending}
        submitting={submission.isPending}
        onPress={() => submission.mutate()}
      />
    </>
  );

  return (
    <BottomSheet
      fullHeight
      visible={visible}
      title={title}
      footer={footer}
      // Closing cannot cancel the request, and would hide its failure.
      onClose={() => submission.isPending || onClose()}
      onHidden={resetSheet}
    >
      <PersonPicker
        people={people}
        groups={groups}
        selectedIds={selectedIds}
        onPick={(id) => setSelectedIds(toggleSelection(selectedIds, id, groups))}
      />
    </BottomSheet>
  );
}
