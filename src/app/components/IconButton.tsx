import { View } from 'react-native';

import type { ColorName } from '../styles/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, radius } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `filled` and `neutral` draw a disc behind the icon. */
  variant?: 'plain' | 'filled' | 'neutral';
  color?: ColorName;
  size?: number;
  hasUnreadDot?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onAccent' : 'text',
  size = 24,
  hasUnreadDot = false,
  disabled = false,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        <View style={disabled && styles.disabled}>
          <Icon source={icon} size={size} color={color} />
        </View>
      </View>
      {hasUnreadDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.field },
  disabled: { opacity: DISABLED_OPACITY },
  dot: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.badge,
  },
}));
