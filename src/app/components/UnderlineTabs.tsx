import { View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function UnderlineTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 2,
    backgroundColor: colors.text,
  },
}));
