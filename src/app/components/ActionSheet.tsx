import { useRef, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../styles/metrics';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

export type SheetAction = Omit<ComponentProps<typeof ListRow>, 'title' | 'onPress'> & {
  label: string;
  onPress: () => void;
};

type Props = { visible: boolean; title?: string; actions: SheetAction[]; onClose: () => void };

/** Closes itself and runs the chosen action once hidden, so that the action can open a sheet or a system picker. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  const chosenAction = useRef<(() => void) | undefined>(undefined);

  function chooseAction(action: () => void): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    chosenAction.current?.();
    chosenAction.current = undefined;
  }

  return (
    <BottomSheet {...sheetProps} onHidden={runChosenAction} contentStyle={styles.content}>
      {actions.map(({ label, onPress, ...rowProps }) => (
        <ListRow key={label} {...rowProps} title={label} hasChevron={false} onPress={() => chooseAction(onPress)} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.xs },
});
