import ClearIcon from '@material-symbols/svg-400/rounded/cancel-fill.svg';
import SearchIcon from '@material-symbols/svg-400/rounded/search.svg';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '../styles/metrics';
import { useFieldColor } from '../styles/surface';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder and the accessible name. */
  label?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ value, onChangeText, label = 'Search', autoFocus, style }: Props) {
  const backgroundColor = useFieldColor();
  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Icon source={SearchIcon} size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={ClearIcon}
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 14, borderRadius: radius.control },
  input: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.sm },
});
