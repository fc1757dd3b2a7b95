import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Chip } from '../Chip';
import type { PickerOption } from './pickerOptions';

type Props = { options: PickerOption[]; onRemove: (option: PickerOption) => void };

/** One scrolling line that follows the latest choice, so that a large selection takes no room from the list. */
export function SelectedChips({ options, onRemove }: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip key={option.id} label={option.name} avatar={option} removable onPress={() => onRemove(option)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 7 },
});
