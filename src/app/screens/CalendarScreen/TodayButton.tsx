import TodayIcon from '@material-symbols/svg-400/rounded/today.svg';

import { Button } from '../../components/Button';
import { MIN_TOUCH_TARGET, radius, SCREEN_PADDING, shadows, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

type Props = { onPress: () => void };

export function TodayButton({ onPress }: Props) {
  const styles = useStyles();
  return (
    <Button
      compact
      variant="text"
      icon={TodayIcon}
      label="Today"
      accessibilityLabel="Go to today"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    left: SCREEN_PADDING,
    bottom: spacing.xl,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
