import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '../styles/metrics';
import { useFieldColor } from '../styles/surface';
import { useTheme } from '../styles/theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  avatar?: Omit<ComponentProps<typeof Avatar>, 'size'>;
  /** Makes the chip a toggle, such as a filter. */
  selected?: boolean;
  /** Shows a cross and names the chip "Remove <label>". */
  removable?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
};

const CHIP_HEIGHT = 34;

export function Chip({
  label,
  avatar,
  selected,
  removable = false,
  accessibilityLabel = removable ? `Remove ${label}` : label,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const fieldColor = useFieldColor();
  const chipStyle = [
    styles.chip,
    avatar && styles.avatarChip,
    { backgroundColor: selected ? colors.accent : fieldColor },
  ];
  const content = (
    <>
      {avatar && <Avatar {...avatar} size={24} />}
      <Text variant="secondary" color={selected ? 'onAccent' : 'text'} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {removable && <Icon source={CloseIcon} size={16} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={chipStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      hitSlop={(MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 260,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  avatarChip: { paddingLeft: 5 },
  label: { flexShrink: 1 },
});
