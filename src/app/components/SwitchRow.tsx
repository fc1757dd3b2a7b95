import Animated from 'react-native-reanimated';

import { radius, shadows } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  description?: string;
  icon?: IconSource;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

const TRANSITION_MS = 150;

/** The whole row is one switch, so that it is a single large target with a single accessible name. */
export function SwitchRow({ value, onValueChange, ...rowProps }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <Animated.View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: value ? 20 : 0 }],
                transitionProperty: 'transform',
                transitionDuration: TRANSITION_MS,
              },
            ]}
          />
        </Animated.View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onBadge,
    boxShadow: shadows.raised,
  },
}));
