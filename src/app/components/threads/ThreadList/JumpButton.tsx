import DownIcon from '@material-symbols/svg-400/rounded/arrow_downward.svg';
import UpIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

type Props = {
  direction: 'up' | 'down';
  newCount: number; /** Set when there may be more new entries than are loaded. */
  isMinimum?: boolean;
  onPress: () => void;
};

const DIRECTIONS = {
  up: { icon: UpIcon, label: 'Jump to first unread' },
  down: { icon: DownIcon, label: 'Jump to latest' },
};

/** Floats over the edge of the list that `direction` points to. */
export function JumpButton({ direction, newCount, isMinimum = false, onPress }: Props) {
  const styles = useStyles();
  const { icon, label } = DIRECTIONS[direction];
  const countLabel = `${newCount}${isMinimum ? '+' : ''} new`;
  return (
    <View style={[styles.frame, styles[direction]]}>
      <Touchable aria-label={newCount > 0 ? `${countLabel}. ${label}` : label} onPress={onPress} style={styles.button}>
        <Icon source={icon} size={22} color="accent" />
        {newCount > 0 && (
          <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.count}>
            {countLabel}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    right: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  up: { top: spacing.md },
  down: { bottom: spacing.md },
  button: {
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  count: { marginHorizontal: spacing.xs },
}));
