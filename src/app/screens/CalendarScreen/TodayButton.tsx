import TodayIcon from '@material-symbols/svg-400/rounded/today.svg';
import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_TARGET, radius, SCREEN_PADDING, shadows, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { useIsShortScreen } from './useIsShortScreen';

type Props = { onPress: () => void };

export const TodayButton = memo(function TodayButton({ onPress }: Props) {
  const styles = useStyles();
  if (useIsShortScreen()) {
    return (
      <View style={styles.button}>
        <IconButton icon={TodayIcon} label="Go to today" color="accent" onPress={onPress} />
      </View>
    );
  }
  return (
    <Button
      compact
      variant="text"
      icon={TodayIcon}
      label="Today"
      accessibilityLabel="Go to today"
      onPress={onPress}
      style={[styles.button, styles.labelled]}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    left: SCREEN_PADDING,
    bottom: spacing.xl,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  labelled: { paddingHorizontal: spacing.lg },
}));
